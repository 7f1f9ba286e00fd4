-- Every sort key of a list is text in byte order. One query then serves all of a list's orders, and
-- a cursor's comparison is leakproof, so it can use an index under a policy.

-- Ignores case and accents. Empty text and NULL follow all other text.
CREATE FUNCTION build_sort_key(value text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN coalesce(nullif(normalize_text(value), ''), chr(1114111)) COLLATE "C";

-- Requires -10^12 < value < 10^12. It keeps six decimals.
CREATE FUNCTION build_sort_key(value numeric) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN lpad(((value + 1e12) * 1e6)::bigint::text, 19, '0') COLLATE "C";

CREATE FUNCTION build_sort_key(value date) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN build_sort_key((value - date '1970-01-01')::numeric);

CREATE FUNCTION build_sort_key(value timestamptz) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN build_sort_key(extract(epoch FROM value - timestamptz '1970-01-01 00:00Z'));

-- Orders rows by first_key, and equal ones by second_key. No key contains a line break.
CREATE FUNCTION join_sort_keys(first_key text, second_key text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN (first_key || E'\n' || second_key) COLLATE "C";

-- True for every row when cursor_key is NULL. The comparison of sort_key alone is redundant, but it
-- lets a key of a joined table use that table's index.
CREATE FUNCTION is_after_cursor(
  sort_key text, id uuid, is_descending boolean, cursor_key text, cursor_id uuid
) RETURNS boolean LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT CASE
    WHEN cursor_key IS NULL THEN true
    WHEN is_descending THEN sort_key <= cursor_key AND (sort_key, id) < (cursor_key, cursor_id)
    ELSE sort_key >= cursor_key AND (sort_key, id) > (cursor_key, cursor_id) END;
$$;

ALTER TABLE clients
  ADD sort_city text COLLATE "C" NOT NULL
    GENERATED ALWAYS AS (join_sort_keys(build_sort_key(city), build_sort_key(name))) STORED,
  ADD sort_email text COLLATE "C" NOT NULL GENERATED ALWAYS AS (build_sort_key(email)) STORED,
  ADD sort_kind text COLLATE "C" NOT NULL GENERATED ALWAYS AS (
    join_sort_keys(CASE WHEN active THEN 'active ' || kind ELSE 'inactive' END, build_sort_key(name))
  ) STORED;
CREATE INDEX ON clients (company_id, sort_city, id);
CREATE INDEX ON clients (company_id, sort_email, id);
CREATE INDEX ON clients (company_id, sort_kind, id);

ALTER TABLE quotes
  ADD sort_number text COLLATE "C" NOT NULL
    GENERATED ALWAYS AS (build_sort_key(number::numeric)) STORED,
  ADD sort_name text COLLATE "C" NOT NULL
    GENERATED ALWAYS AS (build_sort_key(btrim(name || ' ' || venue))) STORED,
  ADD sort_start text COLLATE "C" NOT NULL GENERATED ALWAYS AS (build_sort_key(start_date)) STORED,
  ADD sort_status text COLLATE "C" NOT NULL GENERATED ALWAYS AS (
    array_position(ARRAY['draft', 'sent', 'approved', 'lost'], status)::text
  ) STORED,
  ADD sort_total text COLLATE "C" NOT NULL GENERATED ALWAYS AS (build_sort_key(total)) STORED;
CREATE INDEX ON quotes (company_id, sort_number, id);
CREATE INDEX ON quotes (company_id, sort_name, id);
CREATE INDEX ON quotes (company_id, sort_start, id);
CREATE INDEX ON quotes (company_id, sort_status, id);
CREATE INDEX ON quotes (company_id, sort_total, id);

ALTER TABLE events
  ADD sort_name text COLLATE "C" NOT NULL GENERATED ALWAYS AS (build_sort_key(name)) STORED,
  ADD sort_venue text COLLATE "C" NOT NULL
    GENERATED ALWAYS AS (join_sort_keys(build_sort_key(venue), build_sort_key(start_at))) STORED,
  ADD sort_start text COLLATE "C" NOT NULL GENERATED ALWAYS AS (build_sort_key(start_at)) STORED,
  ADD sort_status text COLLATE "C" NOT NULL GENERATED ALWAYS AS (
    join_sort_keys(
      array_position(ARRAY['planned', 'dispatched', 'returned', 'closed', 'cancelled'], status)::text,
      build_sort_key(start_at))
  ) STORED;
CREATE INDEX ON events (company_id, sort_name, id);
CREATE INDEX ON events (company_id, sort_venue, id);
CREATE INDEX ON events (company_id, sort_start, id);
CREATE INDEX ON events (company_id, sort_status, id);

ALTER TABLE finance_entries
  ADD sort_description text COLLATE "C" NOT NULL
    GENERATED ALWAYS AS (build_sort_key(description)) STORED,
  ADD sort_kind text COLLATE "C" NOT NULL
    GENERATED ALWAYS AS (join_sort_keys(kind, build_sort_key(due_date))) STORED,
  ADD sort_due_date text COLLATE "C" NOT NULL GENERATED ALWAYS AS (build_sort_key(due_date)) STORED,
  ADD sort_status text COLLATE "C" NOT NULL GENERATED ALWAYS AS (
    join_sort_keys(CASE WHEN paid_date IS NULL THEN 'open' ELSE 'paid' END, build_sort_key(due_date))
  ) STORED,
  ADD sort_amount text COLLATE "C" NOT NULL GENERATED ALWAYS AS (
    build_sort_key(CASE kind WHEN 'payable' THEN -amount ELSE amount END)
  ) STORED;
CREATE INDEX ON finance_entries (company_id, sort_description, id);
CREATE INDEX ON finance_entries (company_id, sort_kind, id);
CREATE INDEX ON finance_entries (company_id, sort_due_date, id);
CREATE INDEX ON finance_entries (company_id, sort_status, id);
CREATE INDEX ON finance_entries (company_id, sort_amount, id);

ALTER TABLE checks
  ADD sort_start text COLLATE "C" NOT NULL GENERATED ALWAYS AS (build_sort_key(started_at)) STORED,
  ADD sort_folder text COLLATE "C" NOT NULL GENERATED ALWAYS AS (build_sort_key(folder_name)) STORED,
  ADD sort_kind text COLLATE "C" NOT NULL
    GENERATED ALWAYS AS (join_sort_keys(kind, build_sort_key(started_at))) STORED;
CREATE INDEX ON checks (company_id, sort_start, id);
CREATE INDEX ON checks (company_id, sort_kind, id);
DROP INDEX checks_company_id_started_at_id_idx;
