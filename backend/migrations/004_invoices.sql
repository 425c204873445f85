create table invoices (
  id uuid primary key,
  company_id uuid not null,
  rev bigint not null,
  client_id uuid not null,
  period_from date not null,
  period_to date not null,
  corrects_invoice_id uuid references invoices,
  -- Set together at Finalize. A draft has none of them, and is worked out from its batches.
  year integer,
  sequence integer,
  issued_at timestamptz,
  batch_ids uuid[],
  -- Everything that is printed; the long appendix is kept apart, so that lists need not read it.
  document json,
  work json,
  sent_at timestamptz,
  exported_at timestamptz,
  external_id text,
  export_error text,
  -- While one request hands the invoice over, until when the others leave it alone.
  exporting_until timestamptz,
  unique (company_id, year, sequence),
  check (num_nulls(year, sequence, issued_at, batch_ids, document, work) in (0, 6)),
  constraint client_id foreign key (company_id, client_id) references clients (company_id, id)
);
create index on invoices (corrects_invoice_id) where corrects_invoice_id is not null;

create trigger deleted after delete on invoices for each row execute function note_departure();

create table invoice_pdfs (
  invoice_id uuid primary key references invoices,
  pdf bytea not null
);

alter table batches
  add invoice_id uuid references invoices,
  -- The draft, or draft correction, that has reserved the batch.
  add draft_id uuid references invoices on delete set null;
create index on batches (invoice_id) where invoice_id is not null;
create index on batches (draft_id) where draft_id is not null;
create index on batches (company_id, client_id, date) where invoice_id is null;
