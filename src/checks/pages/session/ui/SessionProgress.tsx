import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/common/ProgressBar';
import { Text } from '@/components/common/Text';
import { useFormatter } from '@/i18n/useFormatter';

interface SessionProgressProps {
  checkedCount: number;
  expectedCount: number;
  /** The count stands beside the title. */
  isCompact: boolean;
}

export function SessionCount(props: SessionProgressProps): ReactElement {
  const { checkedCount, expectedCount, isCompact } = props;
  const { formatNumber } = useFormatter();
  return (
    <Text variant={isCompact ? 'figure' : 'display'} color="on-header" maxFontSizeMultiplier={1.3}>
      {formatNumber(checkedCount)}
      <Text
        variant={isCompact ? 'row' : 'title'}
        color="on-header-muted"
        className="tracking-normal">
        {` / ${formatNumber(expectedCount)}`}
      </Text>
    </Text>
  );
}

export function SessionProgress(props: SessionProgressProps): ReactElement {
  const { checkedCount, expectedCount, isCompact } = props;
  const { t } = useTranslation('checks');
  const missingCount = expectedCount - checkedCount;
  return (
    <View className="gap-1">
      {!isCompact && (
        <View className="-mt-1 flex-row flex-wrap items-baseline justify-between gap-x-3">
          <SessionCount {...props} />
          {expectedCount > 0 && (
            <Text variant="button" color="on-header-accent">
              {missingCount > 0
                ? t('session.toGo', { total: missingCount })
                : t('session.complete')}
            </Text>
          )}
        </View>
      )}
      <ProgressBar
        isOnHeader
        label={t('session.progress')}
        value={checkedCount}
        max={expectedCount}
      />
    </View>
  );
}
