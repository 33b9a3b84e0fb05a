export const savedSchema = `
create table favorites (
  "userId" uuid not null references users,
  "listingId" uuid not null references listings,
  "createdAt" timestamptz(3) not null,
  primary key ("userId", "listingId")
);
create index on favorites ("listingId");
`;
