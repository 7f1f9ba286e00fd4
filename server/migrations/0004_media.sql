CREATE TABLE media (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL,
  image bytea NOT NULL,
  thumbnail bytea NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (company_id, id)
);
CALL protect_tenant_table('media');
