export const sql = `
create table on_call (
  org_id uuid primary key references organisations on delete cascade,
  member_ids uuid[] not null
);

create table claim_codes (
  code_hash text not null,
  provider_org_id uuid not null references organisations on delete cascade,
  contact_hash text not null,
  expires_at timestamptz not null,
  primary key (code_hash, provider_org_id)
);

create table merged_providers (
  record_id uuid primary key references organisations,
  merged_into uuid not null references organisations
);
`;
