-- A company in the schema of release 0.1.0, with four picked assets: one is out and one is deleted.
SELECT set_config('app.revision', '1', false), set_config('app.company_id', gen_random_uuid()::text, false);
INSERT INTO companies (id, name, time_zone, currency) VALUES (get_request_company_id(), 'Test Rental', 'UTC', 'USD');
INSERT INTO folders (id, name) VALUES (gen_random_uuid(), 'Lighting');
INSERT INTO models (id, name) VALUES (gen_random_uuid(), 'Spot');
INSERT INTO clients (id, kind, name, tax_id, phone, address, city, notes, active)
VALUES (gen_random_uuid(), 'company', 'Harbour Arts Trust', '', '', '', '', '', true);
INSERT INTO events (id, client_id, name, venue, start_at, end_at)
SELECT gen_random_uuid(), id, 'Harbour Jazz Festival', '', '2026-03-01', '2026-03-03' FROM clients;
INSERT INTO assets (id, folder_id, model_id, model, name, code, code_key, rfid_epc, status, deleted_at)
SELECT gen_random_uuid(), CASE WHEN deleted_at IS NULL THEN folders.id END, models.id, 'Spot', 'Spot', code, code, upper(md5(code)), status, deleted_at
FROM folders, models, (VALUES
  ('SP-1', 'warehouse', NULL), ('SP-2', 'warehouse', NULL), ('SP-3', 'lost', NULL), ('SP-4', 'warehouse', now())
) AS unit (code, status, deleted_at);
UPDATE assets SET status = 'event', current_event_id = (SELECT id FROM events) WHERE code = 'SP-2';
INSERT INTO idempotency_keys (user_id, key, request_hash, response)
VALUES (gen_random_uuid(), 'key', '', '{"name": "Cabeça \"móvel\""}');
INSERT INTO pick_items (event_id, asset_id, released_at) SELECT events.id, assets.id, deleted_at FROM events, assets;
