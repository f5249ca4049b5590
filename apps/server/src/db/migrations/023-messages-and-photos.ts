export const sql = `
create table job_messages (
  id uuid primary key,
  job_id uuid not null references jobs on delete cascade,
  kind text not null,
  text text not null,
  shared boolean not null,
  author_id uuid not null,
  author_name text not null,
  author_role text not null,
  at timestamptz not null,
  received_at timestamptz not null,
  resolved_at timestamptz,
  assistance_org_id uuid references organisations,
  provider_org_id uuid references organisations,
  awaits_assistance boolean not null,
  awaits_provider boolean not null,
  read_by uuid[] not null
);
create index on job_messages (job_id, id);
create index on job_messages (assistance_org_id, received_at) where awaits_assistance;
create index on job_messages (provider_org_id, received_at);
create index on job_messages (assistance_org_id) where kind = 'complaint' and resolved_at is null;
create index on job_messages (provider_org_id) where kind = 'complaint' and resolved_at is null;

create table job_photos (
  id uuid primary key,
  job_id uuid not null references jobs on delete cascade,
  org_id uuid not null references organisations,
  author_id uuid not null,
  author_name text not null,
  author_role text not null,
  at timestamptz not null,
  received_at timestamptz not null,
  width integer not null,
  height integer not null,
  bytes integer not null,
  thumbnail bytea not null,
  jpeg bytea not null
);
-- A JPEG does not compress.
alter table job_photos alter thumbnail set storage external, alter jpeg set storage external;
create index on job_photos (job_id, id);
create index on job_photos (org_id) include (bytes);
`;
