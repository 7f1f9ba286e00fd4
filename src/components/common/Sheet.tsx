import { clsx } from 'clsx';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PaletteScope } from '@/theme/PaletteScope';
import { useIsDesk } from '@/theme/useIsDesk';
import { useThemePalette } from '@/theme/useThemePalette';

import { IconButton } from './Button';
import { OverlayHost } from './OverlayHost';
import { Text } from './Text';

const ENTER_DURATION_MS = 180;
const ENTER_DISTANCE = 48;

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Buttons below the content. */
  footer?: ReactNode;
  /** Gives the sheet a fixed height and no scroll view, for content that is a list. */
  hasList?: boolean;
}

/** A bottom sheet, or a dialog at desk width. It is open while it is mounted. */
export function Sheet({ title, onClose, children, footer, hasList }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const insets = useSafeAreaInsets();
  const translateY = useEnterOffset();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}>
      <PaletteScope palette={useThemePalette()} className="flex-1 bg-ink/60">
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
          <Animated.View
            pointerEvents="box-none"
            style={[
              styles.fill,
              isDesk ? styles.centered : styles.bottom,
              { marginTop: insets.top, transform: [{ translateY }] },
            ]}>
            <View
              className={clsx(
                'max-h-[92%] w-full border-border bg-background',
                isDesk ? 'max-w-[560px] rounded-2xl border' : 'rounded-t-2xl border-t',
                hasList && 'h-[80%]'
              )}
              style={{ paddingBottom: insets.bottom }}>
              <View className="flex-row items-center gap-2 py-2 pl-4 pr-2">
                <Text
                  role="heading"
                  aria-level={2}
                  variant="section"
                  numberOfLines={2}
                  className="flex-1">
                  {title}
                </Text>
                <IconButton
                  icon="close"
                  variant="plain"
                  label={t('actions.close')}
                  onPress={onClose}
                />
              </View>
              {hasList ? (
                <View className="flex-1">{children}</View>
              ) : (
                <ScrollView keyboardShouldPersistTaps="handled">
                  <View className="gap-3 px-4 pb-4">{children}</View>
                </ScrollView>
              )}
              {footer ? <View className="flex-row gap-2 px-4 pb-4 pt-2">{footer}</View> : null}
            </View>
          </Animated.View>
        </KeyboardAvoidingView>
        <OverlayHost />
      </PaletteScope>
    </Modal>
  );
}

/** The modal itself is not animated, because iOS cannot present one while another is leaving. */
function useEnterOffset(): Animated.Value {
  const [offset] = useState(() => new Animated.Value(ENTER_DISTANCE));
  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    const animation = Animated.timing(offset, {
      toValue: 0,
      duration: ENTER_DURATION_MS,
      useNativeDriver,
    });
    animation.start();
    return () => animation.stop();
  }, [offset]);
  return offset;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bottom: { justifyContent: 'flex-end' },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
