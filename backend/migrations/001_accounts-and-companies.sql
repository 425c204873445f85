create table accounts (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  name text not null,
  password_hash text not null
);

create table sign_ins (
  token_hash bytea primary key,
  account_id uuid not null references accounts on delete cascade,
  last_used_at timestamptz not null
);
create index on sign_ins (account_id);

-- The layout that rate-limiter-flexible expects, which inserts by position.
create table rate_limits (
  key text primary key,
  points integer not null default 0,
  expire bigint
);

create table companies (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  address text not null,
  postcode text not null,
  city text not null,
  country text not null,
  vat_number text not null,
  coc_number text not null,
  iban text not null,
  invoice_prefix text not null,
  default_vat_pct numeric(5, 2) not null,
  time_zone text not null,
  accounting_email text,
  standard_hourly_cost numeric(5, 2),
  -- The number that the owner chose for one year's first invoice.
  first_invoice_no integer,
  first_invoice_year integer
);

-- Every write transaction bumps its company's row first, and stamps what it changes with that rev.
-- So revs follow commit order, and a company's writes take turns.
create table revisions (
  company_id uuid primary key references companies on delete cascade,
  rev bigint not null
);

create table members (
  id uuid primary key,
  company_id uuid not null references companies on delete cascade,
  rev bigint not null,
  account_id uuid references accounts,
  name text not null,
  email text,
  role text not null check (role in ('owner', 'leader', 'employee')),
  deactivated_at timestamptz,
  active boolean not null generated always as (deactivated_at is null) stored,
  unique (company_id, id),
  constraint duplicate_email unique (company_id, email)
);
create unique index has_company on members (account_id) where active;

create table hourly_costs (
  member_id uuid not null references members on delete cascade,
  valid_from date not null,
  -- The first day on which the cost no longer applies.
  valid_until date not null,
  cost numeric(5, 2) not null check (cost >= 0),
  primary key (member_id, valid_from)
);

-- What a member could see from each rev on. The latest row holds today; the older ones tell what
-- has left their view since a cursor was made.
create table viewpoints (
  member_id uuid not null references members on delete cascade,
  rev bigint not null,
  role text not null,
  location_ids uuid[] not null,
  client_ids uuid[] not null,
  primary key (member_id, rev)
);

create table codes (
  email text not null,
  -- 'sign_up', 'reset', or the id of the company that invites.
  kind text not null,
  code_hash text not null,
  name text not null,
  member_id uuid references members on delete cascade,
  tries integer not null default 0,
  expires_at timestamptz not null,
  primary key (email, kind)
);
