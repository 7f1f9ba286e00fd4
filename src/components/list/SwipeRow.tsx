import { clsx } from 'clsx';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, type IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { type Tone, TONES } from '@/theme/tones';

export interface SwipeAction {
  icon: IconName;
  label: string;
  tone: Tone;
  onPress: () => void;
}

interface SwipeRowProps {
  /** The row closes when a list reuses it for another record. */
  recordId: string;
  /** Shortcuts, hidden from screen readers: offer each one on the record's screen too. */
  actions: (SwipeAction | false)[];
  children: ReactNode;
}

/** A row that reveals actions when it is swiped to the left. */
export function SwipeRow({ recordId, actions, children }: SwipeRowProps): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  useEffect(() => swipeable.current?.reset(), [recordId]);

  function renderAction({ icon, label, tone, onPress }: SwipeAction): ReactElement {
    const { color, tintClassName } = TONES[tone];
    return (
      <Pressable
        key={label}
        tabIndex={-1}
        onPress={() => {
          swipeable.current?.close();
          onPress();
        }}
        className={clsx('w-20 items-center justify-center gap-1 active:opacity-70', tintClassName)}>
        <Icon name={icon} color={color} />
        <Text variant="pill" color={color} numberOfLines={1}>
          {label}
        </Text>
      </Pressable>
    );
  }

  return (
    <Swipeable
      ref={swipeable}
      enabled={actions.some(Boolean)}
      overshootRight={false}
      renderRightActions={() => (
        <View aria-hidden className="flex-row">
          {actions.map(action => action && renderAction(action))}
        </View>
      )}>
      <View className="bg-card">{children}</View>
    </Swipeable>
  );
}
