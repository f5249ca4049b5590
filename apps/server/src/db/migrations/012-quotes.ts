export const sql = `
alter table jobs add column quote jsonb;
`;
