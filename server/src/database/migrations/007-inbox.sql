create table conversations (
  business_id uuid,
  id uuid default gen_random_uuid(),
  version int not null default 1,
  contact_id uuid not null,
  contact_name text not null,
  contact_phone text not null,
  consent text not null,
  search_text text collate "C" not null,
  assignee_id uuid,
  is_lead boolean not null default false,
  status text not null check (status in ('open', 'closed')),
  unread_count int not null default 0,
  last_message jsonb,
  last_message_at timestamptz,
  last_inbound_id uuid,
  last_reply_id uuid,
  waiting_since timestamptz,
  replied_to_wait timestamptz,
  nudges smallint not null default 0,
  lead_at timestamptz,
  first_answered_at timestamptz,
  answered_at timestamptz,
  primary key (business_id, id),
  unique (business_id, contact_id),
  foreign key (business_id, contact_id) references contacts on delete cascade,
  foreign key (business_id, assignee_id) references members
);
call keep_per_business('conversations');
create index conversations_by_phone on conversations (business_id, contact_phone);
create index conversations_by_time on conversations (business_id, status, last_message_at, id)
  include (assignee_id, is_lead, unread_count, waiting_since);
create index conversations_by_assignee on conversations (business_id, assignee_id, last_message_at, id)
  where assignee_id is not null;
create index conversations_waiting on conversations (business_id, waiting_since, id)
  where waiting_since is not null;

create table messages (
  business_id uuid,
  id uuid default gen_random_uuid(),
  version int not null default 1,
  conversation_id uuid not null,
  position bigint generated always as identity,
  direction text not null,
  channel text not null default 'sms',
  body text not null,
  status text not null,
  reason text,
  send_at timestamptz,
  purpose text,
  topic text,
  subject_id uuid,
  attachments jsonb[] not null default '{}',
  call_outcome text,
  call_duration_sec int,
  provider_id text,
  sent_by_id uuid,
  sent_by_name text,
  created_at timestamptz not null,
  primary key (business_id, id),
  foreign key (business_id, conversation_id) references conversations on delete cascade
);
call keep_per_business('messages');
create index messages_in_thread on messages (business_id, conversation_id, position);

-- Digests of the numbers of deleted contacts, kept only until a sweep has passed their deletion.
create table deleted_numbers (
  business_id uuid references businesses on delete cascade,
  digest text,
  deleted_at timestamptz,
  primary key (business_id, digest, deleted_at)
);
call keep_per_business('deleted_numbers');
