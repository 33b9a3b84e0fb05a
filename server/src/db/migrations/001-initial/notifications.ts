export const notificationsSchema = `
create table device_tokens (
  token text primary key,
  "sessionId" uuid not null unique references sessions on delete cascade
);

create table notification_settings (
  "userId" uuid primary key references users on delete cascade,
  overrides jsonb not null
);

create table message_notifications (
  "conversationId" uuid not null references conversations on delete cascade,
  "recipientId" uuid not null references users,
  "lastPushedSequence" integer not null default 0,
  "lastMailedSequence" integer not null default 0,
  primary key ("conversationId", "recipientId")
);
create index on message_notifications ("recipientId");
`;
