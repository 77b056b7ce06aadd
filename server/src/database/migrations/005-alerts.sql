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
  failed_tokens text[],
  primary key (business_id, id)
);
call keep_per_business('unpushed_alerts');

create table push_tickets (
  business_id uuid references businesses on delete cascade,
  alert_id uuid,
  push_token text references devices on delete cascade,
  ticket text not null,
  primary key (business_id, alert_id, push_token)
);
call keep_per_business('push_tickets');
create index push_tickets_by_token on push_tickets (push_token);
