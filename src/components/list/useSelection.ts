import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/common/overlay.store';
import { showErrorToast } from '@/components/common/showErrorToast';

export interface Selection {
  /** On a phone, a tap then selects a row instead of opening it. */
  isActive: boolean;
  ids: ReadonlySet<string>;
  /** Starts selecting, with exactly `ids` selected. */
  select: (ids: string[]) => void;
  toggle: (id: string) => void;
  /** Selects every match of the list's filter, loaded or not. */
  selectAll: () => void;
  end: () => void;
}

interface SelectionOptions {
  /** The most rows that `selectAll` selects. */
  maxCount: number;
  /** Resolves to the ids of the list's rows. It may stop after `limit` of them. */
  listIds: (limit: number) => Promise<string[]>;
  /** The selection ends when this changes. */
  scopeKey?: string;
}

export function useSelection({ maxCount, listIds, scopeKey }: SelectionOptions): Selection {
  const { t } = useTranslation();
  const [state, setState] = useState<{ ids: ReadonlySet<string>; scopeKey?: string } | null>(null);
  if (state !== null && state.scopeKey !== scopeKey) {
    setState(null);
  }

  const select = (ids: string[]): void => setState({ ids: new Set(ids), scopeKey });

  function toggle(id: string): void {
    setState(current => {
      const ids = new Set(current?.ids);
      return { ids: ids.delete(id) ? ids : ids.add(id), scopeKey };
    });
  }

  async function selectAll(): Promise<void> {
    const ids = await listIds(maxCount + 1);
    select(ids.slice(0, maxCount));
    if (ids.length > maxCount) {
      showToast(t('selection.limited', { max: maxCount }), 'warning');
    }
  }

  return {
    isActive: state !== null,
    ids: state?.ids ?? new Set(),
    select,
    toggle,
    selectAll: () => selectAll().catch(showErrorToast),
    end: () => setState(null),
  };
}
