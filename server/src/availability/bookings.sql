-- $1: one model, or NULL for all. $2, $3: the half-open window. $4: the event to exclude, or NULL.
-- Each OFFSET 0 forces index lookups, where the planner would read the whole table.
WITH open_events AS MATERIALIZED (
  SELECT id, quote_id, name, status, start_at, end_at FROM events
  WHERE status NOT IN ('closed', 'cancelled') AND start_at < $3 AND end_at > $2
    AND id IS DISTINCT FROM $4
),
tagged_units AS (
  SELECT event_id, model_id, item_count FROM pick_counts
  WHERE event_id = ANY (ARRAY(SELECT id FROM open_events)) AND released_at IS NULL
  UNION ALL
  -- A picked unit that is in maintenance or lost has already left the usable stock.
  SELECT event_id, model_id, -1 FROM pick_items JOIN assets ON assets.id = asset_id
  WHERE event_id = ANY (ARRAY(SELECT id FROM open_events)) AND released_at IS NULL
    AND status IN ('maintenance', 'lost')
  UNION ALL
  SELECT event_id, model_id, 1
  FROM open_events,
    LATERAL (SELECT * FROM unreserved_event_assets WHERE event_id = open_events.id OFFSET 0) AS unreserved
),
demands AS (
  SELECT event_id, model_id, sum(item_count) AS quantity FROM tagged_units GROUP BY event_id, model_id
  UNION ALL
  SELECT event_id, model_id, greatest(picked_quantity - returned_quantity - lost_quantity, out_quantity)
  FROM pick_quantities JOIN open_events ON open_events.id = event_id
  UNION ALL
  SELECT open_events.id, quoted.model_id, quoted.quantity
  FROM open_events,
    LATERAL (SELECT * FROM quote_demand WHERE quote_id = open_events.quote_id OFFSET 0) AS quoted
  -- Once the gear is back, only what is picked to go out again stays booked.
  WHERE status <> 'returned'
),
ended_events AS MATERIALIZED (
  SELECT id, name, end_at FROM events
  WHERE status NOT IN ('closed', 'cancelled') AND end_at <= now() AND end_at < $3
    AND id IS DISTINCT FROM $4
),
overdue_units AS (
  SELECT current_event_id AS event_id, model_id, count(*) AS quantity FROM assets
  WHERE current_event_id = ANY (ARRAY(SELECT id FROM ended_events))
  GROUP BY current_event_id, model_id
  UNION ALL
  SELECT event_id, model_id, out_quantity
  FROM pick_quantities JOIN ended_events ON ended_events.id = event_id
),
bookings AS (
  SELECT model_id, event_id, name, max(quantity) AS quantity, start_at, end_at
  FROM demands JOIN open_events ON open_events.id = event_id
  GROUP BY model_id, event_id, name, start_at, end_at
  UNION ALL
  SELECT model_id, event_id, name, quantity, end_at, NULL
  FROM overdue_units JOIN ended_events ON ended_events.id = event_id
)
SELECT model_id AS "model_id!", event_id AS "event_id!", name AS "event_name!",
  quantity AS "quantity!", start_at AS "start_at!", end_at
FROM bookings
WHERE quantity > 0 AND ($1::uuid IS NULL OR model_id = $1)
ORDER BY start_at, event_id
