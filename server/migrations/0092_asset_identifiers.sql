-- A copy of the code and tags of each asset that is not deleted, which triggers keep current.
-- A change of status rewrites an asset's entry in every index of assets, but none of these.
CREATE TABLE asset_identifiers (
  company_id uuid NOT NULL,
  asset_id uuid NOT NULL,
  code_key text COLLATE "C" NOT NULL,
  rfid_epc text COLLATE "C",
  rfid_tid text COLLATE "C",
  nfc_uid text COLLATE "C",
  code_length integer NOT NULL GENERATED ALWAYS AS (length(code_key)) STORED,
  -- Among codes of one length, text order is numeric order, so this finds the highest number.
  PRIMARY KEY (company_id, code_length, code_key)
);

CREATE FUNCTION add_asset_identifiers() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO asset_identifiers
  SELECT company_id, id, code_key, rfid_epc, rfid_tid, nfc_uid FROM new_rows WHERE deleted_at IS NULL;
  RETURN NULL;
END $$;
CREATE TRIGGER add_identifiers AFTER INSERT ON assets
  REFERENCING NEW TABLE AS new_rows EXECUTE FUNCTION add_asset_identifiers();

CREATE FUNCTION replace_asset_identifiers() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM asset_identifiers
  WHERE company_id = OLD.company_id AND code_length = length(OLD.code_key) AND code_key = OLD.code_key
    AND asset_id = OLD.id;
  INSERT INTO asset_identifiers
  SELECT NEW.company_id, NEW.id, NEW.code_key, NEW.rfid_epc, NEW.rfid_tid, NEW.nfc_uid WHERE NEW.deleted_at IS NULL;
  RETURN NULL;
END $$;
CREATE TRIGGER replace_identifiers AFTER UPDATE OF code_key, rfid_epc, rfid_tid, nfc_uid, deleted_at ON assets
  FOR EACH ROW EXECUTE FUNCTION replace_asset_identifiers();

ALTER TABLE assets NO FORCE ROW LEVEL SECURITY;
INSERT INTO asset_identifiers
SELECT company_id, id, code_key, rfid_epc, rfid_tid, nfc_uid FROM assets WHERE deleted_at IS NULL;
ALTER TABLE assets FORCE ROW LEVEL SECURITY;

DROP INDEX assets_rfid_epc_key, assets_rfid_tid_key, assets_nfc_uid_key;
CREATE UNIQUE INDEX ON asset_identifiers (company_id, rfid_epc) INCLUDE (asset_id) WHERE rfid_epc IS NOT NULL;
CREATE UNIQUE INDEX ON asset_identifiers (company_id, rfid_tid) WHERE rfid_tid IS NOT NULL;
CREATE UNIQUE INDEX ON asset_identifiers (company_id, nfc_uid) WHERE nfc_uid IS NOT NULL;

CALL protect_tenant_table('asset_identifiers');
