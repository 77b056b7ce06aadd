create table business_numbers (
  business_id uuid primary key references businesses on delete cascade,
  phone_number text not null unique,
  lease uuid,
  free_at timestamptz not null default now(),
  service_id text,
  held_since timestamptz,
  heard_until timestamptz,
  is_behind boolean not null default false,
  sweep_at timestamptz not null default now() + interval '5 minutes'
);
call keep_per_business('business_numbers');

create table consents (
  business_id uuid references businesses on delete cascade,
  phone text,
  stopped_at timestamptz,
  started_at timestamptz,
  wrote_at timestamptz,
  staff_at timestamptz,
  blocked_at timestamptz,
  consent text generated always as (case
    when blocked_at is not null then 'blocked'
    when stopped_at >= coalesce(started_at, stopped_at) then
      case when wrote_at > stopped_at then 'stopped_then_wrote' else 'stopped' end
    when staff_at >= coalesce(started_at, staff_at) then 'opted_out_by_staff'
    else 'allowed' end) stored,
  primary key (business_id, phone)
);
call keep_per_business('consents');

create table texts (
  business_id uuid references businesses on delete cascade,
  id uuid,
  position bigint generated always as identity,
  phone text not null,
  body text not null,
  media_ids uuid[] not null default '{}',
  purpose text not null,
  priority smallint not null,
  topic text,
  subject_id uuid,
  asks boolean not null,
  withdrawn text,
  keeps_hours boolean not null,
  not_before timestamptz,
  expires_at timestamptz,
  status text not null default 'queued',
  reason text,
  provider_id text,
  send_at timestamptz,
  due_at timestamptz not null,
  round int not null default 1,
  attempts int not null default 0,
  unanswered_since timestamptz,
  sent_at timestamptz,
  primary key (business_id, id)
);
call keep_per_business('texts');
create index texts_due on texts (business_id, due_at) where status = 'queued';
create index texts_in_order on texts (business_id, priority, position) where status = 'queued';
create index texts_failed on texts (due_at) where status = 'failed';
create index texts_by_phone on texts (business_id, phone, sent_at);
create index texts_by_subject on texts (business_id, subject_id) where subject_id is not null;
create index texts_by_provider_id on texts (business_id, provider_id) where provider_id is not null;
