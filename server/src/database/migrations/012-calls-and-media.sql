-- An upload has no contact until a text or a doc uses it. An inbound file has no bytes until fetched.
create table media (
  business_id uuid references businesses on delete cascade,
  id uuid default gen_random_uuid(),
  contact_id uuid,
  is_inbound boolean not null,
  source_url text,
  kind text not null,
  name text not null,
  content_type text not null,
  width int,
  height int,
  bytes bytea,
  thumbnail bytea,
  created_at timestamptz not null,
  primary key (business_id, id),
  foreign key (business_id, contact_id) references contacts on delete cascade
);
-- They are compressed already.
alter table media alter bytes set storage external, alter thumbnail set storage external;
call keep_per_business('media');
create index media_by_contact on media (business_id, contact_id, created_at);
create index media_unused on media (created_at) where contact_id is null;

create table member_phones (
  business_id uuid,
  member_id uuid,
  phone text,
  unproven_phone text,
  code_hash text,
  guesses int not null default 0,
  codes_sent_at timestamptz[] not null,
  primary key (business_id, member_id),
  foreign key (business_id, member_id) references members on delete cascade
);
call keep_per_business('member_phones');

-- A call that is under way. It has the id of its entry in the thread.
create table calls (
  business_id uuid,
  id uuid,
  provider_id text,
  is_new_lead boolean not null default false,
  picked_up_ids uuid[] not null default '{}',
  primary key (business_id, id),
  foreign key (business_id, id) references messages on delete cascade
);
call keep_per_business('calls');

create extension if not exists unaccent with schema public;

-- In lower case, without accents or punctuation. Written in SQL, it would be planned for every insert.
create function words_of(body text) returns tsvector language plpgsql immutable parallel safe as $$
begin
  return strip(to_tsvector('simple', regexp_replace(
    replace(lower(public.unaccent('public.unaccent', left(body, 20000))), '''', ''),
    '[[:punct:][:space:]]+', ' ', 'g')));
end $$;

alter table messages add words tsvector generated always as (words_of(body)) stored;
create index messages_by_words on messages using gin (business_id, words);
create index messages_by_position on messages (business_id, position);

-- The positions of the current business's newest messages that hold every word, or a longer one.
-- It runs as its owner, because row security keeps PostgreSQL from using the word index.
create function find_messages(query text, below bigint, most int) returns bigint[]
language plpgsql stable security definer set search_path = public, pg_temp set jit = off as $$
declare
  ours uuid := current_business_id();
  wanted tsquery := (
    select string_agg(quote_literal(word) || ':*', ' & ')
    from unnest(tsvector_to_array(words_of(query))) word);
  hits bigint[] := '{}';
  reached bigint := below;
  looked int := 0;
  depth int := 2500;
begin
  if wanted is null then return '{}'; end if;
  -- A common word fills a page from the newest messages. The index serves a rare one.
  while depth <= 60000 loop
    select hits || array_agg(position order by position desc) filter (where words @@ wanted),
      min(position), looked + count(*)
    into hits, reached, looked
    from (select position, words from messages where business_id = ours and position < reached
      order by position desc limit depth - looked) newest;
    if cardinality(hits) >= most or looked < depth then return hits[:most]; end if;
    exit when cardinality(hits) < 2;
    -- As deep as a full page should lie, and a little more.
    depth := looked * (most + 8) / cardinality(hits);
  end loop;
  return array(
    with indexed as materialized (
      select position from messages where business_id = ours and words @@ (select wanted))
    select position from indexed where position < below order by position desc limit most);
end $$;
