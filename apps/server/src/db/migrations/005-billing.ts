export const sql = `
create table tariffs (
  id uuid primary key,
  provider_org_id uuid not null references organisations,
  assistance_org_id uuid references organisations,
  starts_on date not null,
  terms jsonb not null,
  constraint tariffs_one_a_day unique nulls not distinct (provider_org_id, assistance_org_id, starts_on)
);

create table closed_months (
  provider_org_id uuid primary key references organisations,
  closed_through text not null check (closed_through ~ '^[0-9]{4}-[0-9]{2}$'),
  closed_at timestamptz not null
);

create table statement_entries (
  job_id uuid not null references jobs,
  id text not null,
  provider_org_id uuid not null,
  assistance_org_id uuid,
  month text not null,
  kind text not null check (kind in ('ride', 'no_show', 'late_cancellation', 'correction', 'adjustment')),
  at timestamptz not null,
  distance_km numeric(7, 3),
  waiting_min int,
  fare_eur numeric(7, 2) not null,
  tolls_eur numeric(7, 2) not null,
  reason text check ((kind = 'adjustment') = (reason is not null)),
  primary key (job_id, id)
);
create index on statement_entries (provider_org_id, month);
create index on statement_entries (assistance_org_id, month);
create index on statement_entries (job_id) where kind = 'adjustment';

create table statement_reviews (
  job_id uuid not null references jobs,
  entry_id text not null,
  state text not null check (state in ('approved', 'disputed', 'settled')),
  reason text check ((state = 'approved') = (reason is null)),
  fare_eur numeric(7, 2) not null,
  tolls_eur numeric(7, 2) not null,
  reviewed_by uuid not null,
  reviewed_at timestamptz not null,
  primary key (job_id, entry_id)
);
`;
