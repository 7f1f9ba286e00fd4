-- A stored response is only returned again. Parsing and compressing that of a batch of 500 assets
-- takes longer than writing it.
ALTER TABLE idempotency_keys ALTER response TYPE bytea USING convert_to(response::text, 'UTF8');
ALTER TABLE idempotency_keys ALTER response SET STORAGE EXTERNAL;
