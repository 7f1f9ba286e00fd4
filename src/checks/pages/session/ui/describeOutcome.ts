import type { TFunction } from 'i18next';

import type { Outcome } from '@/sync/engine/model';

const WORDED_OUTCOMES = [
  'already_dispatched',
  'at_other_event',
  'in_maintenance',
  'in_warehouse',
  'lost',
  'out_of_scope',
  'unknown_tag',
] as const;

/** Says why a scan was not counted. */
export function describeOutcome(outcome: Outcome, t: TFunction<'checks'>): string {
  return t(`outcomes.${WORDED_OUTCOMES.find(worded => worded === outcome) ?? 'not_on_list'}`);
}
