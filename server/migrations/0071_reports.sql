CREATE INDEX asset_history_event_incidents ON asset_history (company_id, event_id)
  WHERE type IN ('lost', 'maintenance_in') AND event_id IS NOT NULL;
