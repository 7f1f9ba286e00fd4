-- The item never left: closing or cancelling its event ended the reservation.
ALTER TABLE pick_items ADD is_unused boolean NOT NULL DEFAULT false;

CREATE INDEX ON events (company_id, end_at);

-- The intervals during which assets are promised to events. Two of one asset never overlap.
CREATE VIEW reservations WITH (security_invoker) AS
SELECT pick_items.company_id, pick_items.asset_id, pick_items.event_id,
       events.name AS event_name, events.start_at, events.end_at
FROM pick_items
JOIN events ON events.company_id = pick_items.company_id AND events.id = pick_items.event_id
WHERE pick_items.released_at IS NULL;
GRANT SELECT ON reservations TO gearcall_app;
