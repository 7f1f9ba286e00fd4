-- A change of status adds an entry to each of these indexes. Free space in their pages spares a
-- dispatch from splitting every page that it touches.
DROP INDEX assets_code_key, assets_company_id_folder_id_deleted_at_code_key_idx,
  assets_company_id_model_id_deleted_at_status_code_key_idx;

-- The key of asset_identifiers keeps codes unique. A page in the order of codes reads only this index.
CREATE INDEX ON assets (company_id, code_key) INCLUDE (id, search_text)
  WITH (fillfactor = 70) WHERE deleted_at IS NULL;
CREATE INDEX ON assets (company_id, folder_id, code_key) WITH (fillfactor = 70) WHERE deleted_at IS NULL;
-- Lists a model's units in the order in which a pick list takes them: those in the warehouse first.
CREATE INDEX ON assets (company_id, model_id, status DESC, code_key)
  WITH (fillfactor = 70) WHERE deleted_at IS NULL;
ALTER INDEX assets_pkey SET (fillfactor = 70);
ALTER INDEX assets_company_id_sort_name_code_key_idx SET (fillfactor = 70);
