import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { askConfirmation, showToast } from '@/components/common/overlay.store';
import type { Schema } from '@/lib/api/types';
import { useApi } from '@/lib/workspace';

import { markMissingAsLost } from '../api/checks.api';

export interface Loss {
  input: Schema<'LossInput'>;
  /** The number of assets and bulk units, for the confirmation. */
  count: number;
}

/** Asks first. */
export function useMarkAsLost(id: string): { markAsLost(loss: Loss): void; isPending: boolean } {
  const api = useApi();
  const { t } = useTranslation('checkReports');
  const { mutate, isPending } = useMutation({
    mutationFn: (input: Loss['input']) => markMissingAsLost(api, id, input),
    onSuccess: result =>
      showToast(t('loss.done', { count: result.lost_asset_count + result.lost_bulk_quantity })),
  });

  async function markAsLost({ input, count }: Loss): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('loss.title', { count }),
      message: t(input.model_ids?.length ? 'loss.bulkMessage' : 'loss.message'),
      confirmLabel: t('loss.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate(input);
    }
  }
  return { markAsLost, isPending };
}
