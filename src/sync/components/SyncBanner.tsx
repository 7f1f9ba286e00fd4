import { useRoute } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Text } from '@/components/common/Text';
import { useAppNavigation } from '@/navigation/routes';
import type { ColorName } from '@/theme/palette';

import type { SyncStatus } from '../engine/syncEngine';
import { useOutbox } from '../hooks/useOutbox';
import { useRenderOnChange } from '../hooks/useRenderOnChange';
import { useSyncEngine } from '../hooks/useSyncEngine';

/** Fewer operations than this leave within a moment, and a banner would only flicker. */
const MIN_VISIBLE_BACKLOG = 500;

/** Together with a check's count and list, the banner stays below ten renders a second. */
const MIN_UPDATE_INTERVAL_MS = 500;

const STYLES = {
  offline: { className: 'bg-offline', color: 'on-accent' },
  danger: { className: 'bg-danger-tint', color: 'danger' },
  info: { className: 'bg-info-tint', color: 'info' },
} satisfies Record<string, { className: string; color: ColorName }>;

interface Banner {
  message: string;
  icon: IconName;
  style: keyof typeof STYLES;
}

/** Says when the device is offline, behind or has rejected changes, and opens their list. */
export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation('sync');
  const navigation = useAppNavigation();
  const isListOpen = useRoute().name === 'PendingOperations';
  const engine = useSyncEngine();
  const outbox = useOutbox();

  function getStatus(): SyncStatus {
    const engineStatus = engine.getStatus();
    return {
      ...engineStatus,
      pendingCount: engineStatus.pendingCount + outbox.listPending().length,
    };
  }

  const status = getStatus();
  const banner = chooseBanner(status, t);
  useRenderOnChange(engine.statusChanged$, {
    minIntervalMs: MIN_UPDATE_INTERVAL_MS,
    shouldRender: () => chooseBanner(getStatus(), t)?.message !== banner?.message,
  });
  if (banner === null) {
    return null;
  }
  const { className, color } = STYLES[banner.style];
  return (
    <>
      <Pressable
        role="button"
        disabled={isListOpen}
        onPress={() => navigation.navigate('PendingOperations')}
        className={clsx('min-h-11 flex-row items-center gap-2 px-4 active:opacity-70', className)}>
        <Icon name={banner.icon} color={color} />
        <Text variant="row" color={color} className="flex-1 py-2">
          {banner.message}
        </Text>
        {!isListOpen && <Icon name="chevron-forward" size={18} color={color} />}
      </Pressable>
      {isDownloading(status) && (
        <ProgressBar
          label={banner.message}
          value={status.loadedAssetCount}
          max={status.totalAssetCount ?? 0}
          color="info"
          height={3}
        />
      )}
    </>
  );
}

function isDownloading({ phase, totalAssetCount, isOnline }: SyncStatus): boolean {
  return isOnline && phase === 'downloading' && totalAssetCount !== null;
}

function chooseBanner(status: SyncStatus, t: TFunction<'sync'>): Banner | null {
  const { pendingCount, rejectedCount, loadedAssetCount, totalAssetCount } = status;
  if (status.isStorageFailing) {
    return { message: t('banner.storageFailing'), icon: 'alert-circle-outline', style: 'danger' };
  }
  if (!status.isOnline) {
    const message = t('banner.offline', { pendingCount });
    return { message, icon: 'cloud-offline-outline', style: 'offline' };
  }
  if (rejectedCount > 0) {
    const message = t('banner.rejected', { count: rejectedCount });
    return { message, icon: 'alert-circle-outline', style: 'danger' };
  }
  if (isDownloading(status)) {
    const total = totalAssetCount ?? 0;
    const message = t('banner.downloading', { loaded: Math.min(loadedAssetCount, total), total });
    return { message, icon: 'cloud-download-outline', style: 'info' };
  }
  if (pendingCount >= MIN_VISIBLE_BACKLOG) {
    const message = t('banner.sending', { pendingCount });
    return { message, icon: 'cloud-upload-outline', style: 'info' };
  }
  return null;
}
