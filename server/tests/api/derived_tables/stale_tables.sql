-- Returns the name of a derived table for each row in which it differs from a recount.
WITH live_assets AS (SELECT * FROM assets WHERE deleted_at IS NULL),
expected AS (
  SELECT 'model_asset_counts' AS table_name, (model_id, count(*) FILTER (WHERE state = 'warehouse'),
    count(*) FILTER (WHERE state = 'event'), count(*) FILTER (WHERE state = 'maintenance'),
    count(*) FILTER (WHERE state = 'lost'), count(deleted_at))::text AS content
  FROM assets, LATERAL (SELECT CASE WHEN deleted_at IS NULL THEN status END) AS live (state) GROUP BY model_id
  UNION ALL
  SELECT 'event_asset_counts', (current_event_id, count(*))::text
  FROM assets WHERE current_event_id IS NOT NULL GROUP BY current_event_id
  UNION ALL
  SELECT 'folder_asset_counts', (folder_id, count(*))::text
  FROM live_assets WHERE folder_id IS NOT NULL GROUP BY folder_id
  UNION ALL
  SELECT 'asset_identifiers', (id, code_key, rfid_epc, rfid_tid, nfc_uid)::text FROM live_assets
  UNION ALL
  SELECT 'pick_counts', (event_id, model_id, released_at, is_unused, count(*))::text
  FROM pick_items JOIN assets ON id = asset_id GROUP BY event_id, model_id, released_at, is_unused),
stored AS (
  SELECT 'model_asset_counts', (model_id, warehouse_count, event_count, maintenance_count, lost_count, deleted_count)::text
  FROM model_asset_counts
  UNION ALL
  SELECT 'event_asset_counts', (event_id, asset_count)::text FROM event_asset_counts
  UNION ALL
  SELECT 'folder_asset_counts', (folder_id, asset_count)::text FROM folder_asset_counts
  UNION ALL
  SELECT 'asset_identifiers', (asset_id, code_key, rfid_epc, rfid_tid, nfc_uid)::text FROM asset_identifiers
  UNION ALL
  SELECT 'pick_counts', (event_id, model_id, released_at, is_unused, item_count)::text FROM pick_counts)
SELECT table_name FROM ((TABLE expected EXCEPT TABLE stored) UNION (TABLE stored EXCEPT TABLE expected)) AS differences
