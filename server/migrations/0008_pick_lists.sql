CREATE TABLE pick_items (
  company_id uuid NOT NULL,
  event_id uuid NOT NULL,
  asset_id uuid NOT NULL,
  -- Set when the asset comes back, which ends the reservation. Adding it again clears this.
  released_at timestamptz,
  PRIMARY KEY (company_id, event_id, asset_id),
  FOREIGN KEY (company_id, event_id) REFERENCES events ON DELETE CASCADE,
  FOREIGN KEY (company_id, asset_id) REFERENCES assets
);
CREATE INDEX ON pick_items (company_id, asset_id) WHERE released_at IS NULL;
CALL protect_tenant_table('pick_items');

-- The pick list of models that are counted by quantity. The quantities are totals for the event:
-- picked - dispatched is still to leave, and dispatched - returned - lost is at the event.
CREATE TABLE pick_quantities (
  company_id uuid NOT NULL,
  event_id uuid NOT NULL,
  model_id uuid NOT NULL,
  picked_quantity integer NOT NULL CHECK (picked_quantity >= 0),
  dispatched_quantity integer NOT NULL DEFAULT 0,
  returned_quantity integer NOT NULL DEFAULT 0,
  lost_quantity integer NOT NULL DEFAULT 0,
  out_quantity integer NOT NULL
    GENERATED ALWAYS AS (dispatched_quantity - returned_quantity - lost_quantity) STORED,
  PRIMARY KEY (company_id, event_id, model_id),
  FOREIGN KEY (company_id, event_id) REFERENCES events ON DELETE CASCADE,
  FOREIGN KEY (company_id, model_id) REFERENCES models
);
CREATE INDEX ON pick_quantities (company_id, model_id);
CALL protect_tenant_table('pick_quantities');
