-- The time zone in which a quote's dates became the event's start and end. NULL without a quote.
ALTER TABLE events ADD quote_time_zone text;

ALTER TABLE companies NO FORCE ROW LEVEL SECURITY;
ALTER TABLE events NO FORCE ROW LEVEL SECURITY;
UPDATE events SET quote_time_zone = time_zone FROM companies
WHERE companies.id = company_id AND quote_id IS NOT NULL;
ALTER TABLE companies FORCE ROW LEVEL SECURITY;
ALTER TABLE events FORCE ROW LEVEL SECURITY;
