-- An asset refers to its model, folder and event through their counts. A count exists exactly while
-- an asset has that value, and carries the foreign key. A statement then checks each key once for
-- each distinct value, instead of once for each asset.
ALTER TABLE assets
  DROP CONSTRAINT assets_model_fkey,
  DROP CONSTRAINT assets_folder_fkey,
  DROP CONSTRAINT assets_company_id_current_event_id_fkey;

CREATE TABLE event_asset_counts (
  company_id uuid NOT NULL,
  event_id uuid NOT NULL,
  asset_count integer NOT NULL,
  PRIMARY KEY (company_id, event_id),
  CONSTRAINT event_asset_counts_event_fkey FOREIGN KEY (company_id, event_id) REFERENCES events
) WITH (fillfactor = 50);

TRUNCATE model_asset_counts, folder_asset_counts;
ALTER TABLE model_asset_counts
  ADD deleted_count integer NOT NULL,
  DROP CONSTRAINT model_asset_counts_company_id_model_id_fkey,
  ADD CONSTRAINT model_asset_counts_model_fkey FOREIGN KEY (company_id, model_id) REFERENCES models;
ALTER TABLE folder_asset_counts
  DROP CONSTRAINT folder_asset_counts_company_id_folder_id_fkey,
  ADD CONSTRAINT folder_asset_counts_folder_fkey FOREIGN KEY (company_id, folder_id) REFERENCES folders;

DROP FUNCTION add_asset_counts;
DROP TYPE asset_count_change;
CREATE TYPE asset_count_change AS (
  company_id uuid, model_id uuid, folder_id uuid, event_id uuid, status text, is_deleted boolean, delta integer);

-- Adds each delta of changes, and deletes the rows that reach zero.
-- A deleted asset has no folder and no event.
CREATE FUNCTION add_asset_counts(changes asset_count_change[]) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  emptied record;
BEGIN
  FOR emptied IN
    WITH saved AS (
      INSERT INTO model_asset_counts AS stored
      SELECT * FROM (
        SELECT company_id, model_id,
               coalesce(sum(delta) FILTER (WHERE status = 'warehouse' AND NOT is_deleted), 0) AS warehouse_delta,
               coalesce(sum(delta) FILTER (WHERE status = 'event' AND NOT is_deleted), 0) AS event_delta,
               coalesce(sum(delta) FILTER (WHERE status = 'maintenance' AND NOT is_deleted), 0) AS maintenance_delta,
               coalesce(sum(delta) FILTER (WHERE status = 'lost' AND NOT is_deleted), 0) AS lost_delta,
               coalesce(sum(delta) FILTER (WHERE is_deleted), 0) AS deleted_delta
        FROM unnest(changes) GROUP BY company_id, model_id) AS model_changes
      WHERE (warehouse_delta, event_delta, maintenance_delta, lost_delta, deleted_delta) <> (0, 0, 0, 0, 0)
      ON CONFLICT (company_id, model_id) DO UPDATE
      SET warehouse_count = stored.warehouse_count + excluded.warehouse_count,
          event_count = stored.event_count + excluded.event_count,
          maintenance_count = stored.maintenance_count + excluded.maintenance_count,
          lost_count = stored.lost_count + excluded.lost_count,
          deleted_count = stored.deleted_count + excluded.deleted_count
      RETURNING *)
    SELECT * FROM saved WHERE warehouse_count + event_count + maintenance_count + lost_count + deleted_count = 0
  LOOP
    DELETE FROM model_asset_counts WHERE company_id = emptied.company_id AND model_id = emptied.model_id;
  END LOOP;

  FOR emptied IN
    WITH saved AS (
      INSERT INTO folder_asset_counts AS stored
      SELECT company_id, folder_id, sum(delta) FROM unnest(changes) WHERE folder_id IS NOT NULL
      GROUP BY company_id, folder_id HAVING sum(delta) <> 0
      ON CONFLICT (company_id, folder_id) DO UPDATE SET asset_count = stored.asset_count + excluded.asset_count
      RETURNING *)
    SELECT * FROM saved WHERE asset_count = 0
  LOOP
    DELETE FROM folder_asset_counts WHERE company_id = emptied.company_id AND folder_id = emptied.folder_id;
  END LOOP;

  FOR emptied IN
    WITH saved AS (
      INSERT INTO event_asset_counts AS stored
      SELECT company_id, event_id, sum(delta) FROM unnest(changes) WHERE event_id IS NOT NULL
      GROUP BY company_id, event_id HAVING sum(delta) <> 0
      ON CONFLICT (company_id, event_id) DO UPDATE SET asset_count = stored.asset_count + excluded.asset_count
      RETURNING *)
    SELECT * FROM saved WHERE asset_count = 0
  LOOP
    DELETE FROM event_asset_counts WHERE company_id = emptied.company_id AND event_id = emptied.event_id;
  END LOOP;
END $$;

-- Asset rows are never deleted, so there is no trigger for DELETE.
CREATE OR REPLACE FUNCTION count_changed_assets() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  changes asset_count_change[] := ARRAY(
    SELECT (company_id, model_id, folder_id, current_event_id, status, deleted_at IS NOT NULL,
            count(*))::asset_count_change
    FROM new_rows GROUP BY company_id, model_id, folder_id, current_event_id, status, deleted_at);
BEGIN
  IF TG_OP = 'UPDATE' THEN
    changes := changes || ARRAY(
      SELECT (company_id, model_id, folder_id, current_event_id, status, deleted_at IS NOT NULL,
              -count(*))::asset_count_change
      FROM old_rows GROUP BY company_id, model_id, folder_id, current_event_id, status, deleted_at);
  END IF;
  PERFORM add_asset_counts(changes);
  RETURN NULL;
END $$;

ALTER TABLE assets NO FORCE ROW LEVEL SECURITY;
ALTER TABLE model_asset_counts NO FORCE ROW LEVEL SECURITY;
ALTER TABLE folder_asset_counts NO FORCE ROW LEVEL SECURITY;
SELECT add_asset_counts(ARRAY(
  SELECT (company_id, model_id, folder_id, current_event_id, status, deleted_at IS NOT NULL,
          count(*))::asset_count_change
  FROM assets GROUP BY company_id, model_id, folder_id, current_event_id, status, deleted_at));
ALTER TABLE assets FORCE ROW LEVEL SECURITY;
ALTER TABLE model_asset_counts FORCE ROW LEVEL SECURITY;
ALTER TABLE folder_asset_counts FORCE ROW LEVEL SECURITY;

CALL protect_tenant_table('event_asset_counts');
