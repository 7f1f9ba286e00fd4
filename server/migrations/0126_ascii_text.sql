-- Gives the same results, but spares ASCII text the slow dictionary lookup of each character.
CREATE OR REPLACE FUNCTION normalize_text(input_text text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN lower(CASE WHEN octet_length(input_text) = length(input_text) THEN input_text
                    ELSE public.unaccent('public.unaccent'::regdictionary, input_text) END);
