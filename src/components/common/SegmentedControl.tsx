import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { ColorName } from '@/theme/palette';
import { useIsSingleColumn } from '@/theme/useIsSingleColumn';

import { Text } from './Text';

export interface Segment<Value> {
  value: Value;
  label: string;
  /** The label's colour while the segment is not selected. */
  color?: ColorName;
}

interface SegmentedControlProps<Value> {
  segments: Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  isOnHeader?: boolean;
}

export function SegmentedControl<Value extends string>(
  props: SegmentedControlProps<Value>
): ReactElement {
  const { segments, value, onChange, isOnHeader } = props;
  const idleColor = isOnHeader ? 'on-header-muted' : 'muted';
  const isSingleColumn = useIsSingleColumn();
  return (
    <View
      role="tablist"
      className={clsx(
        'flex-row flex-wrap rounded-xl',
        isOnHeader ? 'bg-on-header/10' : 'bg-track'
      )}>
      {segments.map(segment => {
        const isSelected = segment.value === value;
        return (
          <Pressable
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(segment.value)}
            className={clsx(
              'min-h-11 p-[3px] active:opacity-70',
              isSingleColumn ? 'max-w-full grow' : 'flex-1'
            )}>
            <View
              className={clsx('grow justify-center rounded-[9px] px-1', isSelected && 'bg-thumb')}>
              <Text
                variant="label"
                color={isSelected ? 'foreground' : (segment.color ?? idleColor)}
                className="text-center">
                {segment.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
