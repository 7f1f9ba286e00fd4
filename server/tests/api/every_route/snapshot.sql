-- Copies every table, and logs each committed write, so that a test can undo a request.
CREATE SCHEMA snapshot;
CREATE UNLOGGED TABLE snapshot.writes (table_name text, company_id uuid);

CREATE FUNCTION snapshot.log_write() RETURNS trigger LANGUAGE plpgsql SECURITY DEFINER AS $$
DECLARE
  written_row jsonb := coalesce(to_jsonb(NEW), to_jsonb(OLD));
BEGIN
  INSERT INTO snapshot.writes
  VALUES (TG_TABLE_NAME, (written_row ->> CASE TG_TABLE_NAME WHEN 'companies' THEN 'id' ELSE 'company_id' END)::uuid);
  RETURN NULL;
END $$;

DO $$
DECLARE
  table_name text;
BEGIN
  -- Background tasks write to the excluded tables at any time.
  FOR table_name IN
    SELECT tablename FROM pg_tables WHERE schemaname = 'public'
      AND tablename NOT IN ('outgoing_mail', 'asset_search_entries', 'asset_search_cursors')
  LOOP
    EXECUTE format('CREATE UNLOGGED TABLE snapshot.%1$I AS TABLE public.%1$I', table_name);
    EXECUTE format(
      'CREATE TRIGGER log_write AFTER INSERT OR UPDATE OR DELETE ON public.%I
       FOR EACH ROW EXECUTE FUNCTION snapshot.log_write()', table_name);
  END LOOP;
END $$;

-- Restores the tables that were written since the last call, and returns those writes.
CREATE FUNCTION snapshot.restore() RETURNS SETOF snapshot.writes LANGUAGE plpgsql
-- Disables triggers, those of foreign keys included.
SET session_replication_role = replica AS $$
DECLARE
  written_table text;
BEGIN
  FOR written_table IN SELECT DISTINCT table_name FROM snapshot.writes LOOP
    EXECUTE format(
      'DELETE FROM public.%1$I;
       INSERT INTO public.%1$I (%2$s) OVERRIDING SYSTEM VALUE SELECT %2$s FROM snapshot.%1$I',
      written_table,
      (SELECT string_agg(quote_ident(attname), ', ') FROM pg_attribute
       WHERE attrelid = written_table::regclass AND attnum > 0 AND NOT attisdropped AND attgenerated = ''));
  END LOOP;
  RETURN QUERY WITH deleted AS (DELETE FROM snapshot.writes RETURNING *) SELECT DISTINCT * FROM deleted;
END $$;
