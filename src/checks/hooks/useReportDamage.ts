import { useTranslation } from 'react-i18next';

import { askConfirmation } from '@/components/common/overlay.store';
import { type PhotoValue, resolvePhotoUrl } from '@/components/photos/photoValue';
import { isUnreachable } from '@/lib/api/ApiError';
import { useApi } from '@/lib/workspace';
import { useSyncEngine } from '@/sync/hooks/useSyncEngine';

interface DamageDraft {
  note: string;
  photo: PhotoValue;
}

/** Returns a function that queues a damage report. Only its photo needs a connection. */
export function useReportDamage(
  checkId: string,
  assetId: string
): (draft: DamageDraft) => Promise<void> {
  const api = useApi();
  const { checkActions } = useSyncEngine();
  const { t } = useTranslation('checkReports');

  async function uploadPhoto(photo: PhotoValue): Promise<string | null> {
    try {
      return await resolvePhotoUrl(api, photo);
    } catch (error) {
      const isSkipped =
        isUnreachable(error) &&
        (await askConfirmation({
          title: t('damage.offlineTitle'),
          message: t('damage.offlineMessage'),
          confirmLabel: t('damage.skipPhoto'),
        }));
      if (isSkipped) {
        return null;
      }
      throw error;
    }
  }

  return async ({ note, photo }) =>
    checkActions.reportDamage(checkId, {
      asset_id: assetId,
      note,
      photo_url: await uploadPhoto(photo),
    });
}
