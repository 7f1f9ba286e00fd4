-- Each model with the number of its units in each status. A model has tagged assets or a bulk quantity.
CREATE VIEW counted_models WITH (security_invoker) AS
SELECT id, name, name_key, day_rate, replacement_value, weight_kg, watts, photo_id, bulk_quantity, active, revision,
       coalesce(bulk_quantity, warehouse_count + event_count + maintenance_count + lost_count, 0)::bigint AS total_count,
       greatest(coalesce(bulk_quantity, warehouse_count, 0) - coalesce(out_quantity, 0), 0) AS warehouse_count,
       coalesce(out_quantity, 0) + coalesce(event_count, 0) AS event_count,
       coalesce(maintenance_count, 0)::bigint AS maintenance_count,
       coalesce(lost_count, 0)::bigint AS lost_count
FROM models
LEFT JOIN model_asset_counts AS tagged ON tagged.model_id = id
LEFT JOIN LATERAL (
  SELECT sum(out_quantity) AS out_quantity FROM pick_quantities
  WHERE model_id = id AND out_quantity > 0) AS bulk ON true;
GRANT SELECT ON counted_models TO gearcall_app;

ALTER TABLE events ADD search_text text COLLATE "C" NOT NULL
  GENERATED ALWAYS AS (normalize_text(name || E'\n' || venue)) STORED;
