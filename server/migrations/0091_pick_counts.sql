-- The size of each pick list, by model and by the time at which its items were released.
-- Triggers keep it current, so that availability and reports do not read every item.
CREATE TABLE pick_counts (
  company_id uuid NOT NULL,
  event_id uuid NOT NULL,
  model_id uuid NOT NULL,
  released_at timestamptz,
  is_unused boolean NOT NULL,
  item_count integer NOT NULL,
  CONSTRAINT pick_counts_key UNIQUE NULLS NOT DISTINCT (company_id, event_id, model_id, released_at, is_unused)
);

-- Adds each item_count of changes, and deletes the rows that reach zero.
CREATE FUNCTION add_pick_counts(changes pick_counts[]) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  changed record;
BEGIN
  INSERT INTO pick_counts AS stored
  SELECT company_id, event_id, model_id, released_at, is_unused, sum(item_count) FROM unnest(changes)
  GROUP BY company_id, event_id, model_id, released_at, is_unused
  ON CONFLICT ON CONSTRAINT pick_counts_key DO UPDATE SET item_count = stored.item_count + excluded.item_count;

  FOR changed IN SELECT DISTINCT company_id, event_id FROM unnest(changes) WHERE item_count < 0 LOOP
    DELETE FROM pick_counts WHERE company_id = changed.company_id AND event_id = changed.event_id AND item_count = 0;
  END LOOP;
END $$;

-- Adds the trigger's argument, 1 or -1, for each of changed_rows.
CREATE FUNCTION count_changed_pick_items() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM add_pick_counts(ARRAY(
    SELECT (company_id, event_id,
            (SELECT model_id FROM assets WHERE company_id = item.company_id AND id = item.asset_id),
            released_at, is_unused, TG_ARGV[0])::pick_counts
    FROM changed_rows AS item));
  RETURN NULL;
END $$;
CREATE TRIGGER count_inserted AFTER INSERT ON pick_items
  REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION count_changed_pick_items('1');
CREATE TRIGGER count_updated_new AFTER UPDATE ON pick_items
  REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION count_changed_pick_items('1');
CREATE TRIGGER count_updated_old AFTER UPDATE ON pick_items
  REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION count_changed_pick_items('-1');
CREATE TRIGGER count_deleted AFTER DELETE ON pick_items
  REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION count_changed_pick_items('-1');

-- A statement that changes an asset's model must not also change its pick items.
CREATE FUNCTION move_pick_counts_to_model() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM add_pick_counts(ARRAY(
    SELECT (company_id, event_id, model_id, released_at, is_unused, delta)::pick_counts
    FROM pick_items, (VALUES (OLD.model_id, -1), (NEW.model_id, 1)) AS change (model_id, delta)
    WHERE company_id = NEW.company_id AND asset_id = NEW.id));
  RETURN NULL;
END $$;
CREATE TRIGGER move_pick_counts AFTER UPDATE OF model_id ON assets
  FOR EACH ROW WHEN (OLD.model_id <> NEW.model_id) EXECUTE FUNCTION move_pick_counts_to_model();

ALTER TABLE assets NO FORCE ROW LEVEL SECURITY;
ALTER TABLE pick_items NO FORCE ROW LEVEL SECURITY;
INSERT INTO pick_counts
SELECT assets.company_id, event_id, model_id, released_at, is_unused, count(*)
FROM pick_items JOIN assets ON assets.company_id = pick_items.company_id AND assets.id = asset_id
GROUP BY assets.company_id, event_id, model_id, released_at, is_unused;
ALTER TABLE assets FORCE ROW LEVEL SECURITY;
ALTER TABLE pick_items FORCE ROW LEVEL SECURITY;

CALL protect_tenant_table('pick_counts');

DROP INDEX pick_items_company_id_asset_id_idx;
CREATE INDEX ON pick_items (company_id, asset_id, released_at);
-- The few assets whose picks availability and utilisation subtract from these counts.
CREATE INDEX ON assets (company_id, id) INCLUDE (model_id, status, deleted_at)
  WHERE status IN ('maintenance', 'lost') OR deleted_at IS NOT NULL;

-- These two compare what is at an event with what it has reserved, without reading either table.
DROP INDEX assets_company_id_current_event_id_idx;
CREATE INDEX ON assets (company_id, current_event_id, id) INCLUDE (model_id) WHERE current_event_id IS NOT NULL;
CREATE INDEX ON pick_items (company_id, event_id, asset_id) WHERE released_at IS NULL;

-- The assets that were moved to an event that has not reserved them.
CREATE VIEW unreserved_event_assets WITH (security_invoker) AS
SELECT current_event_id AS event_id, id AS asset_id, model_id FROM assets
WHERE current_event_id IS NOT NULL AND NOT EXISTS (
  SELECT FROM pick_items WHERE event_id = current_event_id AND asset_id = assets.id AND released_at IS NULL);
GRANT SELECT ON unreserved_event_assets TO gearcall_app;
