export const sql = `
alter table jobs add column is_erased_for_provider boolean not null default false;

-- Set apart from the column, so that earlier events stay without it.
alter table job_events add column stored_at timestamptz;
alter table job_events alter column stored_at set default clock_timestamp();
create index on job_events (stored_at) where stored_at is not null;

update organisations set area_lat = round(area_lat::numeric, 2), area_lng = round(area_lng::numeric, 2)
where type = 'provider';

-- A provider finds a request that it never accepted by its case alone.
update job_search set terms = array_to_tsvector(array(
  select term from unnest(tsvector_to_array(terms)) term
  where starts_with(term, right(assistance_org_id::text, 4))
    or strpos(regexp_replace(lower(normalize(case_ref, nfkd)), '[^a-z0-9]', '', 'g'), substr(term, 5)) > 0
))
from jobs
where jobs.id = job_id and closed_at is not null and accepted_at is null
  and assistance_org_id is not null and cancel_charge_eur is null;
`;
