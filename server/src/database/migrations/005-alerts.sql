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

create table unpushed_alerts (
  business_id uuid references businesses on delete cascade,
  id uuid,
  alert jsonb not null,
  primary key (business_id, id)
);
call keep_per_business('unpushed_alerts');
