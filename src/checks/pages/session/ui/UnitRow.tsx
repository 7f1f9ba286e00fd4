import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button, IconButton } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { joinDetails } from '@/helpers/text';
import { useAppNavigation } from '@/navigation/routes';
import type { Scanner } from '@/scanning/hooks/useScanner';
import type { IndexedAsset } from '@/sync/engine/model';
import { useSyncEngine } from '@/sync/hooks/useSyncEngine';

interface UnitRowProps {
  asset: IndexedAsset;
  /** `null` for a user who cannot check an item. */
  scanner: Scanner | null;
}

export const UnitRow = memo(function ({ asset, scanner }: UnitRowProps): ReactElement {
  const { t } = useTranslation('checks');
  const navigation = useAppNavigation();
  const parentCase = useSyncEngine().assets.getAsset(asset.parent_case_id ?? '');
  const whereabouts = joinDetails(
    asset.status === 'maintenance' && t('missing.inMaintenance'),
    asset.status === 'lost' && t('missing.lost'),
    parentCase ? t('missing.inCase', { code: parentCase.code }) : asset.shelf_location
  );
  return (
    <View className="min-h-12 flex-row items-center bg-background pl-1 pr-3.5">
      {scanner && (
        <IconButton
          variant="plain"
          icon="ellipse-outline"
          label={t('missing.checkByHand', { code: asset.code })}
          onPress={() => scanner.typedCodes$.next(asset.code)}
        />
      )}
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Asset', { id: asset.id })}
        className="min-h-11 flex-1 flex-row flex-wrap content-center items-baseline gap-x-3 px-1 active:opacity-70">
        <Text variant="row">{asset.code}</Text>
        <Text variant="detail" color="muted" className="shrink" numberOfLines={1}>
          {whereabouts}
        </Text>
      </Pressable>
      {asset.rfid_epc ? (
        <Button
          variant="link"
          size="small"
          icon="locate-outline"
          label={t('missing.find')}
          accessibilityLabel={t('missing.findItem', { code: asset.code })}
          onPress={() => navigation.navigate('FindItem', { assetId: asset.id })}
        />
      ) : null}
    </View>
  );
});
