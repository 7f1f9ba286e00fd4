-- Finds the overdue events without reading the closed ones.
CREATE INDEX events_open_end_at ON events (company_id, end_at) WHERE status NOT IN ('closed', 'cancelled');
