export const sql = `
create table on_call (
  org_id uuid primary key references organisations on delete cascade,
  member_ids uuid[] not null
);
`;
