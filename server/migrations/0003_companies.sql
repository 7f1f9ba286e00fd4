CREATE TABLE companies (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  time_zone text NOT NULL,
  currency text NOT NULL,
  -- Incremented first by every write. Its row lock orders the company's writes.
  revision bigint NOT NULL DEFAULT 0,
  -- Changed by a restore, to make devices discard what they have cached.
  sync_epoch uuid NOT NULL DEFAULT gen_random_uuid(),
  created_at timestamptz NOT NULL DEFAULT now()
) WITH (fillfactor = 50);

CREATE TABLE memberships (
  company_id uuid NOT NULL REFERENCES companies,
  user_id uuid NOT NULL REFERENCES users,
  role text NOT NULL CHECK (role IN ('admin', 'commercial', 'warehouse', 'field', 'finance')),
  active boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (company_id, user_id)
);
CREATE INDEX ON memberships (user_id);

-- The response to each create that carried an Idempotency-Key header.
CREATE TABLE idempotency_keys (
  company_id uuid NOT NULL REFERENCES companies,
  user_id uuid NOT NULL DEFAULT get_request_user_id(),
  key text NOT NULL,
  request_hash bytea NOT NULL,
  response jsonb NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (company_id, user_id, key)
);

CALL grant_system_access('companies');
CALL grant_system_access('memberships');

-- Returns the request's company if the request's user is an active member of it, otherwise NULL.
-- The functions on the path of every request are PL/pgSQL, which caches its query plans.
CREATE FUNCTION get_member_company_id() RETURNS uuid LANGUAGE plpgsql STABLE PARALLEL SAFE AS $$
BEGIN
  RETURN (
    SELECT company_id FROM memberships
    WHERE company_id = get_request_company_id() AND user_id = get_request_user_id() AND active);
END $$;
CALL register_system_function('get_member_company_id');

CALL protect_tenant_table('memberships');
CALL protect_tenant_table('idempotency_keys');

GRANT SELECT, UPDATE ON companies TO gearcall_app;
CREATE POLICY company_isolation ON companies TO gearcall_app
  USING (id = (SELECT get_member_company_id()));

GRANT SELECT (id, name, email) ON users TO gearcall_app;
CREATE POLICY company_isolation ON users TO gearcall_app
  USING (id IN (SELECT user_id FROM memberships));

-- Returns no row for an unknown or expired token, and a NULL role without an active membership.
CREATE FUNCTION authenticate_request(access_hash bytea, target_company_id uuid)
RETURNS TABLE (user_id uuid, login_id uuid, role text, time_zone text, currency text)
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN QUERY
  SELECT logins.user_id, logins.id, memberships.role, companies.time_zone, companies.currency
  FROM access_tokens
  JOIN logins ON logins.id = access_tokens.login_id
  LEFT JOIN memberships ON memberships.company_id = target_company_id
    AND memberships.user_id = logins.user_id AND memberships.active
  LEFT JOIN companies ON companies.id = memberships.company_id
  WHERE access_tokens.token_hash = access_hash AND access_tokens.expires_at > now();
END $$;

-- Returns no row once the login has ended or the membership is inactive.
CREATE FUNCTION get_socket_state(target_login_id uuid, target_company_id uuid)
RETURNS TABLE (role text, revision bigint, sync_epoch uuid) LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN QUERY
  SELECT memberships.role, companies.revision, companies.sync_epoch
  FROM logins
  JOIN memberships ON memberships.user_id = logins.user_id AND memberships.active
  JOIN companies ON companies.id = memberships.company_id
  WHERE logins.id = target_login_id AND companies.id = target_company_id;
END $$;

CREATE FUNCTION list_user_companies(target_user_id uuid)
RETURNS TABLE (id uuid, name text, time_zone text, currency text, role text) LANGUAGE sql STABLE AS $$
  SELECT companies.id, name, time_zone, currency, role
  FROM memberships JOIN companies ON companies.id = memberships.company_id
  WHERE user_id = target_user_id AND active
  ORDER BY normalize_text(name), companies.id;
$$;

-- Does nothing when new_id exists, so that a retried request creates one company.
CREATE FUNCTION create_company(
  new_id uuid, admin_user_id uuid, new_name text, new_time_zone text, new_currency text
) RETURNS void LANGUAGE sql AS $$
  WITH created AS (
    INSERT INTO companies (id, name, time_zone, currency)
    VALUES (new_id, new_name, new_time_zone, new_currency)
    ON CONFLICT (id) DO NOTHING RETURNING id)
  INSERT INTO memberships (company_id, user_id, role) SELECT id, admin_user_id, 'admin' FROM created;
$$;

CALL register_system_function('authenticate_request');
CALL register_system_function('get_socket_state');
CALL register_system_function('list_user_companies');
CALL register_system_function('create_company');

CREATE FUNCTION set_request_member(member_company_id uuid, member_user_id uuid)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM set_config('app.company_id', member_company_id::text, true),
    set_config('app.user_id', member_user_id::text, true);
END $$;

-- Locks the company and returns the revision of this write, or NULL without an active membership.
CREATE FUNCTION begin_company_write(member_company_id uuid, member_user_id uuid)
RETURNS bigint LANGUAGE plpgsql AS $$
DECLARE
  write_revision bigint;
BEGIN
  PERFORM set_request_member(member_company_id, member_user_id);
  UPDATE companies SET revision = revision + 1 WHERE id = member_company_id
  RETURNING revision INTO write_revision;
  PERFORM set_config('app.revision', write_revision::text, true);
  RETURN write_revision;
END $$;
