-- The revision that created the asset or last changed its status or event.
ALTER TABLE assets ADD status_revision bigint DEFAULT get_write_revision();

-- The result of each queued operation, by its client-made id, so that a retry gets the same answer.
CREATE TABLE operation_results (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  outcome text NOT NULL,
  duplicate boolean NOT NULL,
  PRIMARY KEY (company_id, id)
);
CALL protect_tenant_table('operation_results');
