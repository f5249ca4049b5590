export const sql = `
create table address_imports (
  id uuid primary key,
  -- Null until the import is complete; its rows count only from then.
  revision int unique,
  credit text,
  created_at timestamptz not null default now()
);

-- A row is a street with its doors, a road with its kilometre points, or a place.
create table addresses (
  import_id uuid not null references address_imports on delete cascade,
  id text not null,
  entry json not null,
  primary key (import_id, id)
);
`;
