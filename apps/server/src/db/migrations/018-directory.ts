export const sql = `
alter table organisations add column listed_by uuid references organisations
  check (listed_by is null or type = 'provider');

alter table provider_links
  add column paused boolean not null default false,
  add column preference text not null default 'normal' check (preference in ('preferred', 'normal', 'last_resort'));

alter table link_escalations alter column place drop not null;

create table provider_profiles (
  provider_org_id uuid primary key references organisations,
  contact_name text not null default '',
  email text not null default '',
  language text not null default 'es',
  base_label text not null default '',
  base_lat float8,
  base_lng float8 check ((base_lat is null) = (base_lng is null)),
  radius_km float8 check (radius_km > 0),
  hours jsonb not null default '[]',
  seats int check (seats between 1 and 8),
  equipment text[] not null default '{}',
  closed_until timestamptz
);
`;
