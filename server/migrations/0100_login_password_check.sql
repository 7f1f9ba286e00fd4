-- Returns false when the password changed, or the user was deleted, while the caller verified it.
-- The row lock makes a later change wait for this login, and then end it.
CREATE FUNCTION create_login_for_password(
  target_user_id uuid, verified_password_hash text, refresh_hash bytea, access_hash bytea
) RETURNS boolean LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM users WHERE id = target_user_id AND password_hash = verified_password_hash FOR SHARE;
  IF NOT FOUND THEN
    RETURN false;
  END IF;
  PERFORM create_login(target_user_id, refresh_hash, access_hash);
  RETURN true;
END $$;
CALL register_system_function('create_login_for_password');
