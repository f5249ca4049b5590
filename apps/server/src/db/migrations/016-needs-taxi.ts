export const sql = `
alter table jobs add needs_taxi boolean not null default false;
update jobs set needs_taxi = true
  where status = 'rejected' and next_job_id is null and scheduled_at > now() - interval '6 hours';
create index on jobs (assistance_org_id, created_at, id) where stage <> 'done' or needs_taxi;

alter table alerts add pickup_time_zone text;
`;
