import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { Tile } from '@/components/common/Tile';
import { useFormatter } from '@/i18n/useFormatter';
import type { Schema } from '@/lib/api/types';
import { useAppNavigation } from '@/navigation/routes';
import { useIsDesk } from '@/theme/useIsDesk';
import { useIsSingleColumn } from '@/theme/useIsSingleColumn';
import { ASSET_STATUSES, type AssetStatus, STATUS_STYLES } from '@/warehouse/helpers/assetSummary';

export function StatusCounts({ counts }: { counts: Schema<'AssetCounts'> }): ReactElement {
  return <StatusGrid renderCard={status => <CountCard status={status} count={counts[status]} />} />;
}

export function StatusCountsSkeleton(): ReactElement {
  const { t } = useTranslation();
  const card = (
    <Card className="gap-2 p-3.5">
      <View className="h-7 w-2/5 rounded bg-track" />
      <View className="h-3.5 w-3/5 rounded bg-track" />
    </Card>
  );
  return (
    <View accessible role="progressbar" aria-label={t('states.loading')}>
      <StatusGrid renderCard={() => card} />
    </View>
  );
}

function StatusGrid({
  renderCard,
}: {
  renderCard: (status: AssetStatus) => ReactElement;
}): ReactElement {
  const phoneWidthClassName = useIsSingleColumn() ? 'w-full' : 'w-1/2';
  const widthClassName = useIsDesk() ? 'w-1/4' : phoneWidthClassName;
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {ASSET_STATUSES.map(status => (
        <View key={status} className={clsx('p-1.5', widthClassName)}>
          {renderCard(status)}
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
      className="grow flex-row flex-wrap-reverse items-center justify-between gap-y-1 rounded-xl border border-border bg-card p-3.5 active:bg-track">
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
