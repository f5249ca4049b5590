export const sql = `
create table push_tokens (
  token text primary key,
  session_id uuid not null references sessions on delete cascade,
  member_id uuid not null references members,
  device jsonb not null,
  updated_at timestamptz not null
);
create index on push_tokens (session_id);
create index on push_tokens (member_id);

create table company_escalations (
  assistance_org_id uuid primary key references organisations,
  auto_forward boolean not null
);

create table link_escalations (
  assistance_org_id uuid not null,
  provider_org_id uuid not null,
  place int not null,
  remind_after_min int not null check (remind_after_min > 0),
  escalate_after_min int not null check (escalate_after_min > 0),
  takes_forwarded boolean not null,
  primary key (assistance_org_id, provider_org_id),
  foreign key (assistance_org_id, provider_org_id) references provider_links
);

create table tracking_links (
  token_hash text primary key,
  job_id uuid not null references jobs,
  org_id uuid not null references organisations
);
create index on tracking_links (job_id);

create table webhooks (
  id uuid primary key,
  org_id uuid not null references organisations,
  url text not null,
  secret text not null,
  active boolean not null,
  created_at timestamptz not null
);
create index on webhooks (org_id);

-- webhook_id is no foreign key, or deleting a webhook could fail a job's change made at that instant.
create table webhook_deliveries (
  id uuid primary key,
  webhook_id uuid not null,
  job_id uuid not null references jobs,
  task_id uuid not null,
  type text not null,
  case_ref text not null,
  body text not null,
  state text not null check (state in ('pending', 'delivered', 'failed')),
  attempts int not null,
  response_status int,
  failure text,
  attempted_at timestamptz,
  next_attempt_at timestamptz check ((next_attempt_at is not null) = (state = 'pending')),
  created_at timestamptz not null
);
create index on webhook_deliveries (webhook_id, id);
create index on webhook_deliveries (job_id);
create index on webhook_deliveries (created_at);
`;
