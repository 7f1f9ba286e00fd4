import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { askConfirmation } from '@/components/common/overlay.store';
import { hasErrorCode } from '@/lib/api/ApiError';
import { useApi } from '@/lib/workspace';
import { setNfcTag, setRfidTag } from '@/warehouse/api/assets.api';
import type { AssetSummary } from '@/warehouse/helpers/assetSummary';

export interface AssignableTag {
  kind: 'rfid' | 'nfc';
  /** The EPC or the UID. */
  value: string;
}

/** Gives `tag` to an asset. The result is `false` when the user declines to replace or take a tag. */
export function useAssignTag(tag: AssignableTag): UseMutationResult<boolean, Error, AssetSummary> {
  const { t } = useTranslation(['assets', 'common']);
  const api = useApi();

  async function saveTag(id: string, take_over: boolean): Promise<boolean> {
    await (tag.kind === 'rfid'
      ? setRfidTag(api, id, { rfid_epc: tag.value, take_over })
      : setNfcTag(api, id, { nfc_uid: tag.value, take_over }));
    return true;
  }

  async function assignTag({ id, code, rfid_epc, nfc_uid }: AssetSummary): Promise<boolean> {
    const hasTag = Boolean(tag.kind === 'rfid' ? rfid_epc : nfc_uid);
    const replacement = {
      title: t('assign.replaceTitle', { code }),
      message: t('assign.replaceMessage'),
      confirmLabel: t('assign.replace'),
    };
    if (hasTag && !(await askConfirmation(replacement))) {
      return false;
    }
    try {
      return await saveTag(id, false);
    } catch (error) {
      if (!hasErrorCode(error, 'tag_in_use')) {
        throw error;
      }
      const takeOver = {
        title: t('assign.takeOverTitle', { code }),
        message: error.message,
        confirmLabel: t('actions.move'),
      };
      return (await askConfirmation(takeOver)) && saveTag(id, true);
    }
  }

  return useMutation({ mutationFn: assignTag });
}
