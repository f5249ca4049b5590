export const sql = `
alter table members add away boolean not null default false;

alter table jobs add owner_id uuid;
update jobs set owner_id = (
  select members.id from job_events join members on members.id = job_events.actor_id
  where job_id = jobs.id and type = 'status' and from_value is null and members.role = 'operator' limit 1
) where stage <> 'done' or needs_taxi;

alter table alerts add is_open boolean not null default false, add job_version int not null default 0;
create index on alerts (org_id, created_at, id) where is_open;
create index on alerts (job_id) where is_open;
`;
