CREATE TABLE events (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL,
  client_id uuid NOT NULL,
  quote_id uuid,
  name text NOT NULL,
  venue text NOT NULL,
  notes text NOT NULL DEFAULT '',
  -- The half-open interval during which the gear is away.
  start_at timestamptz NOT NULL,
  end_at timestamptz NOT NULL,
  -- 'live' is not stored: get_event_status() derives it from the time.
  status text NOT NULL DEFAULT 'planned'
    CHECK (status IN ('planned', 'dispatched', 'returned', 'closed', 'cancelled')),
  revision bigint NOT NULL DEFAULT get_write_revision(),
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, quote_id),
  CONSTRAINT events_client_fkey FOREIGN KEY (company_id, client_id) REFERENCES clients,
  CHECK (start_at < end_at)
);
CREATE INDEX ON events (company_id, start_at, id);
CREATE INDEX ON events (company_id, client_id);
CALL protect_tenant_table('events');

CREATE FUNCTION get_event_status(stored_status text, start_at timestamptz)
RETURNS text LANGUAGE sql STABLE PARALLEL SAFE
  RETURN CASE WHEN stored_status = 'dispatched' AND start_at <= now() THEN 'live' ELSE stored_status END;
