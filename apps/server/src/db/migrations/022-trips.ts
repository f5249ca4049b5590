export const sql = `
alter table jobs
  add column stops jsonb not null default '[]',
  add column stop_times jsonb not null default '[]',
  add column dest_provisional boolean not null default false,
  add column proposed_dest jsonb,
  add column pickup_moved_at timestamptz;
`;
