-- Returns the tables on the path of a scan that have doubled since they were last analysed.
-- Tables under 32 pages are left out, because any plan is fast on them.
CREATE FUNCTION list_outgrown_scan_tables() RETURNS text[] LANGUAGE sql STABLE AS $$
  SELECT ARRAY(
    SELECT relname::text FROM pg_class
    WHERE oid = ANY (ARRAY['assets', 'pick_items', 'check_items', 'check_scans']::regclass[])
      AND pg_relation_size(oid) / current_setting('block_size')::integer > 2 * relpages + 32);
$$;
