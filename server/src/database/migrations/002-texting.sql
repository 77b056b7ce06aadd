create table business_numbers (
  business_id uuid primary key references businesses on delete cascade,
  phone_number text not null unique,
  lease uuid,
  free_at timestamptz not null default now()
);
call keep_per_business('business_numbers');

create table consents (
  business_id uuid references businesses on delete cascade,
  phone text,
  consent text not null,
  decided_at timestamptz not null,
  primary key (business_id, phone)
);
call keep_per_business('consents');

create table texts (
  business_id uuid references businesses on delete cascade,
  id uuid,
  position bigint generated always as identity,
  phone text not null,
  body text not null,
  purpose text not null,
  priority smallint not null,
  about text,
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
  primary key (business_id, id)
);
call keep_per_business('texts');
create index texts_due on texts (business_id, due_at) where status = 'queued';
create index texts_in_order on texts (business_id, priority, position) where status = 'queued';
create index texts_by_phone on texts (business_id, phone, position);
create index texts_by_provider_id on texts (business_id, provider_id) where provider_id is not null;
