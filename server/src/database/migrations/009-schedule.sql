-- The tokens of customer pages. A link dies with its contact.
create table links (
  token text primary key,
  business_id uuid not null references businesses on delete cascade,
  page text not null,
  subject_id uuid not null,
  contact_id uuid,
  expires_at timestamptz,
  foreign key (business_id, contact_id) references contacts on delete cascade
);
call keep_per_business('links');
create index links_by_contact on links (business_id, contact_id);

create table series (
  business_id uuid,
  id uuid default gen_random_uuid(),
  version int not null default 1,
  -- The part of the id that its visits share.
  stem text generated always as (substr(id::text, 7)) stored,
  contact_id uuid not null,
  contact_name text not null,
  contact_phone text not null,
  conversation_id uuid not null,
  assignee_id uuid,
  service text not null,
  address text not null,
  price_cents int,
  notes text not null,
  remind boolean not null,
  rule jsonb not null,
  anchor_date text collate "C" not null,
  time text not null,
  time_zone text not null,
  minutes int not null,
  edition int not null default 0,
  made_through text collate "C" not null,
  exceptions text[] not null default '{}',
  created_at timestamptz not null,
  primary key (business_id, id),
  unique (business_id, stem),
  foreign key (business_id, contact_id) references contacts on delete cascade,
  foreign key (business_id, assignee_id) references members on delete set null (assignee_id)
);
call keep_per_business('series');
create index series_by_contact on series (business_id, contact_id);

create table jobs (
  business_id uuid,
  id uuid default gen_random_uuid(),
  version int not null default 1,
  contact_id uuid not null,
  contact_name text not null,
  contact_phone text not null,
  conversation_id uuid not null,
  assignee_id uuid,
  service text not null,
  address text not null,
  price_cents int,
  notes text not null,
  remind boolean not null,
  start timestamptz not null,
  "end" timestamptz not null check ("end" > start),
  status text not null,
  series_id uuid,
  visit_date text collate "C",
  answer text,
  reminded_for timestamptz,
  started_at timestamptz,
  completed_at timestamptz,
  paid_cents bigint not null default 0,
  refunded_cents bigint not null default 0,
  requested_cents bigint not null default 0,
  created_at timestamptz not null,
  primary key (business_id, id),
  foreign key (business_id, contact_id) references contacts on delete cascade,
  foreign key (business_id, assignee_id) references members on delete set null (assignee_id),
  foreign key (business_id, series_id) references series on delete cascade
);
call keep_per_business('jobs');
create index jobs_by_time on jobs (business_id, start, "end");
create index jobs_by_contact on jobs (business_id, contact_id, start);
-- Every inbound text asks who visits its sender today.
create index jobs_by_phone on jobs (business_id, contact_phone, "end");
create index jobs_by_assignee on jobs (business_id, assignee_id, start);
create index jobs_by_series on jobs (business_id, series_id) where series_id is not null;

-- What is kept of a deleted job that had not started, so that its time can be offered.
create table freed_slots (
  business_id uuid,
  job_id uuid,
  contact_id uuid not null,
  assignee_id uuid,
  start timestamptz not null,
  "end" timestamptz not null,
  primary key (business_id, job_id),
  foreign key (business_id, contact_id) references contacts on delete cascade,
  foreign key (business_id, assignee_id) references members on delete set null (assignee_id)
);
call keep_per_business('freed_slots');

create table slot_offers (
  business_id uuid,
  id uuid,
  version int not null default 1,
  job_id uuid not null,
  start timestamptz not null,
  "end" timestamptz not null,
  assignee_id uuid,
  service text not null,
  status text not null default 'open',
  booked_job_id uuid,
  known_job_ids uuid[] not null,
  created_at timestamptz not null,
  primary key (business_id, id),
  foreign key (business_id, id) references campaigns on delete cascade,
  foreign key (business_id, assignee_id) references members on delete set null (assignee_id)
);
call keep_per_business('slot_offers');
create index slot_offers_by_job on slot_offers (business_id, job_id);
create index open_slot_offers on slot_offers (business_id) where status = 'open';

create table late_claims (
  business_id uuid,
  contact_id uuid,
  offer_id uuid,
  primary key (business_id, contact_id, offer_id),
  foreign key (business_id, contact_id) references contacts on delete cascade
);
call keep_per_business('late_claims');
