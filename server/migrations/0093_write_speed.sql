-- Asset rows are never deleted, and checking this key doubles the cost of a history entry.
ALTER TABLE asset_history DROP CONSTRAINT asset_history_company_id_asset_id_fkey;

-- The trigger that fills pick_counts looks each asset up too, and fails for an unknown one.
ALTER TABLE pick_items DROP CONSTRAINT pick_items_company_id_asset_id_fkey;

-- Lists a model's units in the order in which a pick list takes them: those in the warehouse first.
DROP INDEX assets_company_id_model_id_deleted_at_status_idx;
CREATE INDEX ON assets (company_id, model_id, deleted_at, status DESC, code_key);

-- Reads the size of the protected tables only, instead of every relation's.
CREATE OR REPLACE FUNCTION refresh_planner_statistics() RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  -- Any plan is fast on a table of this size.
  small_page_count CONSTANT integer := 4;
  table_name regclass;
BEGIN
  FOR table_name IN
    SELECT oid FROM pg_class
    WHERE oid = ANY (ARRAY(SELECT polrelid FROM pg_policy WHERE polname = 'company_isolation'))
      -- An ANALYZE that saw only uncommitted rows has set relpages but stored no statistics.
      AND pg_relation_size(oid) / current_setting('block_size')::integer
        > small_page_count + CASE WHEN reltuples > 0 THEN 2 * relpages ELSE 0 END
  LOOP
    EXECUTE format('ANALYZE (SKIP_LOCKED) %s', table_name);
  END LOOP;
END $$;
