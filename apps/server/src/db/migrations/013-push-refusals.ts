export const sql = `
alter table push_tokens add column refused_at timestamptz;
`;
