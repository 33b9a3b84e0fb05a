export const photosSchema = `
create table photos (
  "listingId" uuid not null references listings on delete cascade,
  id uuid not null,
  "order" smallint check ("order" between 0 and 7),
  blurhash text not null,
  width integer not null,
  height integer not null,
  "perceptualHash" bit(64) not null,
  "createdAt" timestamptz(3) not null,
  primary key ("listingId", id),
  unique ("listingId", "order") deferrable initially deferred
);
`;
