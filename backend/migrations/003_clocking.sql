create extension if not exists btree_gist;

create table clock_entries (
  id uuid primary key,
  company_id uuid not null,
  rev bigint not null,
  member_id uuid not null,
  location_id uuid not null,
  date date not null,
  start timestamptz not null,
  "end" timestamptz check ("end" > start),
  auto_closed boolean not null,
  end_corrected boolean not null,
  synced_later boolean not null,
  updated_at timestamptz not null,
  edited_by uuid references members,
  edit_reason text,
  -- An open entry runs on without end, so this also allows a member only one.
  constraint no_overlap exclude using gist (member_id with =, tstzrange(start, "end") with &&),
  constraint member_id foreign key (company_id, member_id) references members (company_id, id),
  constraint location_id foreign key (company_id, location_id) references locations (company_id, id)
);
create index on clock_entries (company_id, date);
create index on clock_entries (company_id, rev, id);
-- The few entries that are flagged, or may become so.
create index on clock_entries (company_id) where "end" is null or auto_closed or "end" - start > interval '16 hours';
create statistics entry_lengths on ("end" - start) from clock_entries;

create trigger deleted after delete on clock_entries for each row execute function note_departure();
create trigger moved after update of date, location_id on clock_entries for each row
  when (old.date <> new.date or old.location_id <> new.location_id) execute function note_departure();

create table clock_ins (
  member_id uuid not null references members,
  id uuid not null,
  at timestamptz not null,
  by uuid not null references members,
  location_id uuid not null references locations on delete cascade,
  covered boolean not null,
  primary key (member_id, id)
);
create index on clock_ins (member_id, at) where covered;

create table clock_outs (
  member_id uuid not null references members,
  at timestamptz not null,
  by uuid not null references members,
  -- The locations at which it may end an entry; null for all.
  reach uuid[],
  primary key (member_id, at, by)
);

-- Outlives its entry. The date and location are the entry's after the change.
create table clock_audit (
  position bigint primary key generated always as identity,
  company_id uuid not null references companies,
  entry_id uuid not null,
  member_id uuid not null references members,
  location_id uuid not null,
  date date not null,
  edited_by uuid not null references members,
  edited_at timestamptz not null,
  cause text not null,
  reason text,
  before jsonb,
  after jsonb
);
create index on clock_audit (entry_id);
create index on clock_audit (company_id, date) where after is null;
