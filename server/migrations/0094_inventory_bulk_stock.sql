-- The quantity owned of a bulk model plus what events have lost. Only an inventory's loss or an
-- edit of the model changes it.
CREATE FUNCTION get_bulk_stock_level(target_model_id uuid) RETURNS integer LANGUAGE sql STABLE
  RETURN (SELECT bulk_quantity FROM models WHERE id = target_model_id)
    + (SELECT coalesce(sum(lost_quantity), 0)::integer FROM pick_quantities WHERE model_id = target_model_id);

-- get_bulk_stock_level() when an inventory finished. A later fall has already accounted for that
-- much of its shortfall. NULL for other checks, and for inventories of release 0.1.0.
ALTER TABLE check_bulk_counts ADD final_stock_level integer;

-- The expected and counted quantity of each bulk model in a check. An inventory does not expect
-- what an open dispatch has counted, because that is on the dock.
CREATE OR REPLACE FUNCTION list_check_bulk_lines(target_check_id uuid)
RETURNS TABLE (model_id uuid, expected_quantity integer, counted_quantity integer, lost_quantity integer)
LANGUAGE plpgsql STABLE AS $$
#variable_conflict use_column
BEGIN
  RETURN QUERY
  WITH open_check AS (SELECT * FROM checks WHERE id = target_check_id AND status = 'open'),
  live AS (
    SELECT model_id, CASE kind WHEN 'dispatch' THEN picked_quantity - dispatched_quantity
                               ELSE out_quantity END AS quantity
    FROM open_check JOIN pick_quantities USING (event_id)
    UNION ALL
    SELECT models.id, bulk_quantity - (
      SELECT coalesce(sum(out_quantity + least(greatest(picked_quantity - dispatched_quantity, 0), coalesce((
               SELECT counted_quantity FROM checks JOIN check_bulk_counts ON check_id = checks.id
               WHERE status = 'open' AND kind = 'dispatch' AND event_id = picked.event_id
                 AND model_id = models.id), 0))), 0)::integer
      FROM pick_quantities AS picked WHERE model_id = models.id)
    FROM open_check, models
    WHERE kind = 'inventory' AND folder_id IS NULL AND bulk_quantity IS NOT NULL)
  SELECT model_id, coalesce(quantity, final_expected_quantity), coalesce(counted_quantity, 0),
         coalesce(lost_quantity, 0)
  FROM (SELECT * FROM live WHERE quantity > 0) AS live
  FULL JOIN (SELECT * FROM check_bulk_counts WHERE check_id = target_check_id) AS stored USING (model_id);
END $$;
