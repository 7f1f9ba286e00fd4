CREATE TABLE portals (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL,
  name text NOT NULL,
  -- NULL once the credential is revoked.
  password_hash bytea UNIQUE,
  last_seen_at timestamptz,
  -- The open check that receives the reads, in the name of attached_by.
  check_id uuid,
  attached_by uuid,
  attached_at timestamptz,
  -- Reads received since attached_at, but stamped before it.
  ignored_read_count bigint NOT NULL DEFAULT 0,
  revision bigint NOT NULL DEFAULT get_write_revision(),
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, check_id) REFERENCES checks ON DELETE SET NULL (check_id)
);
CALL protect_tenant_table('portals');
CALL grant_system_access('portals');

-- Returns no row for a wrong credential. operator_role is NULL unless the portal is attached by
-- an active member.
CREATE FUNCTION authenticate_portal(portal_id uuid, given_hash bytea)
RETURNS TABLE (company_id uuid, operator_id uuid, operator_role text) LANGUAGE sql AS $$
  UPDATE portals SET last_seen_at = now() WHERE password_hash = given_hash AND id = portal_id
  RETURNING company_id, attached_by, (
    SELECT role FROM memberships
    WHERE company_id = portals.company_id AND user_id = attached_by AND active AND check_id IS NOT NULL);
$$;
CALL register_system_function('authenticate_portal');

CREATE FUNCTION detach_portals_of_check() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE portals SET check_id = NULL WHERE check_id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER detach_portals_after_end AFTER UPDATE OF status ON checks
  FOR EACH ROW WHEN (NEW.status <> 'open') EXECUTE FUNCTION detach_portals_of_check();
