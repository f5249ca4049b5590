export const sql = `
alter table jobs
  add column late_accepted_at timestamptz,
  add column former_vehicle_ids jsonb not null default '{}';

alter table completions add column gps_estimated boolean not null default false;

create index on job_events (actor_id) where type in ('late_report', 'correction_request');
`;
