-- The progress of a company's latest import. It is written outside the import's transaction, so
-- that every server instance can report it before the commit.
CREATE TABLE import_progress (
  company_id uuid PRIMARY KEY REFERENCES companies ON DELETE CASCADE,
  import_id uuid NOT NULL,
  saved_count integer NOT NULL,
  total_count integer NOT NULL
);
CALL protect_tenant_table('import_progress');

-- Only a table's owner may analyse it, so this function keeps the rights of the migration's role.
-- It cannot return or change a row.
CREATE FUNCTION refresh_planner_statistics(table_names text[]) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  table_name text;
BEGIN
  FOREACH table_name IN ARRAY table_names LOOP
    EXECUTE format('ANALYZE (SKIP_LOCKED) public.%I', table_name);
  END LOOP;
END $$;
REVOKE ALL ON FUNCTION refresh_planner_statistics FROM PUBLIC;
GRANT EXECUTE ON FUNCTION refresh_planner_statistics TO gearcall_app;
