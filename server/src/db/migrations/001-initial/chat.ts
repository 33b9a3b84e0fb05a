export const chatSchema = `
create table conversations (
  id uuid primary key default gen_random_uuid(),
  "listingId" uuid not null references listings,
  "seekerId" uuid not null references users,
  "posterId" uuid not null references users check ("posterId" <> "seekerId"),
  "lastSequence" integer not null default 0,
  "createdAt" timestamptz(3) not null,
  unique ("listingId", "seekerId")
) with (fillfactor = 80);
create index on conversations ("seekerId", "createdAt");

create table conversation_members (
  "conversationId" uuid not null references conversations on delete cascade,
  "userId" uuid not null references users,
  "lastReadSequence" integer not null default 0,
  "unreadCount" integer not null default 0,
  "isMuted" boolean not null default false,
  "isArchived" boolean not null default false,
  "lastActivityAt" timestamptz(3),
  primary key ("conversationId", "userId")
);
create index on conversation_members ("userId", "isArchived", "lastActivityAt", "conversationId");

create table messages (
  id uuid primary key,
  "conversationId" uuid not null,
  sequence integer not null check (sequence > 0),
  "senderId" uuid not null,
  kind text not null default 'text' check (kind in
    ('text', 'closing', 'propose_viewing', 'accept_viewing', 'decline_viewing', 'cancel_viewing')),
  text text not null check (char_length(text) between 1 and 2000),
  viewing jsonb,
  "sentAt" timestamptz(3) not null,
  unique ("conversationId", sequence),
  foreign key ("conversationId", "senderId") references conversation_members
);
create index on messages ((viewing ->> 'id'), sequence) where viewing is not null;
`;
