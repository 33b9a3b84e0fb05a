export const roommatesSchema = `
create table roommate_profiles (
  "userId" uuid primary key references users on delete cascade,
  answers jsonb not null,
  "dealBreakers" text[] not null,
  year text,
  bio text not null check (char_length(bio) <= 300)
);

-- A roommate listing holds a copy of its owner's habits, so that sorting by fit needs no join.
create function copy_owner_habits() returns trigger language plpgsql as $$
begin
  select answers, "dealBreakers" into new."ownerAnswers", new."ownerDealBreakers"
  from roommate_profiles where new.type = 'roommate' and "userId" = new."ownerId";
  return new;
end $$;
create trigger copy_owner_habits before insert or update of type on listings
  for each row execute function copy_owner_habits();

create function refresh_owner_habits() returns trigger language plpgsql as $$
begin
  update listings set "ownerAnswers" = new.answers, "ownerDealBreakers" = new."dealBreakers"
  where "ownerId" = coalesce(new."userId", old."userId") and type = 'roommate' and status <> 'removed';
  return null;
end $$;
create trigger refresh_owner_habits after insert or update or delete on roommate_profiles
  for each row execute function refresh_owner_habits();
`;
