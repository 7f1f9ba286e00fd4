-- The codes in use. Among codes of one length, text order is numeric order, so the key finds the
-- highest number after a prefix. As an index of assets, it would slow down every change of status.
CREATE TABLE asset_codes (
  company_id uuid NOT NULL,
  code_length integer NOT NULL GENERATED ALWAYS AS (length(code_key)) STORED,
  code_key text COLLATE "C" NOT NULL,
  PRIMARY KEY (company_id, code_length, code_key)
);

CREATE FUNCTION add_asset_codes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO asset_codes (company_id, code_key) SELECT company_id, code_key FROM new_rows WHERE deleted_at IS NULL;
  RETURN NULL;
END $$;
CREATE TRIGGER add_codes AFTER INSERT ON assets
  REFERENCING NEW TABLE AS new_rows EXECUTE FUNCTION add_asset_codes();

CREATE FUNCTION replace_asset_code() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM asset_codes
  WHERE company_id = OLD.company_id AND code_length = length(OLD.code_key) AND code_key = OLD.code_key
    AND OLD.deleted_at IS NULL;
  INSERT INTO asset_codes (company_id, code_key) SELECT NEW.company_id, NEW.code_key WHERE NEW.deleted_at IS NULL;
  RETURN NULL;
END $$;
CREATE TRIGGER replace_code AFTER UPDATE OF code_key, deleted_at ON assets
  FOR EACH ROW EXECUTE FUNCTION replace_asset_code();

ALTER TABLE assets NO FORCE ROW LEVEL SECURITY;
INSERT INTO asset_codes (company_id, code_key) SELECT company_id, code_key FROM assets WHERE deleted_at IS NULL;
ALTER TABLE assets FORCE ROW LEVEL SECURITY;

CALL protect_tenant_table('asset_codes');
