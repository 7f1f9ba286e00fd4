import type { Schema } from '@/lib/api/types';

import type { AssetStatus, CheckKind, Outcome } from '../model';

export interface ScanFacts {
  check_kind: CheckKind;
  check_status: Schema<'CheckStatus'>;
  /** `null` when the tag identifies no asset. */
  asset: { status: AssetStatus; is_at_check_event: boolean; is_expected: boolean } | null;
  /** The outcome that the check holds for this asset or tag. */
  previous_outcome: Outcome | null;
}

export interface Classification {
  outcome: Outcome;
  duplicate: boolean;
}

export function isCounted(outcome: Outcome | null | undefined): boolean {
  return outcome === 'counted' || outcome === 'late';
}

/** Predicts the server's classification. Both sides run `test-cases/scan-classification.json`. */
export function classifyScan(facts: ScanFacts): Classification {
  const { check_status: checkStatus, previous_outcome: previousOutcome } = facts;
  if (checkStatus === 'cancelled') {
    return { outcome: 'check_cancelled', duplicate: false };
  }
  if (previousOutcome !== null && (isCounted(previousOutcome) || previousOutcome === 'resolved')) {
    return { outcome: previousOutcome, duplicate: true };
  }
  const outcome = findUncountedReason(facts) ?? (checkStatus === 'finished' ? 'late' : 'counted');
  return { outcome, duplicate: outcome === previousOutcome };
}

/** Returns the reason that the check does not count the asset. */
function findUncountedReason({ check_kind: kind, asset }: ScanFacts): Outcome | null {
  if (asset === null) {
    return 'unknown_tag';
  }
  if (kind !== 'dispatch' && asset.is_expected) {
    return null;
  }
  if (asset.status === 'maintenance') {
    return 'in_maintenance';
  }
  if (asset.status === 'lost') {
    return 'lost';
  }
  if (asset.status === 'event' && !asset.is_at_check_event) {
    return 'at_other_event';
  }
  switch (kind) {
    case 'dispatch':
      if (asset.is_expected) {
        return null;
      }
      return asset.status === 'event' ? 'already_dispatched' : 'not_on_list';
    case 'return':
      return asset.status === 'event' ? null : 'in_warehouse';
    case 'inventory':
      return 'out_of_scope';
  }
}
