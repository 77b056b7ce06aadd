create table tracking_sessions (
  business_id uuid,
  id uuid,
  version int not null default 1,
  job_id uuid not null,
  member_id uuid not null,
  url text not null,
  token text generated always as (split_part(url, '/', -1)) stored,
  active boolean not null default true,
  last_lat float8,
  last_lng float8,
  last_at timestamptz,
  expires_at timestamptz not null,
  primary key (business_id, id),
  foreign key (business_id, job_id) references jobs on delete cascade,
  check (active or last_lat is null)
);
call keep_per_business('tracking_sessions');
create index tracking_by_job on tracking_sessions (business_id, job_id);
create unique index one_session_per_member on tracking_sessions (business_id, member_id) where active;

create table live_docs (
  business_id uuid,
  id uuid,
  version int not null,
  job_id uuid not null check (job_id = id),
  content json not null,
  link_url text,
  last_edit_ids uuid[] not null,
  updated_by_id uuid,
  updated_at timestamptz,
  primary key (business_id, id),
  foreign key (business_id, id) references jobs on delete cascade
);
call keep_per_business('live_docs');

create table checklists (
  business_id uuid references businesses on delete cascade,
  id uuid default gen_random_uuid(),
  version int not null default 1,
  service text not null,
  service_key text not null,
  items text[] not null,
  created_at timestamptz not null,
  primary key (business_id, id),
  constraint one_checklist_per_service unique (business_id, service_key)
);
call keep_per_business('checklists');
