CREATE TABLE clients (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('individual', 'company')),
  name text NOT NULL,
  tax_id text NOT NULL,
  email text,
  phone text NOT NULL,
  address text NOT NULL,
  city text NOT NULL,
  notes text NOT NULL,
  photo_id uuid,
  active boolean NOT NULL,
  revision bigint NOT NULL DEFAULT get_write_revision(),
  sort_name text COLLATE "C" NOT NULL GENERATED ALWAYS AS (normalize_text(name)) STORED,
  search_text text COLLATE "C" NOT NULL GENERATED ALWAYS AS (
    normalize_text(name || E'\n' || tax_id || E'\n' || coalesce(email, '') || E'\n' || phone || E'\n' || city)
  ) STORED,
  PRIMARY KEY (company_id, id),
  CONSTRAINT clients_photo_fkey FOREIGN KEY (company_id, photo_id) REFERENCES media
);
CREATE INDEX ON clients (company_id, sort_name, id);
CALL protect_tenant_table('clients');
