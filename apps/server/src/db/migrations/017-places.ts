export const sql = `
alter table jobs add column pickup_precision text, add column dest_precision text;

create table saved_places (
  id uuid primary key,
  org_id uuid not null references organisations on delete cascade,
  name text not null,
  address text not null,
  lat float8 not null,
  lng float8 not null
);
create index on saved_places (org_id, id);
`;
