export const sql = `
create table customers (
  id uuid primary key,
  provider_org_id uuid not null references organisations,
  assistance_org_id uuid references organisations,
  name text not null check (name <> ''),
  tax_id text not null,
  address text not null,
  email text not null,
  payment_days int not null,
  active boolean not null
);
create index on customers (provider_org_id, id);

alter table jobs
  add column customer_id uuid references customers,
  add column written_afterwards boolean not null default false;
create index on jobs (customer_id) where customer_id is not null and assistance_org_id is null;

alter table tariffs
  add column customer_id uuid references customers,
  drop constraint tariffs_one_a_day,
  add constraint tariffs_one_a_day unique nulls not distinct (provider_org_id, assistance_org_id, customer_id, starts_on);

alter table statement_entries
  add column customer_id uuid,
  add column declared jsonb,
  add column follows boolean not null default false,
  add column facts jsonb;
create index on statement_entries (provider_org_id, month, job_id);
create index on statement_entries (assistance_org_id, month, job_id);
drop index statement_entries_provider_org_id_month_idx, statement_entries_assistance_org_id_month_idx;

update statement_entries as adjustment set follows = true
where kind = 'adjustment'
  and not exists (select from statement_entries where job_id = adjustment.job_id and kind <> 'adjustment')
  and not exists (
    select from closed_months where provider_org_id = adjustment.provider_org_id and closed_through >= adjustment.month
  );

alter table statement_reviews add column job_entries int;

create table late_charges (
  job_id uuid primary key references jobs,
  at timestamptz not null
);
create index on late_charges (at);
insert into late_charges
select distinct job_id, now() from statement_entries where kind = 'adjustment' and least(fare_eur, tolls_eur) < 0;

create table ride_spans (
  job_id uuid primary key references jobs,
  driver_id uuid not null,
  boarded_at timestamptz not null,
  dropoff_at timestamptz not null
);
insert into ride_spans
select id, driver_id, boarded_at, dropoff_at from jobs join completions on job_id = id
where driver_id is not null and boarded_at is not null;
create index on ride_spans (driver_id, boarded_at, dropoff_at);

create table invoices (
  id uuid primary key,
  provider_org_id uuid not null references organisations,
  assistance_org_id uuid references organisations,
  customer_id uuid references customers check ((customer_id is null) <> (assistance_org_id is null)),
  month text not null,
  number text not null,
  issued_on date not null,
  due_on date not null,
  parties jsonb not null,
  rates jsonb not null,
  total_eur numeric(14, 2) not null,
  constraint invoices_one_a_statement unique nulls not distinct (provider_org_id, month, assistance_org_id, customer_id),
  constraint invoices_number unique (provider_org_id, number, issued_on)
);
create index on invoices (assistance_org_id, month);

create table invoice_files (
  invoice_id uuid primary key references invoices on delete cascade,
  pdf bytea not null
);

create table payments (
  id uuid primary key,
  invoice_id uuid not null references invoices,
  paid_on date not null,
  amount_eur numeric(14, 2) not null,
  note text not null,
  recorded_by text not null check (recorded_by in ('provider', 'assistance'))
);
create index on payments (invoice_id);

create table driver_shares (
  driver_id uuid not null references members,
  from_month text not null,
  percent numeric(5, 2) not null check (percent between 0 and 100),
  primary key (driver_id, from_month)
);

alter table members add column can_bill boolean not null default false;
update members set can_bill = true where role = 'operator';
`;
