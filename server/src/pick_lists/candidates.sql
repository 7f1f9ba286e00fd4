-- $1: the event. $2, $5: the model ids and their quantities. $3, $4: the event's window.
WITH RECURSIVE reserved AS MATERIALIZED (
  SELECT asset_id FROM pick_items
  WHERE released_at IS NULL AND event_id = ANY (ARRAY(
    SELECT id FROM events WHERE start_at < $4 AND end_at > $3 UNION SELECT $1::uuid))
),
usable AS NOT MATERIALIZED (
  SELECT id, model_id, parent_case_id, is_case, status, code_key,
    -- An asset that is out must be due back before the start, and not be overdue.
    (status = 'warehouse' OR (SELECT end_at > now() AND end_at <= $3 FROM events WHERE id = current_event_id))
    AND id NOT IN (TABLE reserved) AS is_free
  FROM assets WHERE status IN ('warehouse', 'event') AND deleted_at IS NULL
),
-- The order is that of the model's index, so units are read only until the quantity is met.
loose_units AS (
  SELECT unit.* FROM unnest($2::uuid[], $5::integer[]) AS demand (model_id, quantity), LATERAL (
    SELECT * FROM (
      SELECT * FROM usable WHERE model_id = demand.model_id AND parent_case_id IS NULL AND NOT is_case
      ORDER BY status DESC, code_key OFFSET 0) AS sorted
    WHERE is_free LIMIT quantity) AS unit
),
units_and_cases AS (
  SELECT id, parent_case_id, is_case FROM assets
  WHERE model_id = ANY ($2) AND deleted_at IS NULL AND (parent_case_id IS NOT NULL OR is_case)
  UNION
  -- The planner overestimates a recursive query. OFFSET 0 keeps it from scanning all assets.
  SELECT parent.* FROM units_and_cases AS child, LATERAL (
    SELECT id, parent_case_id, is_case FROM assets WHERE id = child.parent_case_id OFFSET 0) AS parent
),
case_members AS (
  SELECT id FROM units_and_cases
  UNION
  SELECT unnest(list_case_contents(ARRAY(SELECT id FROM units_and_cases WHERE is_case)))
),
candidates AS (
  TABLE loose_units
  UNION ALL
  SELECT member.* FROM case_members, LATERAL (SELECT * FROM usable WHERE id = case_members.id OFFSET 0) AS member
)
SELECT id AS "id!", model_id AS "model_id!", parent_case_id, is_case AS "is_case!", is_free AS "is_free!"
FROM candidates
ORDER BY status = 'event', parent_case_id NULLS FIRST, code_key
