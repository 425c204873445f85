-- Each foreign key and unique index is named after the field or refusal that the API reports for it.

create table clients (
  id uuid primary key,
  company_id uuid not null references companies,
  rev bigint not null,
  name text not null,
  billing_email text not null,
  address text not null,
  postcode text not null,
  city text not null,
  country text not null,
  payment_days integer not null,
  coc_number text,
  vat_number text,
  vat_pct numeric(5, 2),
  reverse_charge boolean not null,
  language text not null,
  reference text,
  accounting_relation_id text,
  archived boolean not null,
  unique (company_id, id)
);

create table locations (
  id uuid primary key,
  company_id uuid not null,
  rev bigint not null,
  client_id uuid not null,
  name text not null,
  leader_ids uuid[] not null,
  archived boolean not null,
  unique (company_id, id),
  unique (company_id, id, client_id),
  constraint client_id foreign key (company_id, client_id) references clients (company_id, id)
);

create table species (
  id uuid primary key,
  company_id uuid not null references companies,
  rev bigint not null,
  name text not null,
  archived boolean not null,
  unique (company_id, id)
);
create unique index duplicate_species on species (company_id, lower(name));

create table sizes (
  id uuid primary key,
  company_id uuid not null,
  rev bigint not null,
  species_id uuid not null,
  label text not null,
  sort_order integer not null,
  archived boolean not null,
  unique (company_id, species_id, id),
  constraint species_id foreign key (company_id, species_id) references species (company_id, id)
);
create unique index duplicate_size on sizes (company_id, species_id, lower(label));

create table rates (
  id uuid primary key,
  company_id uuid not null,
  rev bigint not null,
  client_id uuid not null,
  species_id uuid not null,
  size_id uuid not null,
  price_per_kg_net numeric(7, 4) not null check (price_per_kg_net > 0),
  valid_from date not null,
  constraint duplicate_rate unique (company_id, client_id, size_id, valid_from),
  constraint client_id foreign key (company_id, client_id) references clients (company_id, id),
  constraint size_id foreign key (company_id, species_id, size_id) references sizes (company_id, species_id, id)
);

create table batches (
  id uuid primary key,
  company_id uuid not null,
  rev bigint not null,
  date date not null,
  location_id uuid not null,
  client_id uuid not null,
  species_id uuid not null,
  size_id uuid not null,
  created_by uuid not null references members,
  recorded_at timestamptz not null,
  updated_at timestamptz not null,
  net_kg numeric(7, 2) not null check (net_kg > 0),
  -- 0 when no rate applies.
  rate_applied numeric(7, 4) not null,
  revenue numeric(12, 2) not null generated always as (round(net_kg * rate_applied, 2)) stored,
  gross_kg numeric(9, 2) check (gross_kg >= net_kg),
  note text not null,
  constraint location_id foreign key (company_id, location_id, client_id) references locations (company_id, id, client_id),
  constraint size_id foreign key (company_id, species_id, size_id) references sizes (company_id, species_id, id)
);
create index on batches (company_id, date);
create index on batches (company_id, rev, id);

-- Where a record was before it was deleted or moved, so that whoever saw it there hears that it left.
create table departures (
  company_id uuid not null references companies on delete cascade,
  rev bigint not null,
  kind text not null,
  id uuid not null,
  deleted boolean not null,
  date date,
  location_id uuid,
  client_id uuid,
  member_id uuid
);
create index on departures (company_id, kind, rev, id);
create index on departures (id) where deleted;

create function note_departure() returns trigger language plpgsql as $$
begin
  insert into departures
  select old.company_id, revisions.rev, tg_table_name, old.id, tg_op = 'DELETE',
         was.date, was.location_id, was.client_id, was.member_id
  from revisions, jsonb_populate_record(null::departures, to_jsonb(old)) was
  where revisions.company_id = old.company_id;
  return null;
end $$;

create trigger deleted after delete on clients for each row execute function note_departure();
create trigger deleted after delete on locations for each row execute function note_departure();
create trigger deleted after delete on species for each row execute function note_departure();
create trigger deleted after delete on sizes for each row execute function note_departure();
create trigger deleted after delete on rates for each row execute function note_departure();
create trigger deleted after delete on batches for each row execute function note_departure();

create trigger moved after update of client_id on rates for each row
  when (old.client_id <> new.client_id) execute function note_departure();
create trigger moved after update of date, location_id on batches for each row
  when (old.date <> new.date or old.location_id <> new.location_id) execute function note_departure();
