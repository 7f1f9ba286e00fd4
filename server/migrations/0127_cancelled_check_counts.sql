-- Stores the counts of a cancelled check, as finishing does, so that no list has to count its items.
CREATE FUNCTION store_cancelled_check_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.final_expected_count := (
    SELECT count(*) FROM check_items WHERE company_id = NEW.company_id AND check_id = NEW.id AND is_expected);
  NEW.final_checked_count := (
    SELECT count(*) FROM check_scans WHERE company_id = NEW.company_id AND check_id = NEW.id AND is_counted);
  RETURN NEW;
END $$;
CREATE TRIGGER store_counts_before_cancel BEFORE UPDATE OF status ON checks
  FOR EACH ROW WHEN (NEW.status = 'cancelled') EXECUTE FUNCTION store_cancelled_check_counts();
