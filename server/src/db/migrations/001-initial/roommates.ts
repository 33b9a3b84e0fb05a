export const roommatesSchema = `
create table roommate_profiles (
  "userId" uuid primary key references users on delete cascade,
  answers jsonb not null,
  "dealBreakers" text[] not null,
  year text,
  bio text not null check (char_length(bio) <= 300)
);
`;
