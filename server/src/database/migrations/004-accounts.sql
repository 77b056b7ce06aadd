create table sign_in_codes (
  email text not null,
  code_hash text not null,
  guesses int not null default 0,
  expires_at timestamptz not null
);
create index sign_in_codes_by_email on sign_in_codes (email);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  token_hash text not null unique,
  user_id text not null,
  email text not null,
  created_at timestamptz not null
);
create index sessions_by_user on sessions (user_id);

-- A business can end its own members' sessions, and do nothing else with any.
alter table sessions enable row level security;
create policy see_own_members on sessions for select using (user_id in (select user_id from members));
create policy end_own_members on sessions for delete using (user_id in (select user_id from members));
