import { type ReactElement, useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PaletteScope, usePalette } from '@/theme/PaletteScope';

import { Button } from './Button';
import { Notice } from './Notice';
import {
  answerConfirmation,
  type Confirmation,
  hideToast,
  type Toast,
  useOverlayStore,
} from './overlay.store';
import { Text } from './Text';

const TOAST_DURATION_MS = 4000;
/** Clears the tab bar and the bottom bar. */
const TOAST_BOTTOM_OFFSET = 104;
const SHADOW_ALPHA_HEX = '33';

/**
 * Shows toasts and confirmations. The app and each sheet mount one, because iOS draws a modal
 * above the app's views and presents a second modal only from within the first.
 */
export function OverlayHost(): ReactElement | null {
  const hostId = useId();
  const { toast, confirmation, hostIds } = useOverlayStore();
  useEffect(() => {
    useOverlayStore.setState(state => ({ hostIds: [...state.hostIds, hostId] }));
    return () =>
      useOverlayStore.setState(state => ({ hostIds: state.hostIds.filter(id => id !== hostId) }));
  }, [hostId]);

  if (hostIds[hostIds.length - 1] !== hostId) {
    return null;
  }
  return (
    <>
      {toast && <ToastView toast={toast} />}
      {confirmation && <ConfirmationDialog confirmation={confirmation} />}
    </>
  );
}

function ToastView({ toast }: { toast: Toast }): ReactElement {
  const bottom = useSafeAreaInsets().bottom + TOAST_BOTTOM_OFFSET;
  useEffect(() => {
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  const boxShadow = `0 6px 20px ${usePalette().ink}${SHADOW_ALPHA_HEX}`;
  const { action } = toast;
  const closingAction = action && {
    label: action.label,
    onPress() {
      hideToast();
      action.onPress();
    },
  };
  return (
    <View
      pointerEvents={action ? 'box-none' : 'none'}
      className="absolute inset-x-4 items-center"
      style={{ bottom }}>
      <View
        className="w-full max-w-[480px] rounded-xl border border-input-border bg-card"
        style={{ boxShadow }}>
        <Notice {...toast} action={closingAction} />
      </View>
    </View>
  );
}

function ConfirmationDialog({ confirmation }: { confirmation: Confirmation }): ReactElement {
  const { t } = useTranslation();
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t('actions.cancel'),
    isDestructive,
  } = confirmation;
  const cancel = (): void => answerConfirmation(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={cancel}>
      <PaletteScope
        palette={usePalette()}
        className="flex-1 items-center justify-center bg-ink/60 p-6">
        <View className="max-h-[90%] w-full max-w-[400px] rounded-2xl border border-border bg-card p-5">
          <ScrollView alwaysBounceVertical={false}>
            <Text role="heading" aria-level={2} variant="title">
              {title}
            </Text>
            <Text color="muted" className="mt-2">
              {message}
            </Text>
          </ScrollView>
          <View className="mt-5 flex-col-reverse gap-2">
            <Button variant="outline" label={cancelLabel} onPress={cancel} />
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => answerConfirmation(true)}
            />
          </View>
        </View>
      </PaletteScope>
    </Modal>
  );
}
