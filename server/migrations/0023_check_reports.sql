-- The missing items of finished returns and inventories that nobody has seen since.
CREATE VIEW losable_check_items WITH (security_invoker) AS
SELECT check_id, asset_id, is_moved
FROM missing_check_items JOIN checks ON checks.id = check_id
WHERE checks.status = 'finished' AND checks.kind <> 'dispatch'
  AND (SELECT deleted_at IS NULL AND (status_observed_at > checks.finished_at) IS NOT TRUE
              AND CASE checks.kind WHEN 'return' THEN current_event_id = checks.event_id
                                   ELSE assets.status = 'warehouse' END
       FROM assets WHERE assets.id = asset_id)
  AND asset_id NOT IN (
    SELECT item_id FROM check_scans WHERE check_id = ANY ((SELECT list_open_check_ids())::uuid[]) AND is_counted);
GRANT SELECT ON losable_check_items TO gearcall_app;

-- The rows of a check's report. A counted item is under 'checked', and can be under others too.
CREATE VIEW check_report_entries WITH (security_invoker) AS
SELECT check_id, CASE WHEN is_moved THEN 'moved' ELSE 'missing' END AS section, asset_id AS item_id
FROM missing_check_items
UNION ALL
SELECT check_id, 'damaged', asset_id FROM check_damage_reports
UNION ALL
SELECT check_id, section, item_id
FROM check_scans, LATERAL (SELECT CASE
  WHEN is_superseded THEN 'superseded'
  WHEN outcome = 'late' THEN 'late'
  WHEN resolution = 'found' THEN 'found'
  WHEN resolution = 'return_from_event' THEN 'returned_from_event'
  WHEN outcome = 'unknown_tag' THEN 'unknown_tag'
  WHEN outcome NOT IN ('counted', 'undone', 'resolved') THEN 'uncounted' END AS section) AS exception
WHERE section IS NOT NULL
UNION ALL
SELECT check_id, 'checked', item_id FROM check_scans WHERE is_counted;
GRANT SELECT ON check_report_entries TO gearcall_app;
