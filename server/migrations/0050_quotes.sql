-- A counter rather than max(number), so that the number of a deleted quote is never used again.
ALTER TABLE companies ADD last_quote_number integer NOT NULL DEFAULT 0;

CREATE TABLE quotes (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL,
  number integer NOT NULL,
  client_id uuid NOT NULL,
  -- The name of the job. It may be empty.
  name text NOT NULL,
  -- Both days are included.
  start_date date NOT NULL,
  end_date date NOT NULL,
  venue text NOT NULL,
  notes text NOT NULL,
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'sent', 'approved', 'lost')),
  status_changed_at timestamptz NOT NULL DEFAULT now(),
  discount_percent numeric(7, 4) NOT NULL,
  tax_percent numeric(7, 4) NOT NULL,
  -- The server computes the amounts from the lines on every save.
  equipment_total numeric(14, 4) NOT NULL,
  service_total numeric(14, 4) NOT NULL,
  discount_amount numeric(14, 4) NOT NULL,
  tax_amount numeric(14, 4) NOT NULL,
  total numeric(14, 4) NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  revision bigint NOT NULL DEFAULT get_write_revision(),
  search_text text COLLATE "C" NOT NULL GENERATED ALWAYS AS (
    normalize_text(
      lpad(number::text, greatest(4, length(number::text)), '0') || E'\n' || name || E'\n' || venue)
  ) STORED,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, number),
  CONSTRAINT quotes_client_fkey FOREIGN KEY (company_id, client_id) REFERENCES clients,
  CHECK (start_date <= end_date)
);
CREATE INDEX ON quotes (company_id, client_id, number);
CALL protect_tenant_table('quotes');

CREATE TABLE quote_lines (
  company_id uuid NOT NULL,
  quote_id uuid NOT NULL,
  line_index integer NOT NULL,
  -- NULL for a service line.
  model_id uuid,
  -- The text of a service line. Empty for an equipment line.
  description text NOT NULL,
  qty integer NOT NULL CHECK (qty > 0),
  days integer NOT NULL CHECK (days > 0),
  unit_price numeric(14, 4) NOT NULL,
  total numeric(14, 4) NOT NULL,
  sub_hired_qty integer NOT NULL CHECK (sub_hired_qty BETWEEN 0 AND qty),
  supplier text NOT NULL,
  PRIMARY KEY (company_id, quote_id, line_index),
  FOREIGN KEY (company_id, quote_id) REFERENCES quotes ON DELETE CASCADE,
  CONSTRAINT quote_lines_model_fkey FOREIGN KEY (company_id, model_id) REFERENCES models
);
CREATE INDEX ON quote_lines (company_id, model_id);
CALL protect_tenant_table('quote_lines');

ALTER TABLE events
  ADD CONSTRAINT events_quote_fkey FOREIGN KEY (company_id, quote_id) REFERENCES quotes;

-- What a quote needs from the company's own stock: quoted minus sub-hired.
CREATE VIEW quote_demand WITH (security_invoker) AS
  SELECT quote_id, model_id, sum(qty - sub_hired_qty)::integer AS quantity
  FROM quote_lines WHERE model_id IS NOT NULL
  GROUP BY quote_id, model_id;
GRANT SELECT ON quote_demand TO gearcall_app;
