export const sql = `
-- Unlogged, since a lease lasts three seconds: renewing one waits for no disk, and backups leave it out.
create unlogged table instance_leases (
  instance uuid primary key,
  ends_at timestamptz not null
);

alter table webhook_deliveries add column job_version int, add column waits_for uuid;
create index on webhook_deliveries (waits_for) where waits_for is not null;
`;
