do $$ begin
  if getdatabaseencoding() not in ('UTF8', 'SQL_ASCII') then
    raise 'The encoding % cannot hold every text. Create the database with the encoding UTF8.',
      getdatabaseencoding();
  end if;
end $$;

create function current_business_id() returns uuid language sql stable
return nullif(current_setting('app.business_id', true), '')::uuid;

create table businesses (
  id uuid primary key,
  version int not null default 1,
  name text not null,
  industry text not null,
  time_zone text not null,
  phone_number text unique,
  unregistered_at timestamptz,
  review_url text,
  review_delay_minutes int not null default 60,
  member_count int not null default 1,
  has_imported boolean not null default false,
  settings jsonb not null default '{}'
);
alter table businesses enable row level security;
create policy own_business on businesses using (id = current_business_id());

-- Every table of a business's data calls this. Security is never forced: that would empty backups.
-- The subquery hides the business from the planner. Plans are kept and shared, and one that was
-- made for a business with no rows would read every row of a large one.
create procedure keep_per_business(name regclass) language plpgsql as $$
begin
  execute format('alter table %s alter business_id set default current_business_id()', name);
  execute format('alter table %s enable row level security', name);
  execute format('create policy own_business on %s using (business_id = (select current_business_id()))', name);
end $$;

-- Idempotency keys and carriers' message ids. They hold no content, and are never pruned.
-- This table and the log name no foreign key, which would lock the business's row on every write.
create table write_keys (
  business_id uuid,
  key text,
  fingerprint text,
  answer jsonb,
  primary key (business_id, key)
);
call keep_per_business('write_keys');

create table event_counters (
  business_id uuid primary key references businesses on delete cascade,
  seq bigint not null
);
call keep_per_business('event_counters');

create table events (
  business_id uuid,
  seq bigint,
  type text not null,
  data json not null,
  at timestamptz not null,
  primary key (business_id, seq)
);
call keep_per_business('events');

-- How every action starts: find the business, give up the owning login's rights, take the key.
create function enter_business(by_id uuid, by_number text, restricted_role text, write_key text)
returns table (business businesses, is_repeat boolean) language plpgsql as $$
declare
  -- An assignment costs far less than `perform`, which runs a whole query.
  unused text;
begin
  if by_id is not null then
    select * into business from businesses where id = by_id;
  else
    select * into business from businesses where phone_number = by_number;
  end if;
  if not found then return; end if;

  unused := set_config('app.business_id', business.id::text, true);
  unused := set_config('role', restricted_role, true);
  is_repeat := false;
  if write_key is not null then
    insert into write_keys (key) values (write_key) on conflict do nothing;
    is_repeat := not found;
  end if;
  return next;
end $$;

-- How every action ends. The counter's lock lasts until the commit, so the log has no gaps.
create function append_events(types text[], payloads json, happened_at timestamptz, forget_earlier boolean)
returns void language plpgsql as $$
declare
  earlier bigint;
begin
  update event_counters set seq = seq + cardinality(types) where business_id = current_business_id()
  returning seq - cardinality(types) into earlier;
  if not found then
    insert into event_counters as counter (seq) values (cardinality(types))
    on conflict (business_id) do update set seq = counter.seq + excluded.seq
    returning seq - cardinality(types) into earlier;
  end if;

  if forget_earlier then
    delete from events where seq <= earlier;
  end if;
  insert into events (seq, type, data, at)
  select earlier + number, types[number], payload, happened_at
  from json_array_elements(payloads) with ordinality as event (payload, number);
end $$;

-- The task tables are closed to the restricted role, so it adds tasks through here.
create function enqueue_tasks(name text, runs json, product_time timestamptz, attempts int)
returns void language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform graphile_worker.add_job(
    name,
    json_build_object('businessId', current_business_id(), 'input', input, 'at', at),
    run_at := clock_timestamp() + extract(epoch from at::timestamptz - product_time) * interval '1 second',
    max_attempts := attempts,
    -- A key holds at most 512 characters.
    job_key := concat_ws(' ', name, current_business_id(), md5(input::text)))
  from json_to_recordset(runs) as run (input json, at text);
end $$;

create table task_runners (id text primary key, seen_at timestamptz not null);
