create table contacts (
  business_id uuid references businesses on delete cascade,
  id uuid default gen_random_uuid(),
  version int not null default 1,
  -- A search reads this in every row, and reaches it quickest before the other texts.
  search_text text collate "C" not null,
  name text not null,
  phone text not null,
  email text,
  address text,
  tags text[] not null,
  notes text not null,
  consent text not null,
  opted_out boolean generated always as (consent <> 'allowed') stored,
  is_customer boolean not null,
  sort_name text collate "C" not null,
  -- Its first two parts, the name and the number, by which a conversation is found.
  short_search_text text generated always as (split_part(search_text, ' ', 1) || ' ' || split_part(search_text, ' ', 2)) stored,
  tag_keys text[] not null,
  created_at timestamptz not null,
  primary key (business_id, id),
  constraint one_contact_per_number unique (business_id, phone)
);
call keep_per_business('contacts');
create index contacts_by_name on contacts (business_id, sort_name, id);

create extension if not exists btree_gin;
create extension if not exists pg_trgm;
create index contacts_by_content on contacts using gin (business_id, search_text gin_trgm_ops, tag_keys);

-- The current business's contacts that hold every term and one of the tags, or null if they are many.
-- It runs as its owner, because row security keeps PostgreSQL from using the index.
create function find_few_contacts(terms text[], keys text[]) returns uuid[]
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  many constant int := 500;
  conditions text := array_to_string(array(
    select format(' and search_text like %L', '%' || regexp_replace(term, '[\\%_]', '\\\&', 'g') || '%')
    from unnest(terms) term), '');
  ids uuid[];
begin
  if cardinality(keys) > 0 then conditions := conditions || ' and tag_keys && $2'; end if;
  execute 'with found as materialized (select id from contacts where business_id = $1' || conditions || ')
    select array(select id from found limit $3)' into ids using current_business_id(), keys, many;
  return case when cardinality(ids) < many then ids end;
end $$;

-- How many contacts carry each spelling of a tag: the sum of its rows.
-- Like the log, it names no foreign key.
create table tag_counts (
  business_id uuid not null,
  key text not null,
  tag text not null,
  count int not null
);
call keep_per_business('tag_counts');
create index tag_counts_by_tag on tag_counts (business_id, tag);

-- Takes in the rows that no other transaction holds, so that nobody waits for an import.
create function add_tag_counts(changes tag_counts[]) returns void language plpgsql as $$
begin
  with net as (
    select business_id, key, tag, sum(count) as count from unnest(changes)
    group by 1, 2, 3 having sum(count) <> 0),
  earlier as (
    delete from tag_counts where ctid = any(array(
      select tag_counts.ctid from tag_counts join net using (business_id, tag)
      for update of tag_counts skip locked))
    returning *)
  insert into tag_counts
  select business_id, key, tag, sum(count) from (table net union all table earlier) counts
  group by 1, 2, 3 having sum(count) <> 0;
end $$;

create function count_tags() returns trigger language plpgsql as $$
declare
  changes tag_counts[] := '{}';
begin
  if tg_op <> 'DELETE' then
    changes := array(
      select (business_id, key, tag, count(*))::tag_counts
      from new_rows, unnest(tag_keys, tags) as tagged (key, tag) group by business_id, key, tag);
  end if;
  if tg_op <> 'INSERT' then
    changes := changes || array(
      select (business_id, key, tag, -count(*))::tag_counts
      from old_rows, unnest(tag_keys, tags) as tagged (key, tag) group by business_id, key, tag);
  end if;
  if cardinality(changes) > 0 then perform add_tag_counts(changes); end if;
  return null;
end $$;

create trigger count_added_tags after insert on contacts
  referencing new table as new_rows execute function count_tags();
create trigger count_changed_tags after update on contacts
  referencing old table as old_rows new table as new_rows execute function count_tags();
create trigger count_removed_tags after delete on contacts
  referencing old table as old_rows execute function count_tags();
