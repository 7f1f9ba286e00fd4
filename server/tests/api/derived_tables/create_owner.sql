-- Gives the database to a role like the one in docs/deployment.md, to which the policies apply.
DO $$
DECLARE
  role_definition text;
BEGIN
  FOREACH role_definition IN ARRAY ARRAY[
    'gearcall_app', 'gearcall_system', 'gearcall_test_owner IN ROLE gearcall_app, gearcall_system'] LOOP
    BEGIN
      EXECUTE 'CREATE ROLE ' || role_definition;
    EXCEPTION WHEN duplicate_object OR unique_violation THEN
      NULL;
    END;
  END LOOP;
  EXECUTE format('ALTER DATABASE %I OWNER TO gearcall_test_owner', current_database());
END $$;
