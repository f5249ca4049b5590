export const sql = `
create table users (
  id uuid primary key,
  email text not null unique,
  language text not null check (language in ('en', 'es')),
  created_at timestamptz not null
);

create table sign_in_codes (
  email text primary key,
  code_hash text not null,
  tries int not null,
  expires_at timestamptz not null
);

create table sessions (
  id uuid primary key,
  token_hash text not null unique,
  user_id uuid not null references users on delete cascade,
  user_agent text not null,
  created_at timestamptz not null,
  last_used_at timestamptz not null
);
create index on sessions (user_id);

create table organisations (
  id uuid primary key,
  type text not null check (type in ('assistance', 'provider')),
  name text not null check (name <> ''),
  tax_id text not null,
  phone text not null,
  time_zone text not null,
  link_code text unique check ((link_code is not null) = (type = 'provider')),
  area_lat float8,
  area_lng float8,
  created_at timestamptz not null
);

create table provider_links (
  assistance_org_id uuid not null references organisations,
  provider_org_id uuid not null references organisations check (provider_org_id <> assistance_org_id),
  active boolean not null,
  primary key (assistance_org_id, provider_org_id)
);
create index on provider_links (provider_org_id);

create table vehicles (
  id uuid primary key,
  org_id uuid not null references organisations,
  plate text not null,
  plate_key text not null check (plate_key <> ''),
  model text not null,
  seats int not null check (seats between 1 and 8),
  active boolean not null,
  unique (org_id, id),
  constraint vehicles_plate unique (org_id, plate_key)
);

create table members (
  id uuid primary key,
  user_id uuid not null references users,
  org_id uuid not null references organisations,
  role text not null check (role in ('operator', 'dispatcher', 'driver')),
  is_admin boolean not null,
  drives boolean not null,
  display_name text not null,
  phone text not null,
  on_duty boolean not null check (not on_duty or (drives and active)),
  default_vehicle_id uuid,
  active boolean not null,
  unique (org_id, id),
  unique (user_id, org_id),
  foreign key (org_id, default_vehicle_id) references vehicles (org_id, id)
);
create unique index members_one_active on members (user_id) where active;

create table invites (
  id uuid primary key,
  code_hash text not null unique,
  org_id uuid not null references organisations,
  role text not null check (role in ('operator', 'dispatcher', 'driver')),
  email text not null,
  expires_at timestamptz not null,
  used_at timestamptz
);
create index on invites (org_id, id);

create table api_keys (
  id uuid primary key,
  org_id uuid not null references organisations,
  name text not null,
  token_hash text not null unique,
  created_at timestamptz not null,
  last_used_at timestamptz,
  revoked_at timestamptz
);
create index on api_keys (org_id, id);
`;
