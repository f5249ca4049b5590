// No index of jobs names the status, only the stage: a driver's step then updates the row in place.
export const sql = `
create table jobs (
  id uuid primary key,
  version int not null,
  stage text not null,
  status text not null check (status in (
    'received', 'accepted', 'rejected', 'assigned', 'en_route', 'on_site', 'passenger_on_board', 'completed', 'cancelled'
  )),
  status_at timestamptz not null,
  assistance_org_id uuid references organisations,
  provider_org_id uuid not null references organisations,
  driver_id uuid,
  vehicle_id uuid,
  pencilled_driver_id uuid,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  scheduled_at timestamptz not null,
  promised_at timestamptz,
  accepted_at timestamptz,
  assigned_at timestamptz,
  en_route_at timestamptz,
  on_site_at timestamptz,
  boarded_at timestamptz,
  no_show_at timestamptz,
  closed_at timestamptz,

  customer_name text not null,
  customer_tax_id text not null,
  provider_name text not null,
  provider_tax_id text not null,
  time_zone text not null,
  case_ref text not null,
  client_name text not null,
  client_phone text not null,
  pickup_address text not null,
  pickup_lat float8 not null,
  pickup_lng float8 not null,
  dest_address text not null,
  dest_lat float8 not null,
  dest_lng float8 not null,
  passengers int not null check (passengers between 1 and 8),
  notes text not null,
  needs text[] not null,
  cap_eur numeric(7, 2),
  cap_km numeric(7, 3),
  tariff jsonb,

  driver_name text,
  vehicle_plate text,
  vehicle_model text,
  former_driver_ids uuid[] not null,

  reject_reason text,
  cancel_reason text,
  cancelled_by text,
  cancel_outcome text,
  cancel_charge_eur numeric(7, 2) check (cancel_charge_eur >= 0),
  cancel_request_reason text,

  previous_job_id uuid references jobs deferrable,
  next_job_id uuid,
  tried_provider_ids uuid[] not null,

  constraint jobs_on_earth check (
    greatest(abs(pickup_lat), abs(dest_lat)) <= 90 and greatest(abs(pickup_lng), abs(dest_lng)) <= 180
  ),
  constraint jobs_crewed check (
    status in ('received', 'accepted', 'rejected', 'cancelled') or (driver_id is not null and vehicle_id is not null)
  ),
  constraint jobs_closed check ((stage = 'done') = (closed_at is not null)),
  constraint jobs_rejected_for_a_reason check ((status = 'rejected') = (reject_reason is not null)),
  constraint jobs_one_live_in_a_chain check (next_job_id is null or closed_at is not null),
  foreign key (provider_org_id, driver_id) references members (org_id, id),
  foreign key (provider_org_id, pencilled_driver_id) references members (org_id, id),
  foreign key (provider_org_id, vehicle_id) references vehicles (org_id, id)
) with (fillfactor = 80);

create index on jobs (provider_org_id, created_at, id);
create index on jobs (assistance_org_id, created_at, id);
create index on jobs (driver_id, created_at, id) where driver_id is not null;
create index on jobs (provider_org_id, created_at, id) where stage = 'incoming';
create index on jobs (provider_org_id, (driver_id is not null), scheduled_at, id) where stage = 'active';
create index on jobs (assistance_org_id, created_at, id) where stage <> 'done';
create index on jobs (driver_id) where stage = 'active' and driver_id is not null;
create index on jobs (provider_org_id, closed_at, id) where stage = 'done';
create index on jobs (assistance_org_id, closed_at, id) where stage = 'done';
create index on jobs (driver_id, closed_at, id) where stage = 'done';
create index on jobs (provider_org_id, scheduled_at);
create index on jobs (assistance_org_id, scheduled_at);
create index on jobs (pencilled_driver_id) where pencilled_driver_id is not null;
create unique index on jobs (previous_job_id) where previous_job_id is not null;

create table completions (
  job_id uuid primary key references jobs,
  dropoff_at timestamptz not null,
  distance_km numeric(7, 3) not null check (distance_km between 0 and 2000),
  gps_km numeric(7, 3),
  waiting_min int not null check (waiting_min between 0 and 1440),
  tolls_eur numeric(7, 2) not null check (tolls_eur >= 0),
  fare_eur numeric(7, 2) not null check (fare_eur >= 0),
  signed_by text not null check (signed_by <> ''),
  signature text,
  notes text not null,
  entered_by uuid not null references members,
  entered_at timestamptz not null
);

create table job_events (
  job_id uuid not null references jobs,
  job_version int not null,
  id uuid not null,
  type text not null,
  from_value text,
  to_value text,
  reason text,
  actor_id uuid,
  actor_name text not null,
  actor_role text,
  on_behalf boolean not null,
  at timestamptz not null,
  claimed_at timestamptz,
  received_at timestamptz not null,
  time_flag text,
  lat float8,
  lng float8,
  details jsonb,
  primary key (job_id, job_version, id)
);
create index on job_events (received_at);
create index on job_events (received_at) where lat is not null;

create table job_search (
  job_id uuid primary key references jobs,
  terms tsvector not null
);
create index on job_search using gin (terms) with (gin_pending_list_limit = 256);

create table location_pings (
  member_id uuid not null references members,
  at timestamptz not null,
  job_id uuid,
  lat float8 not null,
  lng float8 not null,
  accuracy_m real,
  -- A driver with two rides sends each fix once for each.
  constraint location_pings_once unique nulls not distinct (member_id, at, job_id)
);
create index on location_pings (at) where job_id is null;

create table alerts (
  id uuid primary key,
  kind text not null,
  job_id uuid not null references jobs,
  org_id uuid not null,
  role text,
  member_id uuid,
  except_member_id uuid,
  scheduled_at timestamptz not null,
  pickup_address text not null,
  created_at timestamptz not null
);
create index on alerts (org_id, created_at, id) where role is not null;
create index on alerts (member_id, created_at, id) where member_id is not null;

-- Lets one statement abort itself, so that a job's change and all that goes with it fail together.
create function require_current(is_current boolean) returns void language plpgsql as $$
begin
  if not is_current then
    raise exception 'a job changed meanwhile' using errcode = 'serialization_failure';
  end if;
end $$;
`;
