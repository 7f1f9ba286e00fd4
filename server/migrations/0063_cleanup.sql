CALL grant_system_access('idempotency_keys');
CALL grant_system_access('media');

-- A column that refers to a photo is named photo_id.
CREATE FUNCTION list_photo_tables() RETURNS SETOF regclass LANGUAGE sql STABLE AS $$
  SELECT attrelid::regclass FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
  WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' AND attname = 'photo_id';
$$;

-- Lets the clean-up see which photos table_name uses. A later table with a photo_id must call this:
-- until it does, the clean-up fails and deletes nothing.
CREATE PROCEDURE register_photo_table(table_name regclass) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('CREATE POLICY photo_cleanup ON %s FOR SELECT TO gearcall_system USING (true)', table_name);
  EXECUTE format('GRANT SELECT (company_id, photo_id) ON %s TO gearcall_system', table_name);
  EXECUTE format('CREATE INDEX ON %s (company_id, photo_id) WHERE photo_id IS NOT NULL', table_name);
END $$;

DO $$
DECLARE
  table_name regclass;
BEGIN
  FOR table_name IN SELECT list_photo_tables() LOOP
    CALL register_photo_table(table_name);
  END LOOP;
END $$;

-- Does nothing while another instance is running it.
CREATE FUNCTION delete_expired_records() RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  photo_references text := (
    SELECT string_agg(format('SELECT company_id, photo_id FROM %s', table_name), ' UNION ALL ')
    FROM list_photo_tables() table_name);
BEGIN
  IF NOT pg_try_advisory_xact_lock(hashtext('delete_expired_records')) THEN
    RETURN;
  END IF;
  DELETE FROM access_tokens WHERE expires_at <= now();
  DELETE FROM sign_in_attempts WHERE expires_at <= now();
  DELETE FROM password_resets WHERE expires_at <= now();
  -- An expired invite stays listed for a while, so that an admin can resend it.
  DELETE FROM invites WHERE expires_at <= now() - interval '30 days';
  DELETE FROM idempotency_keys WHERE created_at <= now() - interval '7 days';
  -- The delay covers a device that uploads a photo and goes offline before it saves the record.
  EXECUTE format(
    'DELETE FROM media WHERE created_at <= now() - interval ''30 days'' AND NOT EXISTS (
       SELECT FROM (%s) reference WHERE (reference.company_id, photo_id) = (media.company_id, media.id))',
    photo_references);
END $$;
CALL register_system_function('delete_expired_records');
