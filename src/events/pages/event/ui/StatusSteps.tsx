import { useIsCompact } from '@/theme/useIsCompact';
import clsx from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/common/Text';

const STEPS = ['planned', 'dispatched', 'live', 'returned', 'closed'] as const;

export function StatusSteps({ status }: { status: (typeof STEPS)[number] }): ReactElement {
  const { t } = useTranslation('events');

  const showsAllLabels = !useIsCompact();
  const currentIndex = STEPS.indexOf(status);
  return (
    <View
      accessible
      role="img"
      aria-label={`${t('fields.status')}: ${t(`statuses.${status}`)}`}
      className="flex-row gap-1">
      {STEPS.map((step, index) => (
        <View key={step} className={clsx('gap-1.5', step === status ? 'min-w-[19%]' : 'flex-1')}>
          <View
            className={clsx(
              'h-1 rounded-full',
              index <= currentIndex ? 'bg-accent' : 'bg-on-header/20'
            )}
          />
          <Text
            variant={step === status ? 'pill' : 'caption'}
            color={step === status ? 'on-header' : 'on-header-muted'}
            numberOfLines={1}>
            {(showsAllLabels || step === status) && t(`statuses.${step}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
