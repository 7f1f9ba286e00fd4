CREATE TABLE staff_members (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL,
  name text NOT NULL,
  -- The job on site, as free text. It is unrelated to memberships.role.
  role text NOT NULL,
  phone text NOT NULL,
  active boolean NOT NULL,
  revision bigint NOT NULL DEFAULT get_write_revision(),
  sort_name text COLLATE "C" NOT NULL GENERATED ALWAYS AS (normalize_text(name)) STORED,
  PRIMARY KEY (company_id, id)
);
CREATE INDEX ON staff_members (company_id, sort_name, id);
CALL protect_tenant_table('staff_members');

CREATE TABLE vehicles (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL,
  plate text NOT NULL,
  model text NOT NULL,
  capacity_kg integer NOT NULL CHECK (capacity_kg >= 0),
  active boolean NOT NULL,
  revision bigint NOT NULL DEFAULT get_write_revision(),
  plate_key text COLLATE "C" NOT NULL GENERATED ALWAYS AS (normalize_text(plate)) STORED,
  PRIMARY KEY (company_id, id),
  CONSTRAINT vehicles_plate_key UNIQUE (company_id, plate_key)
);
CALL protect_tenant_table('vehicles');

CREATE TABLE event_staff (
  company_id uuid NOT NULL,
  event_id uuid NOT NULL,
  staff_id uuid NOT NULL,
  PRIMARY KEY (company_id, event_id, staff_id),
  FOREIGN KEY (company_id, event_id) REFERENCES events ON DELETE CASCADE,
  CONSTRAINT event_staff_member_fkey FOREIGN KEY (company_id, staff_id) REFERENCES staff_members
);
CREATE INDEX ON event_staff (company_id, staff_id);
CALL protect_tenant_table('event_staff');

CREATE TABLE event_vehicles (
  company_id uuid NOT NULL,
  event_id uuid NOT NULL,
  vehicle_id uuid NOT NULL,
  PRIMARY KEY (company_id, event_id, vehicle_id),
  FOREIGN KEY (company_id, event_id) REFERENCES events ON DELETE CASCADE,
  CONSTRAINT event_vehicles_vehicle_fkey FOREIGN KEY (company_id, vehicle_id) REFERENCES vehicles
);
CREATE INDEX ON event_vehicles (company_id, vehicle_id);
CALL protect_tenant_table('event_vehicles');
