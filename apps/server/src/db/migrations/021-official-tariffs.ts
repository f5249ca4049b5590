export const sql = `
alter table vehicles
  add column licence_number text not null default '',
  add column licence_town text not null default '';

alter table jobs add column base_legs jsonb, add column licence_number text, add column licence_town text;

alter table completions add column supplements text[] not null default '{}';
`;
