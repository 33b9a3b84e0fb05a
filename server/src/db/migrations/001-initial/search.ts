/** The part of `isVisibleTo` that is the same for every viewer and date. */
const isPublic = `status = 'active' and "hiddenReason" is null and not "isOwnerBanned"`;

/** Each sort's index holds every filter column, so that only a page's own rows are fetched. */
const filterColumns = `"ownerId", "availableFrom", "availableTo", "approxLat", "approxLon",
  bathrooms, bedrooms, "needsRoom", "utilitiesIncluded", type, space, amenities`;

const newestIndexColumns = `("universityId", "publishedAt", id)
  include ("priceMonthly", "distanceMeters", ${filterColumns}, "ownerAnswers", "ownerDealBreakers")`;

/** The columns that a `listing_keywords` row depends on, those of `isPublic` included. */
function listKeywordInputs(rowName: 'old' | 'new'): string {
  return ['universityId', 'title', 'description', 'status', 'hiddenReason', 'isOwnerBanned']
    .map((column) => `${rowName}."${column}"`)
    .join();
}

const KEYWORD_PARTITION_COUNT = 16;
const keywordPartitions = Array.from(
  { length: KEYWORD_PARTITION_COUNT },
  (_, index) => `create table listing_keywords_${index} partition of listing_keywords
    for values with (modulus ${KEYWORD_PARTITION_COUNT}, remainder ${index});`,
);

export const searchSchema = `
create index listings_by_newest on listings ${newestIndexColumns} where ${isPublic};
create index roommate_listings_by_newest on listings ${newestIndexColumns}
  where ${isPublic} and type = 'roommate';
create index listings_by_price on listings ("universityId", "priceMonthly", id)
  include ("distanceMeters", ${filterColumns}) where ${isPublic};
create index listings_by_distance on listings ("universityId", "distanceMeters", id)
  include ("priceMonthly", ${filterColumns}) where ${isPublic};

-- Removes accents and punctuation, which would make "washer/dryer" one token, and expands the
-- abbreviations that would otherwise be searched for as single letters.
create function normalize_search_text(content text) returns text immutable parallel safe
return replace(replace(replace(replace(replace(
  ' ' || regexp_replace(lower(unaccent('unaccent', content)), '[[:punct:][:space:]]+', ' ', 'g') || ' ',
  ' a c ', ' air conditioning '),
  ' ac ', ' air conditioning '),
  ' air conditioner ', ' air conditioner conditioning '),
  ' w d ', ' washer dryer '),
  ' wi fi ', ' wifi ');

-- Stems match plurals. Whole words match a prefix that is longer than the stem, such as "parki".
create function build_search_vector("normalizedText" text) returns tsvector immutable parallel safe
return strip(to_tsvector('english', "normalizedText") || to_tsvector('simple', "normalizedText"));

-- Requires the stem of each word that is not a stop word. The last word may be a prefix instead.
create function build_search_query(keywords text) returns tsquery immutable strict parallel safe
return (
  with words as (
    select
      cardinality(ts_lexize('english_stem', lexeme)) = 0 as "isStopWord",
      quote_literal((ts_lexize('english_stem', lexeme))[1]) as stem,
      quote_literal(lexeme) || ':*' as prefix,
      rank() over (order by positions[cardinality(positions)] desc) = 1 as "isLast"
    from unnest(to_tsvector('simple', normalize_search_text(keywords)))
  )
  select coalesce(
    string_agg(case when "isLast" then format('(%s | %s)', stem, prefix) else stem end, ' & ')
      filter (where not "isStopWord"),
    string_agg(prefix, ' & ')
  )::tsquery
  from words
);

-- A campus's listings are spread over the whole table. A partition keeps their words on few pages,
-- and confines the look-up of a prefix to a few campuses.
create table listing_keywords (
  "universityId" uuid not null,
  "listingId" uuid not null,
  "searchVector" tsvector not null,
  primary key ("universityId", "listingId")
) partition by hash ("universityId");
${keywordPartitions.join('\n')}
create index on listing_keywords using gin ("universityId", "searchVector") with (fastupdate = off);

create function refresh_listing_keywords() returns trigger language plpgsql as $$
begin
  delete from listing_keywords where "universityId" = old."universityId" and "listingId" = old.id;
  insert into listing_keywords
  select "universityId", id, build_search_vector(normalize_search_text(title || ' ' || description))
  from (select new.*) as listing where ${isPublic};
  return null;
end $$;
create trigger refresh_keywords after insert or delete on listings
  for each row execute function refresh_listing_keywords();
create trigger refresh_changed_keywords after update on listings
  for each row when ((${listKeywordInputs('old')}) is distinct from (${listKeywordInputs('new')}))
  execute function refresh_listing_keywords();

create table saved_searches (
  id uuid primary key default gen_random_uuid(),
  "userId" uuid not null references users,
  filter jsonb not null,
  criteria jsonb not null,
  "keywordQuery" tsquery generated always as (build_search_query(filter ->> 'q')) stored,
  "createdAt" timestamptz(3) not null
);
create index on saved_searches ("userId");

create table matched_listings (
  "listingId" uuid primary key references listings on delete cascade
);

create table pending_search_alerts (
  "savedSearchId" uuid not null references saved_searches on delete cascade,
  "listingId" uuid not null references listings on delete cascade,
  primary key ("savedSearchId", "listingId")
);
`;
