create table members (
  business_id uuid references businesses on delete cascade,
  id uuid default gen_random_uuid(),
  version int not null default 1,
  user_id text not null constraint one_business_per_person unique,
  name text not null,
  email text not null,
  role text not null check (role in ('owner', 'member')),
  lead_alerts boolean not null default true,
  unassigned_alerts boolean not null default true,
  hide_alert_text boolean not null,
  ring_me boolean not null,
  has_phone boolean not null default false,
  created_at timestamptz not null,
  primary key (business_id, id)
);
call keep_per_business('members');

create table invites (
  business_id uuid references businesses on delete cascade,
  id uuid default gen_random_uuid(),
  version int not null default 1,
  email text not null,
  name text,
  role text not null check (role in ('owner', 'member')),
  invited_by_id uuid not null,
  code_hash text not null,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  primary key (business_id, id),
  unique (email, business_id),
  foreign key (business_id, invited_by_id) references members
);
call keep_per_business('invites');
