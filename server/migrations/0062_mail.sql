-- Every mail carries a one-time code in clear text, so a row is deleted as soon as it is sent.
CREATE TABLE outgoing_mail (
  code_hash bytea PRIMARY KEY,
  recipient text NOT NULL,
  subject text NOT NULL,
  text_body text NOT NULL,
  html_body text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  next_attempt_at timestamptz NOT NULL DEFAULT now()
);
CALL grant_system_access('outgoing_mail');

CREATE FUNCTION enqueue_mail(
  new_code_hash bytea, new_recipient text, new_subject text, new_text_body text, new_html_body text
) RETURNS void LANGUAGE sql AS $$
  INSERT INTO outgoing_mail (code_hash, recipient, subject, text_body, html_body)
  VALUES (new_code_hash, new_recipient, new_subject, new_text_body, new_html_body);
$$;

-- Discards mail whose code is no longer valid, then returns one mail that is due. Its next attempt
-- is scheduled first (after 1, 2, 4 … 60 minutes), so no other instance sends it meanwhile.
CREATE FUNCTION claim_mail()
RETURNS TABLE (
  code_hash bytea, recipient text, subject text, text_body text, html_body text, attempt_count integer
) LANGUAGE sql AS $$
  DELETE FROM outgoing_mail WHERE code_hash NOT IN (
    SELECT code_hash FROM invites WHERE expires_at > now()
    UNION ALL
    SELECT code_hash FROM password_resets WHERE expires_at > now());
  UPDATE outgoing_mail
  SET attempt_count = attempt_count + 1,
      next_attempt_at = now() + interval '1 minute' * least(2 ^ attempt_count, 60)
  WHERE code_hash = (
    SELECT code_hash FROM outgoing_mail WHERE next_attempt_at <= now()
    ORDER BY next_attempt_at LIMIT 1 FOR UPDATE SKIP LOCKED)
  RETURNING code_hash, recipient, subject, text_body, html_body, attempt_count;
$$;

CREATE FUNCTION delete_mail(target_code_hash bytea) RETURNS void LANGUAGE sql AS $$
  DELETE FROM outgoing_mail WHERE code_hash = target_code_hash;
$$;

CALL register_system_function('enqueue_mail');
CALL register_system_function('claim_mail');
CALL register_system_function('delete_mail');
