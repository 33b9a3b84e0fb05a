export const safetySchema = `
create table blocks (
  "blockerId" uuid not null references users,
  "blockedId" uuid not null references users check ("blockedId" <> "blockerId"),
  "createdAt" timestamptz(3) not null,
  primary key ("blockerId", "blockedId")
);
create index on blocks ("blockedId", "blockerId");
`;
