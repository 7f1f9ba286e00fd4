CREATE TABLE finance_entries (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL,
  event_id uuid,
  kind text NOT NULL CHECK (kind IN ('receivable', 'payable')),
  description text NOT NULL,
  amount numeric(14, 4) NOT NULL CHECK (amount >= 0),
  due_date date NOT NULL,
  -- The company's date on which the entry was marked as paid.
  paid_date date,
  paid boolean NOT NULL GENERATED ALWAYS AS (paid_date IS NOT NULL) STORED,
  created_at timestamptz NOT NULL DEFAULT now(),
  revision bigint NOT NULL DEFAULT get_write_revision(),
  search_text text COLLATE "C" NOT NULL GENERATED ALWAYS AS (normalize_text(description)) STORED,
  PRIMARY KEY (company_id, id),
  CONSTRAINT finance_entries_event_fkey FOREIGN KEY (company_id, event_id) REFERENCES events
);
CREATE INDEX ON finance_entries (company_id, due_date, id);
CREATE INDEX ON finance_entries (company_id, event_id);
CALL protect_tenant_table('finance_entries');
