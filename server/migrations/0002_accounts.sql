CREATE TABLE users (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  -- Stored in lower case.
  email text NOT NULL CONSTRAINT users_email_key UNIQUE,
  password_hash text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- One row for each signed-in device. The refresh token is not rotated, so a lost response to a
-- refresh cannot sign the device out.
CREATE TABLE logins (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  refresh_token_hash bytea NOT NULL UNIQUE,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON logins (user_id);

CREATE TABLE access_tokens (
  token_hash bytea PRIMARY KEY,
  login_id uuid NOT NULL REFERENCES logins ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON access_tokens (login_id);

CREATE TABLE sign_in_attempts (
  email text PRIMARY KEY,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CALL grant_system_access('users');
CALL grant_system_access('logins');
CALL grant_system_access('access_tokens');
CALL grant_system_access('sign_in_attempts');

CREATE FUNCTION create_user(new_id uuid, new_name text, new_email text, new_password_hash text)
RETURNS void LANGUAGE sql AS $$
  INSERT INTO users (id, name, email, password_hash)
  VALUES (new_id, new_name, new_email, new_password_hash);
$$;

CREATE FUNCTION find_user_by_email(target_email text)
RETURNS TABLE (id uuid, name text, password_hash text) LANGUAGE sql STABLE AS $$
  SELECT id, name, password_hash FROM users WHERE email = target_email;
$$;

-- Returns the number of attempts for target_email in the current window, this one included.
CREATE FUNCTION record_sign_in_attempt(target_email text, window_minutes integer)
RETURNS integer LANGUAGE sql AS $$
  DELETE FROM sign_in_attempts WHERE email = target_email AND expires_at <= now();
  INSERT INTO sign_in_attempts (email, attempt_count, expires_at)
  VALUES (target_email, 1, now() + make_interval(mins => window_minutes))
  ON CONFLICT (email) DO UPDATE SET attempt_count = sign_in_attempts.attempt_count + 1
  RETURNING attempt_count;
$$;

-- Returns the login's user, or NULL when no login has the refresh token refresh_hash.
CREATE FUNCTION create_access_token(refresh_hash bytea, access_hash bytea)
RETURNS uuid LANGUAGE sql AS $$
  WITH login AS (
    SELECT id, user_id FROM logins WHERE refresh_token_hash = refresh_hash FOR KEY SHARE
  ), created AS (
    INSERT INTO access_tokens (token_hash, login_id, expires_at)
    SELECT access_hash, id, now() + interval '1 hour' FROM login)
  SELECT user_id FROM login;
$$;

CREATE FUNCTION create_login(target_user_id uuid, refresh_hash bytea, access_hash bytea)
RETURNS void LANGUAGE sql AS $$
  DELETE FROM sign_in_attempts WHERE email = (SELECT email FROM users WHERE id = target_user_id);
  INSERT INTO logins (user_id, refresh_token_hash) VALUES (target_user_id, refresh_hash);
  SELECT create_access_token(refresh_hash, access_hash);
$$;

CREATE FUNCTION delete_login(refresh_hash bytea) RETURNS void LANGUAGE sql AS $$
  DELETE FROM logins WHERE refresh_token_hash = refresh_hash;
$$;

CALL register_system_function('create_user');
CALL register_system_function('find_user_by_email');
CALL register_system_function('record_sign_in_attempt');
CALL register_system_function('create_access_token');
CALL register_system_function('create_login');
CALL register_system_function('delete_login');
