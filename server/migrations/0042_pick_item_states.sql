-- Returns the assets on an event's pick list, and those that were moved to the event without it.
CREATE FUNCTION list_pick_item_states(target_event_id uuid)
RETURNS TABLE (asset_id uuid, model_id uuid, is_case boolean, is_listed boolean, state text)
LANGUAGE sql STABLE AS $$
  SELECT assets.id, model_id, is_case, true,
         CASE WHEN is_unused AND status <> 'lost' THEN 'unused'
              WHEN current_event_id = target_event_id THEN 'out'
              WHEN status = 'lost' THEN 'lost'
              WHEN released_at IS NOT NULL THEN 'returned'
              WHEN status = 'maintenance' THEN 'maintenance'
              WHEN status = 'event' THEN 'at_other_event'
              ELSE 'to_dispatch' END
  -- OFFSET 0 forces a lookup by id. Without statistics, a join compares every pair of rows.
  FROM pick_items, LATERAL (SELECT * FROM assets WHERE id = pick_items.asset_id OFFSET 0) AS assets
  WHERE event_id = target_event_id
  UNION ALL
  SELECT id, model_id, is_case, false, 'out'
  FROM assets
  WHERE current_event_id = target_event_id
    AND (SELECT true FROM pick_items WHERE event_id = target_event_id AND asset_id = assets.id) IS NULL;
$$;
