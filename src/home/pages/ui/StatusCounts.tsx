import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { Tile } from '@/components/common/Tile';
import { useFormatter } from '@/i18n/useFormatter';
import type { Schema } from '@/lib/api/types';
import { useAppNavigation } from '@/navigation/routes';
import { useIsDesk } from '@/theme/useIsDesk';
import { useIsSingleColumn } from '@/theme/useIsSingleColumn';
import { ASSET_STATUSES, type AssetStatus, STATUS_STYLES } from '@/warehouse/helpers/assetSummary';

export function StatusCounts({ counts }: { counts: Schema<'AssetCounts'> }): ReactElement {
  const phoneColumnCount = useIsSingleColumn() ? 1 : 2;
  const columnCount = useIsDesk() ? ASSET_STATUSES.length : phoneColumnCount;
  const rows = Array.from({ length: ASSET_STATUSES.length / columnCount }, (_, index) =>
    ASSET_STATUSES.slice(index * columnCount, (index + 1) * columnCount)
  );
  return (
    <View className="gap-3">
      {rows.map(statuses => (
        <View key={statuses[0]} className="flex-row gap-3">
          {statuses.map(status => (
            <CountCard key={status} status={status} count={counts[status]} />
          ))}
        </View>
      ))}
    </View>
  );
}

function CountCard({ status, count }: { status: AssetStatus; count: number }): ReactElement {
  const { t } = useTranslation('home');
  const { formatNumber } = useFormatter();
  const navigation = useAppNavigation();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Assets', { status })}
      className="flex-1 flex-row flex-wrap-reverse items-center justify-between gap-y-1 rounded-xl border border-border bg-card p-3.5 active:bg-track">
      <View className="min-w-[84px]">
        <Text variant="figure">{formatNumber(count)}</Text>
        <Text variant="detail" color="muted">
          {t(`counts.${status}`)}
        </Text>
      </View>
      <Tile {...STATUS_STYLES[status]} />
    </Pressable>
  );
}
