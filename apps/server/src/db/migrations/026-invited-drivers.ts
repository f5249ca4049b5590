export const sql = `
-- The driver with no app whom the invited person becomes.
alter table invites add member_id uuid references members on delete cascade;
`;
