CREATE EXTENSION IF NOT EXISTS unaccent;

-- gearcall_app serves every request and owns nothing, so policies apply to it.
-- gearcall_system owns the SECURITY DEFINER functions that run before a membership is known.
-- Roles belong to the cluster, so another database may be creating them at the same time.
DO $$
DECLARE
  role_name text;
BEGIN
  FOREACH role_name IN ARRAY ARRAY['gearcall_app', 'gearcall_system'] LOOP
    BEGIN
      IF to_regrole(role_name) IS NULL THEN
        EXECUTE format('CREATE ROLE %I NOLOGIN', role_name);
      END IF;
      IF NOT pg_has_role(role_name, 'USAGE') THEN
        EXECUTE format('GRANT %I TO CURRENT_USER', role_name);
      END IF;
    EXCEPTION WHEN duplicate_object OR unique_violation THEN
      NULL;
    END;
  END LOOP;
  -- The owner of another Gearcall database in this cluster is a member of the same roles.
  EXECUTE format('REVOKE CONNECT ON DATABASE %I FROM PUBLIC', current_database());
END $$;

GRANT USAGE, CREATE ON SCHEMA public TO gearcall_system;

-- A transaction-local setting reads as '' once its transaction has ended.
CREATE FUNCTION get_request_user_id() RETURNS uuid LANGUAGE sql STABLE PARALLEL SAFE
  RETURN nullif(current_setting('app.user_id', true), '')::uuid;

-- Unverified: use it for column defaults. Policies use get_member_company_id().
CREATE FUNCTION get_request_company_id() RETURNS uuid LANGUAGE sql STABLE PARALLEL SAFE
  RETURN nullif(current_setting('app.company_id', true), '')::uuid;

-- The revision that the current write transaction took from its company.
CREATE FUNCTION get_write_revision() RETURNS bigint LANGUAGE sql STABLE PARALLEL SAFE
  RETURN nullif(current_setting('app.revision', true), '')::bigint;

-- Search and sort keys ignore case and accents.
CREATE FUNCTION normalize_text(input_text text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN lower(public.unaccent('public.unaccent'::regdictionary, input_text));

-- Returns the LIKE pattern that matches search_term anywhere, with % and _ as literal text.
CREATE FUNCTION build_search_pattern(search_term text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN '%' || regexp_replace(normalize_text(search_term), '([\\%_])', '\\\1', 'g') || '%';

-- Restricts table_name to the rows of the caller's company, and grants gearcall_app access to them.
CREATE PROCEDURE protect_tenant_table(table_name regclass) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('ALTER TABLE %s ENABLE ROW LEVEL SECURITY, FORCE ROW LEVEL SECURITY', table_name);
  EXECUTE format('ALTER TABLE %s ALTER company_id SET DEFAULT get_request_company_id()', table_name);
  -- The planner cannot see which company the policy selects, and would plan for one of average
  -- size. Such a plan can be quadratic for the largest, so it plans as if one company had every row.
  EXECUTE format('ALTER TABLE %s ALTER company_id SET (n_distinct = 1)', table_name);
  EXECUTE format(
    'CREATE POLICY company_isolation ON %s TO gearcall_app
       USING (company_id = (SELECT get_member_company_id()))', table_name);
  EXECUTE format('GRANT SELECT, INSERT, UPDATE, DELETE ON %s TO gearcall_app', table_name);
END $$;

-- Gives the system functions access to every row of table_name.
CREATE PROCEDURE grant_system_access(table_name regclass) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('ALTER TABLE %s ENABLE ROW LEVEL SECURITY, FORCE ROW LEVEL SECURITY', table_name);
  EXECUTE format('CREATE POLICY system_access ON %s TO gearcall_system USING (true)', table_name);
  EXECUTE format('GRANT SELECT, INSERT, UPDATE, DELETE ON %s TO gearcall_system', table_name);
END $$;

-- Makes function_name run as gearcall_system, callable by gearcall_app only.
CREATE PROCEDURE register_system_function(function_name regproc) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('ALTER FUNCTION %s SECURITY DEFINER SET search_path = public, pg_temp', function_name);
  EXECUTE format('REVOKE ALL ON FUNCTION %s FROM PUBLIC', function_name);
  EXECUTE format('GRANT EXECUTE ON FUNCTION %s TO gearcall_app', function_name);
  EXECUTE format('ALTER FUNCTION %s OWNER TO gearcall_system', function_name);
END $$;
