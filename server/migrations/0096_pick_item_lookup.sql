-- Lists the events that have reserved an asset without reading the table.
DROP INDEX pick_items_company_id_asset_id_released_at_idx;
CREATE INDEX ON pick_items (company_id, asset_id, released_at) INCLUDE (event_id);
