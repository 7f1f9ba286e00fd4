import { useMutation } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { askConfirmation, showToast } from '@/components/common/overlay.store';
import { showErrorToast } from '@/components/common/showErrorToast';
import { PendingOperationsError } from '@/sync/engine/checks/checkActions';
import type { CheckState } from '@/sync/engine/checks/checkState';
import type { CheckKind } from '@/sync/engine/model';
import { useSyncEngine } from '@/sync/hooks/useSyncEngine';

interface EndCheckActions {
  finish: () => void;
  cancel: () => void;
  isFinishing: boolean;
}

/** Asks before finishing or cancelling. The screen follows the check's status afterwards. */
export function useEndCheck(check: CheckState, kind: CheckKind): EndCheckActions {
  const { t } = useTranslation('checks');
  const engine = useSyncEngine();
  const { checkActions, checkPresence } = engine;

  const options = {
    meta: { handlesError: true },
    onError(error: Error): void {
      const { isOnline, pendingCount } = engine.getStatus();
      if (!isOnline) {
        showToast(t('finish.needsConnection'), 'warning');
      } else if (error instanceof PendingOperationsError) {
        showToast(t('finish.stillSending', { count: pendingCount }), 'warning');
      } else {
        showErrorToast(error);
      }
    },
  };

  const finishing = useMutation({
    ...options,
    async mutationFn() {
      // The question is about the latest counts and participants.
      await checkActions.sendQueue();
      const otherParticipants = await checkPresence.listUnsyncedParticipants(check);
      const warnings = otherParticipants.map(({ name }) =>
        t('finish.unsyncedParticipant', { name: name ?? t('participants.unnamed') })
      );
      const isConfirmed = await askConfirmation({
        title: t(`finish.title.${kind}`),
        message: [describeResult(check, kind, t), ...new Set(warnings)].join('\n\n'),
        confirmLabel: t(`finish.confirm.${kind}`),
        cancelLabel: t('finish.keepScanning'),
      });
      if (isConfirmed) {
        await checkActions.finishCheck(check.id);
      }
    },
  });

  const cancelling = useMutation({
    ...options,
    async mutationFn() {
      const isConfirmed = await askConfirmation({
        title: t('cancel.title'),
        message: t('cancel.message', { count: check.getProgress().checkedCount }),
        confirmLabel: t('cancel.action'),
        cancelLabel: t('finish.keepScanning'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await checkActions.cancelCheck(check.id);
      }
    },
  });

  return {
    finish: finishing.mutate,
    cancel: cancelling.mutate,
    isFinishing: finishing.isPending,
  };
}

function describeResult(check: CheckState, kind: CheckKind, t: TFunction<'checks'>): string {
  const { checkedCount, expectedCount } = check.getProgress();
  const missingCount = expectedCount - checkedCount;
  const uncountedCount = check.tally.uncounted.size;
  return [
    t('finish.checked', { checkedCount, expectedCount }),
    missingCount > 0 && t(`finish.missing.${kind}`, { count: missingCount }),
    uncountedCount > 0 && t('finish.uncounted', { count: uncountedCount }),
  ]
    .filter(Boolean)
    .join(' ');
}
