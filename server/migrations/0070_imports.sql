-- The progress of a company's latest import. It is written outside the import's transaction, so
-- that every server instance can report it before the commit.
CREATE TABLE import_progress (
  company_id uuid PRIMARY KEY REFERENCES companies ON DELETE CASCADE,
  import_id uuid NOT NULL,
  saved_count integer NOT NULL,
  total_count integer NOT NULL
);
CALL protect_tenant_table('import_progress');
