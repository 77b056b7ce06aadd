create table saved_replies (
  business_id uuid references businesses on delete cascade,
  id uuid default gen_random_uuid(),
  version int not null default 1,
  title text not null,
  body text not null,
  created_at timestamptz not null,
  primary key (business_id, id)
);
call keep_per_business('saved_replies');

create table campaigns (
  business_id uuid references businesses on delete cascade,
  id uuid,
  version int not null default 1,
  kind text not null,
  template text not null,
  audience text not null,
  status text generated always as (case when queued_count > 0 then 'sending' else 'done' end) stored,
  recipient_count int not null,
  queued_count int not null,
  sent_count int not null default 0,
  delivered_count int not null default 0,
  failed_count int not null default 0,
  skipped_count int not null default 0,
  replied_count int not null default 0,
  opted_out_count int not null default 0,
  send_at timestamptz,
  waits_until timestamptz,
  stopped_at timestamptz,
  created_by_name text not null,
  created_at timestamptz not null,
  primary key (business_id, id)
);
call keep_per_business('campaigns');
create index campaigns_by_time on campaigns (business_id, created_at, id);

create table recipients (
  business_id uuid,
  text_id uuid,
  campaign_id uuid not null,
  place int not null,
  contact_id uuid,
  status text not null default 'queued',
  reason text,
  send_at timestamptz,
  replied boolean not null default false,
  opted_out boolean not null default false,
  primary key (business_id, text_id),
  foreign key (business_id, campaign_id) references campaigns on delete cascade,
  foreign key (business_id, contact_id) references contacts on delete set null (contact_id)
);
call keep_per_business('recipients');
create index recipients_by_campaign on recipients (business_id, campaign_id, place);
create index recipients_by_contact on recipients (business_id, contact_id);
