import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { askConfirmation } from '@/components/common/overlay.store';
import { hasErrorCode } from '@/lib/api/ApiError';
import { useApi } from '@/lib/workspace';
import type { ScanSource } from '@/sync/engine/model';
import { useResolveTag } from '@/sync/hooks/useAssetIndex';
import { saveTagAssignment } from '@/warehouse/api/tags.api';
import type { AssetSummary } from '@/warehouse/helpers/assetSummary';
import type { TagMethod } from '@/warehouse/tagging/model';

export interface AssignableTag {
  method: TagMethod;
  /** The EPC or the UID. */
  value: string;
}

/** Returns `null` for a code or a link, which is not a chip's id and cannot be stored as a tag. */
export function toAssignableTag(source: ScanSource, value: string): AssignableTag | null {
  const isChipId = (source === 'rfid' || source === 'nfc') && !value.includes('/');
  return isChipId ? { method: source, value } : null;
}

/** Gives `tag` to an asset. The result is `false` when the user declines to replace or take a tag. */
export function useAssignTag(tag: AssignableTag): UseMutationResult<boolean, Error, AssetSummary> {
  const { t } = useTranslation('assets');
  const api = useApi();
  const resolveTag = useResolveTag();
  const [keyPrefix] = useState(() => createUuid());

  async function saveTag(assetId: string, isTakeOver: boolean): Promise<boolean> {
    const { method, value } = tag;
    const assignment = { assetId, method, tag: { value, tid: null }, isTakeOver };
    await saveTagAssignment(api, assignment, `${keyPrefix}:${assetId}:${isTakeOver}`);
    return true;
  }

  async function assignTag({ id, code, rfid_epc, nfc_uid }: AssetSummary): Promise<boolean> {
    // An earlier attempt succeeded, and its response was lost.
    if (resolveTag(tag.value)?.id === id) {
      return true;
    }
    const hasTag = Boolean(tag.method === 'rfid' ? rfid_epc : nfc_uid);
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
