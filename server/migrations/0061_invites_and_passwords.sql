ALTER TABLE memberships ADD revision bigint NOT NULL DEFAULT 0;

-- An invite is deleted when it is accepted or revoked.
CREATE TABLE invites (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL,
  email text NOT NULL,
  role text NOT NULL CHECK (role IN ('admin', 'commercial', 'warehouse', 'field', 'finance')),
  code_hash bytea NOT NULL UNIQUE,
  -- The admin who has seen the code. The invite expires when they stop being an admin.
  issued_by uuid NOT NULL DEFAULT get_request_user_id(),
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, email)
);
CALL protect_tenant_table('invites');
CALL grant_system_access('invites');

CREATE TABLE password_resets (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  code_hash bytea NOT NULL,
  expires_at timestamptz NOT NULL
);
CALL grant_system_access('password_resets');

CREATE FUNCTION find_invite(target_code_hash bytea)
RETURNS TABLE (company_name text, email text, role text, has_account boolean) LANGUAGE sql STABLE AS $$
  SELECT companies.name, invites.email, role,
    EXISTS (SELECT FROM users WHERE users.email = invites.email)
  FROM invites JOIN companies ON companies.id = invites.company_id
  WHERE code_hash = target_code_hash AND expires_at > now();
$$;

-- Returns no row unless the code is valid and was issued for the address of target_user_id.
CREATE FUNCTION accept_invite(target_code_hash bytea, target_user_id uuid)
RETURNS TABLE (company_id uuid, revision bigint) LANGUAGE sql AS $$
  UPDATE companies SET revision = revision + 1
  WHERE id = (SELECT company_id FROM invites WHERE code_hash = target_code_hash);
  WITH accepted AS (
    DELETE FROM invites
    WHERE code_hash = target_code_hash AND expires_at > clock_timestamp()
      AND email = (SELECT email FROM users WHERE id = target_user_id FOR KEY SHARE)
    RETURNING company_id, role)
  INSERT INTO memberships (company_id, user_id, role, revision)
  SELECT company_id, target_user_id, role, revision
  FROM accepted JOIN companies ON companies.id = accepted.company_id
  ON CONFLICT DO NOTHING
  RETURNING company_id, revision;
$$;

CREATE FUNCTION find_user_by_id(target_user_id uuid)
RETURNS TABLE (name text, email text, password_hash text) LANGUAGE sql STABLE AS $$
  SELECT name, email, password_hash FROM users WHERE id = target_user_id;
$$;

CREATE FUNCTION update_user_name(target_user_id uuid, new_name text) RETURNS void LANGUAGE sql AS $$
  UPDATE users SET name = new_name WHERE id = target_user_id;
$$;

-- Ends every login of the user except kept_login_id.
CREATE FUNCTION update_password(target_user_id uuid, new_password_hash text, kept_login_id uuid)
RETURNS void LANGUAGE sql AS $$
  DELETE FROM password_resets WHERE user_id = target_user_id;
  UPDATE users SET password_hash = new_password_hash WHERE id = target_user_id;
  DELETE FROM logins WHERE user_id = target_user_id AND id IS DISTINCT FROM kept_login_id;
$$;

-- Replaces the previous code. Does nothing for an unknown address.
CREATE FUNCTION create_password_reset(target_email text, new_code_hash bytea, lifetime_minutes integer)
RETURNS void LANGUAGE sql AS $$
  INSERT INTO password_resets (user_id, code_hash, expires_at)
  SELECT id, new_code_hash, now() + make_interval(mins => lifetime_minutes)
  FROM users WHERE email = target_email FOR KEY SHARE
  ON CONFLICT (user_id) DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at;
$$;

-- Returns the user, or no row when the code is not valid for target_email.
CREATE FUNCTION find_password_reset(target_email text, target_code_hash bytea)
RETURNS TABLE (id uuid, name text) LANGUAGE sql STABLE AS $$
  SELECT users.id, users.name FROM password_resets JOIN users ON users.id = user_id
  WHERE email = target_email AND code_hash = target_code_hash AND expires_at > now();
$$;

-- Returns false when a concurrent request has used the code.
CREATE FUNCTION reset_password(target_user_id uuid, target_code_hash bytea, new_password_hash text)
RETURNS boolean LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM password_resets WHERE user_id = target_user_id AND code_hash = target_code_hash;
  IF NOT FOUND THEN
    RETURN false;
  END IF;
  PERFORM update_password(target_user_id, new_password_hash, NULL);
  RETURN true;
END $$;

CREATE FUNCTION clear_sign_in_attempts(target_email text) RETURNS void LANGUAGE sql AS $$
  DELETE FROM sign_in_attempts WHERE email = target_email;
$$;

-- Takes the write lock and the next revision of every company of the user.
CREATE FUNCTION lock_user_companies(target_user_id uuid)
RETURNS TABLE (company_id uuid, revision bigint) LANGUAGE sql AS $$
  UPDATE companies SET revision = revision + 1
  WHERE id IN (
    SELECT id FROM companies
    WHERE id IN (SELECT company_id FROM memberships WHERE user_id = target_user_id)
    ORDER BY id FOR NO KEY UPDATE)
  RETURNING id, revision;
$$;

-- Returns the companies whose other active members would have no admin without the user.
CREATE FUNCTION list_companies_requiring_admin(target_user_id uuid)
RETURNS TABLE (name text) LANGUAGE sql STABLE AS $$
  SELECT companies.name
  FROM memberships own
  JOIN companies ON companies.id = own.company_id
  JOIN memberships other ON other.company_id = own.company_id AND other.user_id <> own.user_id AND other.active
  WHERE own.user_id = target_user_id AND own.role = 'admin' AND own.active
  GROUP BY companies.id HAVING NOT bool_or(other.role = 'admin')
  ORDER BY companies.name;
$$;

-- History refers to users without a foreign key, so its entries remain and lose only the name.
CREATE FUNCTION delete_user(target_user_id uuid) RETURNS void LANGUAGE sql AS $$
  UPDATE invites SET expires_at = least(expires_at, now()) WHERE issued_by = target_user_id;
  DELETE FROM sign_in_attempts WHERE email = (SELECT email FROM users WHERE id = target_user_id);
  DELETE FROM memberships WHERE user_id = target_user_id;
  DELETE FROM users WHERE id = target_user_id;
$$;

CALL register_system_function('find_invite');
CALL register_system_function('accept_invite');
CALL register_system_function('find_user_by_id');
CALL register_system_function('update_user_name');
CALL register_system_function('update_password');
CALL register_system_function('create_password_reset');
CALL register_system_function('find_password_reset');
CALL register_system_function('reset_password');
CALL register_system_function('clear_sign_in_attempts');
CALL register_system_function('lock_user_companies');
CALL register_system_function('list_companies_requiring_admin');
CALL register_system_function('delete_user');
