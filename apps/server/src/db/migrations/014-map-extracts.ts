export const sql = `
-- The name of a map extract; null for address files.
alter table address_imports add column extract text;
`;
