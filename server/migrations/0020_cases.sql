-- Returns the assets that are packed in case_ids, at every depth and in any status.
CREATE FUNCTION list_case_contents(case_ids uuid[]) RETURNS uuid[] LANGUAGE sql STABLE AS $$
  WITH RECURSIVE contents AS (
    SELECT id FROM assets WHERE parent_case_id = ANY (case_ids) AND deleted_at IS NULL
    UNION
    SELECT assets.id FROM contents JOIN assets ON assets.parent_case_id = contents.id
    WHERE assets.deleted_at IS NULL)
  SELECT ARRAY(SELECT id FROM contents);
$$;
