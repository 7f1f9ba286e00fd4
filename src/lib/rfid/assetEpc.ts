import { v4 as generateUuid } from 'uuid';

/** GID-96 needs no GS1 company prefix, and never equals a retail (SGTIN) or asset (GIAI) code. */
const GID_96_HEADER = '35';
/** Chosen for this app and not registered with GS1. */
const GENERAL_MANAGER_NUMBER = '6EA2CA1';

/**
 * Returns a 96-bit EPC with 60 random bits. It is not derived from the asset's id, so a replaced
 * tag no longer identifies the asset.
 */
export function generateAssetEpc(): string {
  const uuid = generateUuid();
  // The version and variant digits in the middle of a UUID are not random.
  const randomDigits = uuid.slice(0, 3) + uuid.slice(-12);
  return GID_96_HEADER + GENERAL_MANAGER_NUMBER + randomDigits.toUpperCase();
}
