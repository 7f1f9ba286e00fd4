CREATE TABLE folders (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL,
  parent_id uuid,
  name text NOT NULL,
  revision bigint NOT NULL DEFAULT get_write_revision(),
  PRIMARY KEY (company_id, id),
  CONSTRAINT folders_parent_fkey FOREIGN KEY (company_id, parent_id) REFERENCES folders
);
CREATE INDEX ON folders (company_id, parent_id);
CALL protect_tenant_table('folders');

-- Returns root_folder_id and all of its descendants.
CREATE FUNCTION list_folder_subtree(root_folder_id uuid) RETURNS uuid[] LANGUAGE sql STABLE AS $$
  WITH RECURSIVE subtree AS (
    SELECT id FROM folders WHERE id = root_folder_id
    UNION ALL
    SELECT folders.id FROM folders JOIN subtree ON folders.parent_id = subtree.id)
  SELECT ARRAY(SELECT id FROM subtree);
$$;

CREATE TABLE models (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL,
  name text NOT NULL,
  day_rate numeric(14, 4) NOT NULL DEFAULT 0,
  replacement_value numeric(14, 4),
  weight_kg numeric(9, 3),
  watts integer,
  photo_id uuid,
  -- The number owned of a model that is counted by quantity. NULL for a model with tagged assets.
  bulk_quantity integer CHECK (bulk_quantity >= 0),
  active boolean NOT NULL DEFAULT true,
  revision bigint NOT NULL DEFAULT get_write_revision(),
  name_key text COLLATE "C" NOT NULL GENERATED ALWAYS AS (normalize_text(name)) STORED,
  PRIMARY KEY (company_id, id),
  CONSTRAINT models_name_key UNIQUE (company_id, name_key),
  CONSTRAINT models_photo_fkey FOREIGN KEY (company_id, photo_id) REFERENCES media
);
CALL protect_tenant_table('models');

CREATE TABLE assets (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  folder_id uuid,
  model_id uuid NOT NULL,
  -- A copy of models.name, so that search reads one index. Renaming a model rewrites it.
  model text NOT NULL,
  name text NOT NULL,
  code text NOT NULL,
  -- The code in upper case, computed by the server. Tag columns are also stored in upper case,
  -- because a policy prevents the use of an index on upper(code).
  code_key text COLLATE "C" NOT NULL,
  serial text,
  rfid_epc text COLLATE "C",
  rfid_tid text COLLATE "C",
  nfc_uid text COLLATE "C",
  dmx_universe integer,
  dmx_address integer,
  dmx_footprint integer,
  shelf_location text NOT NULL DEFAULT '',
  photo_id uuid,
  is_case boolean NOT NULL DEFAULT false,
  parent_case_id uuid,
  status text NOT NULL DEFAULT 'warehouse'
    CHECK (status IN ('warehouse', 'event', 'maintenance', 'lost')),
  status_note text,
  current_event_id uuid,
  -- When the status was last seen to be true. Conflicts compare it. NULL until first observed.
  status_observed_at timestamptz,
  updated_at timestamptz NOT NULL DEFAULT now(),
  deleted_at timestamptz,
  revision bigint NOT NULL DEFAULT get_write_revision(),
  search_text text COLLATE "C" NOT NULL GENERATED ALWAYS AS (
    normalize_text(name || E'\n' || code || E'\n' || model || E'\n' || coalesce(serial, ''))
  ) STORED,
  PRIMARY KEY (company_id, id),
  CONSTRAINT assets_folder_fkey FOREIGN KEY (company_id, folder_id) REFERENCES folders,
  CONSTRAINT assets_model_fkey FOREIGN KEY (company_id, model_id) REFERENCES models,
  CONSTRAINT assets_photo_fkey FOREIGN KEY (company_id, photo_id) REFERENCES media,
  FOREIGN KEY (company_id, parent_case_id) REFERENCES assets,
  FOREIGN KEY (company_id, current_event_id) REFERENCES events,
  CHECK ((status = 'event') = (current_event_id IS NOT NULL))
);
CREATE UNIQUE INDEX assets_code_key ON assets (company_id, code_key) INCLUDE (search_text)
  WHERE deleted_at IS NULL;
CREATE UNIQUE INDEX assets_rfid_epc_key ON assets (company_id, rfid_epc)
  WHERE rfid_epc IS NOT NULL AND deleted_at IS NULL;
CREATE UNIQUE INDEX assets_rfid_tid_key ON assets (company_id, rfid_tid)
  WHERE rfid_tid IS NOT NULL AND deleted_at IS NULL;
CREATE UNIQUE INDEX assets_nfc_uid_key ON assets (company_id, nfc_uid)
  WHERE nfc_uid IS NOT NULL AND deleted_at IS NULL;
-- These two include deleted assets, so that they also serve the foreign keys.
CREATE INDEX ON assets (company_id, folder_id, deleted_at, code_key);
CREATE INDEX ON assets (company_id, model_id, deleted_at, status);
CREATE INDEX ON assets (company_id, current_event_id) WHERE current_event_id IS NOT NULL;
CREATE INDEX ON assets (company_id, parent_case_id) WHERE parent_case_id IS NOT NULL OR is_case;
CREATE INDEX ON assets (company_id, revision, id);
CALL protect_tenant_table('assets');

CREATE TABLE asset_history (
  company_id uuid NOT NULL,
  asset_id uuid NOT NULL,
  id bigint GENERATED ALWAYS AS IDENTITY,
  type text NOT NULL CHECK (type IN (
    'created', 'moved', 'dispatched', 'returned', 'maintenance_in', 'maintenance_out',
    'tag_written', 'lost', 'found', 'packed', 'unpacked', 'edited', 'deleted')),
  user_id uuid NOT NULL DEFAULT get_request_user_id(),
  at timestamptz NOT NULL DEFAULT now(),
  event_id uuid,
  check_id uuid,
  case_id uuid,
  -- How the asset was identified, or which kind of tag was written.
  source text CHECK (source IN ('rfid', 'nfc', 'qr', 'manual')),
  note text,
  photo_id uuid,
  -- For 'edited' and 'tag_written': [{"field", "old_value", "new_value"}].
  changes jsonb,
  -- The change arrived after a newer one and did not take effect.
  is_superseded boolean NOT NULL DEFAULT false,
  PRIMARY KEY (company_id, asset_id, id),
  FOREIGN KEY (company_id, asset_id) REFERENCES assets
);
CALL protect_tenant_table('asset_history');
REVOKE UPDATE, DELETE ON asset_history FROM gearcall_app;
