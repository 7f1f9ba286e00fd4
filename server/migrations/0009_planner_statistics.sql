-- Analyses each table that has doubled in size since its last ANALYZE. Autovacuum can be a minute
-- late, and until then the planner may look one row up by reading all of a company's rows.
-- Only a table's owner may analyse it, so this function keeps the rights of the migration's role.
-- It cannot return or change a row.
CREATE FUNCTION refresh_planner_statistics() RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  -- Any plan is fast on a table of this size.
  small_page_count CONSTANT integer := 4;
  table_name regclass;
BEGIN
  FOR table_name IN
    SELECT oid FROM pg_class
    WHERE oid IN (SELECT polrelid FROM pg_policy WHERE polname = 'company_isolation')
      -- An ANALYZE that saw only uncommitted rows has set relpages but stored no statistics.
      AND pg_relation_size(oid) / current_setting('block_size')::integer
        > small_page_count + CASE WHEN reltuples > 0 THEN 2 * relpages ELSE 0 END
  LOOP
    EXECUTE format('ANALYZE (SKIP_LOCKED) %s', table_name);
  END LOOP;
END $$;
REVOKE ALL ON FUNCTION refresh_planner_statistics FROM PUBLIC;
GRANT EXECUTE ON FUNCTION refresh_planner_statistics TO gearcall_app;
