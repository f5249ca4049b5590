export const sql = `
alter table jobs add column by_link boolean not null default false;

create table job_links (
  token_hash text primary key,
  job_id uuid not null references jobs
);
create index on job_links (job_id);
`;
