export const sql = `
create table tasks (
  id uuid primary key,
  kind text not null,
  lane text not null,
  payload jsonb not null,
  attempt int not null,
  run_at timestamptz not null,
  created_at timestamptz not null
);
create index on tasks (run_at);

create table idempotency_keys (
  id uuid primary key,
  fingerprint text not null,
  outcome jsonb not null,
  created_at timestamptz not null
);

create table rate_counters (
  key text primary key,
  count int not null,
  resets_at timestamptz not null
);

create table generated_keys (
  name text primary key,
  value jsonb not null
);
`;
