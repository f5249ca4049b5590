export const sql = `
alter table vehicles add column equipment text[] not null default '{}';

create index on jobs (vehicle_id) where stage = 'active' and driver_id is not null;
`;
