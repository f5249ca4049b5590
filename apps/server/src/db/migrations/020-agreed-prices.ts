export const sql = `
alter table jobs
  add column fixed_price_eur numeric(7, 2),
  add column price_offer jsonb,
  add column splits_at_cap boolean not null default false;

alter table statement_entries add column collected_eur numeric(7, 2) not null default 0;

create table agreed_tariffs (
  id uuid primary key,
  assistance_org_id uuid not null references organisations,
  provider_org_id uuid not null references organisations,
  starts_on date not null,
  terms jsonb not null,
  unique (provider_org_id, assistance_org_id, starts_on)
);
create index on agreed_tariffs (assistance_org_id);

create table declined_tariffs (
  tariff_id uuid not null references tariffs on delete cascade,
  assistance_org_id uuid not null references organisations,
  primary key (tariff_id, assistance_org_id)
);
`;
