create table payout_accounts (
  business_id uuid primary key references businesses on delete cascade,
  account text not null
);
call keep_per_business('payout_accounts');

create table payment_sweeps (
  business_id uuid primary key references businesses on delete cascade,
  swept_at timestamptz not null
);
call keep_per_business('payment_sweeps');

create table payment_requests (
  business_id uuid references businesses on delete cascade,
  id uuid,
  version int not null default 1,
  contact_id uuid,
  contact_name text not null,
  contact_phone text not null,
  conversation_id uuid,
  job_id uuid,
  description text not null,
  amount_cents int not null,
  currency text not null,
  is_deposit boolean not null,
  link_url text not null,
  status text not null default 'sent',
  paid_at timestamptz,
  expires_at timestamptz not null,
  is_reminded boolean not null default false,
  closing_entry_id uuid,
  requested_by_id uuid not null,
  created_at timestamptz not null,
  primary key (business_id, id),
  foreign key (business_id, contact_id) references contacts deferrable initially deferred,
  foreign key (business_id, job_id) references jobs on delete set null (job_id)
);
call keep_per_business('payment_requests');
create index requests_by_time on payment_requests (business_id, created_at, id);
create index requests_outstanding on payment_requests (business_id, created_at, id)
  where status in ('sent', 'failed', 'expired');
create index requests_by_contact on payment_requests (business_id, contact_id, created_at, id);
create index requests_by_job on payment_requests (business_id, job_id);

-- One visit to the provider's pay page. Its id is the key of the call that makes it.
-- It outlives its request, because money can still arrive through it.
create table checkouts (
  business_id uuid references businesses on delete cascade,
  id uuid default gen_random_uuid(),
  request_id uuid,
  account text,
  amount_cents int not null,
  currency text not null,
  provider_id text,
  url text,
  status text not null default 'creating',
  created_at timestamptz not null,
  primary key (business_id, id),
  foreign key (business_id, request_id) references payment_requests on delete set null (request_id)
);
call keep_per_business('checkouts');
create index checkouts_by_request on checkouts (business_id, request_id);
create unique index one_live_checkout on checkouts (business_id, request_id)
  where status in ('creating', 'open', 'processing');

-- One that was made online has the id of its checkout.
create table payments (
  business_id uuid references businesses on delete cascade,
  id uuid default gen_random_uuid(),
  version int not null default 1,
  contact_id uuid,
  contact_name text not null,
  contact_phone text not null,
  conversation_id uuid,
  job_id uuid,
  description text not null,
  request_id uuid,
  method text not null,
  amount_cents int not null,
  currency text not null,
  refunded_cents int not null default 0,
  refunding_cents int not null default 0,
  is_void boolean not null default false,
  dispute text,
  warning text,
  recorded_by_name text,
  paid_at timestamptz not null,
  primary key (business_id, id),
  foreign key (business_id, contact_id) references contacts deferrable initially deferred,
  foreign key (business_id, job_id) references jobs on delete set null (job_id)
);
call keep_per_business('payments');
create index payments_by_time on payments (business_id, paid_at, id);
create index payments_with_warning on payments (business_id, paid_at, id) where warning is not null;
create index payments_by_contact on payments (business_id, contact_id, paid_at, id);
create index payments_by_job on payments (business_id, job_id);

-- Its id is the key of the call that makes it.
create table refunds (
  business_id uuid,
  id uuid default gen_random_uuid(),
  payment_id uuid not null,
  amount_cents int not null check (amount_cents > 0),
  provider_id text,
  status text not null default 'pending',
  by_name text,
  primary key (business_id, id),
  foreign key (business_id, payment_id) references payments on delete cascade
);
call keep_per_business('refunds');
create index refunds_by_payment on refunds (business_id, payment_id);

-- Every movement of money, once: `source_id` is the payment or the refund. Money out is negative.
create table ledger (
  business_id uuid references businesses on delete cascade,
  kind text,
  source_id uuid,
  position bigint generated always as identity,
  payment_id uuid not null,
  amount_cents int not null,
  currency text not null,
  method text not null,
  by_name text,
  -- No finer than JavaScript's time, in which the export keeps its place.
  at timestamptz(3) not null,
  primary key (business_id, source_id, kind),
  foreign key (business_id, payment_id) references payments deferrable initially deferred
);
alter table ledger alter business_id set default current_business_id(), enable row level security;
-- With no policy for an update or a deletion, an action can only append.
create policy read_own on ledger for select using (business_id = (select current_business_id()));
create policy append_own on ledger for insert with check (business_id = current_business_id());
create index ledger_by_time on ledger (business_id, at, position)
  include (kind, amount_cents, currency, method);
create index ledger_by_payment on ledger (business_id, payment_id);

alter table jobs add is_unbilled boolean generated always as (
  status = 'completed' and paid_cents + refunded_cents + requested_cents < coalesce(price_cents, 1)
) stored;
create index jobs_unbilled on jobs (business_id, start, id) where is_unbilled;

create table review_invites (
  business_id uuid,
  id uuid default gen_random_uuid(),
  version int not null default 1,
  contact_id uuid not null,
  conversation_id uuid not null,
  trigger text not null,
  payment_id uuid,
  waits_for_job_id uuid,
  any_hour boolean not null default false,
  scheduled_at timestamptz not null,
  send_at timestamptz,
  sent_at timestamptz,
  status text not null default 'pending',
  reason text,
  created_at timestamptz not null,
  primary key (business_id, id),
  foreign key (business_id, contact_id) references contacts on delete cascade
);
call keep_per_business('review_invites');
create index review_invites_by_time on review_invites (business_id, created_at, id);
create index review_invites_by_contact on review_invites (business_id, contact_id, created_at, id);
create index review_invites_sent on review_invites (business_id, sent_at) where sent_at is not null;
create index review_invites_pending on review_invites (business_id) where status = 'pending';
