export const sql = `
alter table sign_in_codes add earlier_codes jsonb not null default '{}';

create table partner_invites (
  id uuid primary key,
  org_id uuid not null references organisations,
  email text not null,
  expires_at timestamptz not null,
  unique (email, org_id)
);
create index on partner_invites (org_id, id);

-- True for the position of a driver's tap, which takes no ping's place.
alter table location_pings add is_tap boolean;
`;
