-- Returns one page of asset ids, ordered by sort_field ('code', 'name' or 'status') and then by code.
-- A NULL filter matches every asset. The query is planned for each call, because every combination
-- of order and filters has its own best index.
CREATE OR REPLACE FUNCTION list_asset_ids(
  sort_field text, is_descending boolean, after_value text, after_code_key text,
  root_folder_id uuid, target_status text, target_model_id uuid, search_term text, row_count bigint
) RETURNS uuid[] LANGUAGE plpgsql STABLE AS $$
DECLARE
  sort_column text := CASE sort_field WHEN 'name' THEN 'sort_name' WHEN 'status' THEN 'status' END;
  direction text := CASE WHEN is_descending THEN 'DESC' ELSE 'ASC' END;
  comparison text := CASE WHEN is_descending THEN '<' ELSE '>' END;
  sort_order text := concat_ws(', ', sort_column || ' ' || direction, 'code_key ' || direction);
  after_condition text := CASE WHEN sort_column IS NULL
    THEN format('code_key %s $2', comparison)
    ELSE format('(%I, code_key) %s ($1, $2)', sort_column, comparison) END;
  candidate_ids uuid[] := list_search_candidates(search_term);
  -- OFFSET 0 forces a lookup by id.
  source text := CASE WHEN candidate_ids IS NULL THEN 'assets'
    ELSE '(SELECT * FROM assets WHERE id = ANY ((SELECT $8)::uuid[]) OFFSET 0) AS candidates' END;
  asset_ids uuid[];
BEGIN
  -- Planning would take longer than reading the default list.
  IF sort_field = 'code' AND NOT is_descending
    AND num_nonnulls(root_folder_id, target_status, target_model_id, nullif(search_term, '')) = 0 THEN
    RETURN ARRAY(
      SELECT id FROM assets WHERE deleted_at IS NULL AND code_key > (SELECT coalesce(after_code_key, ''))
      ORDER BY code_key LIMIT (SELECT row_count));
  END IF;

  EXECUTE format(
    'SELECT ARRAY(
       SELECT id FROM %3$s
       WHERE deleted_at IS NULL
         AND ($2 IS NULL OR %1$s)
         AND ($3 IS NULL OR folder_id = ANY ($3))
         AND ($4 IS NULL OR status = $4)
         AND ($5 IS NULL OR model_id = $5)
         AND ($6 IS NULL OR search_text LIKE (SELECT $6))
       ORDER BY %2$s LIMIT $7)', after_condition, sort_order, source)
  INTO asset_ids
  USING normalize_text(after_value), after_code_key,
    CASE WHEN root_folder_id IS NOT NULL THEN list_folder_subtree(root_folder_id) END,
    target_status, target_model_id, build_search_pattern(nullif(search_term, '')), row_count, candidate_ids;
  RETURN asset_ids;
END $$;
