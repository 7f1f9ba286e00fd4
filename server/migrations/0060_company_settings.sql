ALTER TABLE companies
  ADD legal_name text NOT NULL DEFAULT '',
  ADD tax_id text NOT NULL DEFAULT '',
  ADD address text NOT NULL DEFAULT '',
  ADD phone text NOT NULL DEFAULT '',
  ADD email text,
  ADD default_tax_percent numeric(7, 4) NOT NULL DEFAULT 0,
  ADD quote_terms text NOT NULL DEFAULT '',
  -- The revision of the last change to the settings. `revision` changes with every write.
  ADD settings_revision bigint NOT NULL DEFAULT 0;

-- Returns whether the caller's company has stored an amount other than zero. It finds the amount
-- columns by their type, so that it also covers tables that later migrations add.
CREATE FUNCTION has_stored_amounts() RETURNS boolean LANGUAGE plpgsql STABLE AS $$
DECLARE
  amount_column record;
  has_amount boolean;
BEGIN
  FOR amount_column IN
    SELECT relname AS table_name, attname AS column_name
    FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
    WHERE relnamespace = 'public'::regnamespace AND relkind = 'r'
      AND format_type(atttypid, atttypmod) = 'numeric(14,4)'
  LOOP
    EXECUTE format(
      'SELECT EXISTS (SELECT FROM %I WHERE %I <> 0)', amount_column.table_name, amount_column.column_name)
    INTO has_amount;
    IF has_amount THEN
      RETURN true;
    END IF;
  END LOOP;
  RETURN false;
END $$;
