export const savedSchema = `
create table favorites (
  "userId" uuid not null references users,
  "listingId" uuid not null references listings,
  "createdAt" timestamptz(3) not null,
  "alertedPrice" integer,
  primary key ("userId", "listingId")
);
create index on favorites ("userId", "createdAt", "listingId");
create index on favorites ("listingId");
`;
