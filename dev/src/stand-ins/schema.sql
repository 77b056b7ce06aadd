select pg_advisory_xact_lock(hashtext('dev schema'));
create schema if not exists dev;

create table if not exists dev.switches (name text primary key, value jsonb not null);

create table if not exists dev.numbers (number text primary key);

create table if not exists dev.texts (
  position bigint generated always as identity,
  id text primary key,
  "from" text not null,
  "to" text not null,
  body text not null,
  at timestamptz not null,
  reference text not null
);
create index if not exists texts_by_sender on dev.texts ("from", "to");

create unlogged table if not exists dev.carrier_records (
  position bigint generated always as identity,
  id text primary key,
  number text not null,
  report text not null,
  at timestamptz not null
);

create table if not exists dev.callbacks (
  id bigint generated always as identity primary key,
  path text not null,
  body jsonb not null,
  due_at timestamptz not null
);

create table if not exists dev.mail (
  position bigint generated always as identity primary key,
  "to" text not null,
  subject text not null,
  text text not null,
  at timestamptz not null
);

create table if not exists dev.pushes (
  position bigint generated always as identity primary key,
  "to" text not null,
  title text not null,
  body text not null,
  data jsonb not null,
  at timestamptz not null
);

create table if not exists dev.sample_phones (
  business_id uuid,
  person text,
  phone text not null,
  primary key (business_id, person)
);

create table if not exists dev.charges (
  position bigint generated always as identity,
  id text primary key,
  key text not null unique,
  reference text not null,
  amount_cents int not null,
  currency text not null,
  description text not null,
  return_url text not null,
  expires_at timestamptz not null,
  status text not null default 'open',
  paid_at timestamptz,
  changed_at timestamptz,
  dispute text
);
create index if not exists charges_by_link on dev.charges (return_url);

create table if not exists dev.refunds (
  id text primary key,
  key text unique,
  charge_id text not null references dev.charges,
  amount_cents int not null,
  status text not null default 'succeeded'
);

create table if not exists dev.text_files (
  position bigint generated always as identity,
  url text primary key,
  text_id text not null,
  content_type text not null,
  bytes bytea not null
);
create index if not exists files_by_text on dev.text_files (text_id);

create table if not exists dev.live_calls (
  position bigint generated always as identity,
  id text primary key,
  call jsonb not null
);
