import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsCompact } from '@/theme/useIsCompact';

import { Text } from './Text';

interface StepBarProps {
  /** Names what the steps belong to, for a screen reader. */
  label: string;
  stepLabels: string[];
  currentIndex: number;
}

/** Progress through fixed steps, for a header. A small phone names only the current step. */
export function StepBar({ label, stepLabels, currentIndex }: StepBarProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${stepLabels[currentIndex]}`}
      className="flex-row gap-1">
      {stepLabels.map((stepLabel, index) => {
        const isCurrent = index === currentIndex;
        return (
          <View
            key={stepLabel}
            className={clsx('gap-1.5', !isCurrent && 'flex-1')}
            style={isCurrent && { minWidth: `${95 / stepLabels.length}%` }}>
            <View
              className={clsx(
                'h-1 rounded-full',
                index <= currentIndex ? 'bg-accent' : 'bg-on-header/20'
              )}
            />
            <Text
              variant={isCurrent ? 'pill' : 'caption'}
              color={isCurrent ? 'on-header' : 'on-header-muted'}
              numberOfLines={1}>
              {(isCurrent || !isCompact) && stepLabel}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
