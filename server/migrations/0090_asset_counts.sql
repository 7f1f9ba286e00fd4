-- The numbers of assets that are not deleted. Triggers keep them current, so that no list or
-- summary has to count a company's assets.
CREATE TABLE model_asset_counts (
  company_id uuid NOT NULL,
  model_id uuid NOT NULL,
  warehouse_count integer NOT NULL,
  event_count integer NOT NULL,
  maintenance_count integer NOT NULL,
  lost_count integer NOT NULL,
  PRIMARY KEY (company_id, model_id),
  FOREIGN KEY (company_id, model_id) REFERENCES models ON DELETE CASCADE
) WITH (fillfactor = 50);

-- The count excludes subfolders.
CREATE TABLE folder_asset_counts (
  company_id uuid NOT NULL,
  folder_id uuid NOT NULL,
  asset_count integer NOT NULL,
  PRIMARY KEY (company_id, folder_id),
  FOREIGN KEY (company_id, folder_id) REFERENCES folders ON DELETE CASCADE
) WITH (fillfactor = 50);

CREATE TYPE asset_count_change AS (company_id uuid, model_id uuid, folder_id uuid, status text, delta integer);

CREATE FUNCTION add_asset_counts(changes asset_count_change[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO model_asset_counts AS stored
  SELECT * FROM (
    SELECT company_id, model_id,
           coalesce(sum(delta) FILTER (WHERE status = 'warehouse'), 0) AS warehouse_delta,
           coalesce(sum(delta) FILTER (WHERE status = 'event'), 0) AS event_delta,
           coalesce(sum(delta) FILTER (WHERE status = 'maintenance'), 0) AS maintenance_delta,
           coalesce(sum(delta) FILTER (WHERE status = 'lost'), 0) AS lost_delta
    FROM unnest(changes) GROUP BY company_id, model_id) AS model_changes
  WHERE (warehouse_delta, event_delta, maintenance_delta, lost_delta) <> (0, 0, 0, 0)
  ON CONFLICT (company_id, model_id) DO UPDATE
  SET warehouse_count = stored.warehouse_count + excluded.warehouse_count,
      event_count = stored.event_count + excluded.event_count,
      maintenance_count = stored.maintenance_count + excluded.maintenance_count,
      lost_count = stored.lost_count + excluded.lost_count;

  INSERT INTO folder_asset_counts AS stored
  SELECT company_id, folder_id, sum(delta) FROM unnest(changes) WHERE folder_id IS NOT NULL
  GROUP BY company_id, folder_id HAVING sum(delta) <> 0
  ON CONFLICT (company_id, folder_id) DO UPDATE SET asset_count = stored.asset_count + excluded.asset_count;
END $$;

-- Asset rows are never deleted, so there is no trigger for DELETE.
CREATE FUNCTION count_changed_assets() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  changes asset_count_change[] := ARRAY(
    SELECT (company_id, model_id, folder_id, status, count(*))::asset_count_change FROM new_rows
    WHERE deleted_at IS NULL GROUP BY company_id, model_id, folder_id, status);
BEGIN
  IF TG_OP = 'UPDATE' THEN
    changes := changes || ARRAY(
      SELECT (company_id, model_id, folder_id, status, -count(*))::asset_count_change FROM old_rows
      WHERE deleted_at IS NULL GROUP BY company_id, model_id, folder_id, status);
  END IF;
  PERFORM add_asset_counts(changes);
  RETURN NULL;
END $$;
CREATE TRIGGER count_after_insert AFTER INSERT ON assets
  REFERENCING NEW TABLE AS new_rows EXECUTE FUNCTION count_changed_assets();
CREATE TRIGGER count_after_update AFTER UPDATE ON assets
  REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows EXECUTE FUNCTION count_changed_assets();

ALTER TABLE assets NO FORCE ROW LEVEL SECURITY;
SELECT add_asset_counts(ARRAY(
  SELECT (company_id, model_id, folder_id, status, count(*))::asset_count_change FROM assets
  WHERE deleted_at IS NULL GROUP BY company_id, model_id, folder_id, status));
ALTER TABLE assets FORCE ROW LEVEL SECURITY;

CALL protect_tenant_table('model_asset_counts');
CALL protect_tenant_table('folder_asset_counts');
