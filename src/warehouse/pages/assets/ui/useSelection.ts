import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/common/overlay.store';
import { useSyncEngine } from '@/sync/hooks/useSyncEngine';
import { type AssetFilter, listMatchingAssetIds } from '@/warehouse/hooks/useAssetList';

/** The most assets that one request adds to a pick list. */
const MAX_SELECTION = 2000;

export interface Selection {
  /** A tap selects a row instead of opening it. */
  isActive: boolean;
  ids: ReadonlySet<string>;
  start: () => void;
  toggle: (id: string) => void;
  /** Selects every match of the list's filter, loaded or not. */
  selectAll: () => void;
  end: () => void;
}

export function useSelection(filter: AssetFilter): Selection {
  const { t } = useTranslation('assets');
  const engine = useSyncEngine();
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const selectAll = useMutation({
    mutationFn: () => listMatchingAssetIds(engine, filter, MAX_SELECTION + 1),
    onSuccess: matchingIds => {
      setIds(new Set(matchingIds.slice(0, MAX_SELECTION)));
      if (matchingIds.length > MAX_SELECTION) {
        showToast(t('selection.limited', { max: MAX_SELECTION }), 'warning');
      }
    },
  });

  function toggle(id: string): void {
    setIds(current => {
      const next = new Set(current);
      return next.delete(id) ? next : next.add(id);
    });
  }

  return {
    isActive: ids !== null,
    ids: ids ?? new Set(),
    start: () => setIds(new Set()),
    toggle,
    selectAll: () => selectAll.mutate(),
    end: () => setIds(null),
  };
}
