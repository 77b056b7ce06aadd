create table devices (
  push_token text primary key,
  business_id uuid not null,
  member_id uuid not null,
  session_id uuid not null references sessions on delete cascade,
  foreign key (business_id, member_id) references members on delete cascade
);
call keep_per_business('devices');
create index devices_by_member on devices (business_id, member_id);
create index devices_by_session on devices (session_id);

-- It names no foreign key: a push whose device is gone is dropped when its turn comes.
create table pushes (
  id bigint generated always as identity primary key,
  business_id uuid not null,
  push_token text not null,
  member_id uuid not null,
  alert json,
  ticket text,
  attempts int not null default 0,
  due_at timestamptz not null default now()
);
call keep_per_business('pushes');
create index pushes_due on pushes (due_at);
