import { clsx } from 'clsx';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Animated, Platform, Pressable, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { Icon, type IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { type Tone, TONES } from '@/theme/tones';

const ACTION_WIDTH = 80;
/** A drag becomes a swipe or a scroll in the direction that first passes this distance. */
const DIRECTION_THRESHOLD = 12;
const SETTLE_DURATION_MS = 150;

export interface SwipeAction {
  icon: IconName;
  label: string;
  tone: Tone;
  onPress: () => void;
}

interface SwipeRowProps {
  /** The row closes when a list reuses it for another record. */
  recordId: string;
  /** Shortcuts only: offer each one in another way too, for users who cannot swipe. */
  actions: (SwipeAction | false)[];
  /** Not called while the actions show. */
  onPress?: () => void;
  /** Renders the row, which passes its presses to `handlePress`. */
  children: (handlePress: () => void) => ReactNode;
}

/**
 * A row that reveals actions when it is swiped to the left. It does not use the library's
 * `ReanimatedSwipeable`, which needs a Babel plugin that the web build does not run.
 */
export function SwipeRow({ recordId, actions, onPress, children }: SwipeRowProps): ReactElement {
  const availableActions = actions.filter(action => action !== false);
  const openOffset = -ACTION_WIDTH * availableActions.length;
  const [offset] = useState(() => new Animated.Value(0));
  const [isOpen, setIsOpen] = useState(false);
  const [areActionsMounted, setAreActionsMounted] = useState(false);

  useEffect(() => {
    offset.setValue(0);
    setIsOpen(false);
    setAreActionsMounted(false);
  }, [offset, recordId, openOffset]);

  function settle(shouldOpen: boolean): void {
    setIsOpen(shouldOpen);
    Animated.timing(offset, {
      toValue: shouldOpen ? openOffset : 0,
      duration: SETTLE_DURATION_MS,
      useNativeDriver: Platform.OS !== 'web',
    }).start(({ finished }) => finished && setAreActionsMounted(shouldOpen));
  }

  function handlePress(): void {
    // A browser ends a mouse drag with a click on the row.
    if (!areActionsMounted) {
      onPress?.();
    }
  }

  const getOffset = (translationX: number): number =>
    Math.min(Math.max((isOpen ? openOffset : 0) + translationX, openOffset), 0);

  const gesture = usePanGesture({
    enabled: availableActions.length > 0,
    disableReanimated: true,
    activeOffsetX: [-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD],
    failOffsetY: [-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD],
    onActivate: () => setAreActionsMounted(true),
    onUpdate: ({ translationX }) => offset.setValue(getOffset(translationX)),
    onDeactivate: ({ translationX }) => settle(getOffset(translationX) < openOffset / 2),
  });

  return (
    <View className="overflow-hidden">
      {areActionsMounted && (
        <View className="absolute inset-y-0 right-0 flex-row">
          {availableActions.map(action => (
            <ActionButton key={action.label} action={action} onPressed={() => settle(false)} />
          ))}
        </View>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={{ transform: [{ translateX: offset }] }}>
          <View className="bg-card">{children(handlePress)}</View>
          {areActionsMounted && (
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={() => settle(false)}
              className="absolute inset-0"
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

function ActionButton({
  action,
  onPressed,
}: {
  action: SwipeAction;
  onPressed: () => void;
}): ReactElement {
  const { color, tintClassName } = TONES[action.tone];
  return (
    <Pressable
      role="button"
      onPress={() => {
        onPressed();
        action.onPress();
      }}
      className={clsx('items-center justify-center gap-1 active:opacity-70', tintClassName)}
      style={{ width: ACTION_WIDTH }}>
      <Icon name={action.icon} color={color} />
      <Text variant="pill" color={color} numberOfLines={1}>
        {action.label}
      </Text>
    </Pressable>
  );
}
