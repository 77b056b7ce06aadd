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
-- As a subquery, the business is worked out once for a search, and not for every row that it reads.
alter policy own_business on contacts using (business_id = (select current_business_id()));
create index contacts_by_name on contacts (business_id, sort_name, id);
