import { i18n } from '@/i18n/i18n';
import type { Schema } from '@/lib/api/types';

type Entry = Schema<'FinanceEntry'>;

export const ENTRY_KINDS = [
  'receivable',
  'payable',
] as const satisfies Schema<'FinanceEntryKind'>[];

export type EntryState = 'open' | 'overdue' | 'paid';

export function getEntryState(entry: Entry): EntryState {
  if (entry.paid) {
    return 'paid';
  }
  return entry.is_overdue ? 'overdue' : 'open';
}

export function getEntryTitle(entry: Entry): string {
  return entry.description || i18n.t(`finance:kind.${entry.kind}`);
}

/** A payable is negative. */
export function getSignedAmount(entry: Entry): string {
  return entry.kind === 'payable' ? `-${entry.amount}` : entry.amount;
}
