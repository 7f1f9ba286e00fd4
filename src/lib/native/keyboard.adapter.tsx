import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import type { KeyboardCaptureProps, KeyboardPort } from '@/lib/ports/keyboard.port';

/** React Native has no event for another field losing the focus. */
const FOCUS_CHECK_INTERVAL_MS = 250;
/** Clearing the field during a burst would race with the next key. */
const CLEAR_DELAY_MS = 1000;

/**
 * A phone delivers hardware keys to the focused text field, so an invisible field without a soft
 * keyboard holds the focus whenever no other field does.
 */
function NativeKeyboardCapture({ onText }: KeyboardCaptureProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const previousText = useRef('');
  const clearTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    function claimFocus(): void {
      if (!TextInput.State.currentlyFocusedInput()) {
        inputRef.current?.focus();
      }
    }

    claimFocus();
    const focusTimer = setInterval(claimFocus, FOCUS_CHECK_INTERVAL_MS);
    return () => {
      clearInterval(focusTimer);
      clearTimeout(clearTimer.current);
    };
  }, []);

  function clearText(): void {
    inputRef.current?.clear();
    previousText.current = '';
  }

  function reportNewText(text: string): void {
    onText(text.slice(previousText.current.length));
    previousText.current = text;
    clearTimeout(clearTimer.current);
    clearTimer.current = setTimeout(clearText, CLEAR_DELAY_MS);
  }

  return (
    <TextInput
      ref={inputRef}
      testID="keyboard-capture"
      aria-hidden
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      caretHidden
      contextMenuHidden
      showSoftInputOnFocus={false}
      spellCheck={false}
      submitBehavior="submit"
      onChangeText={reportNewText}
      onSubmitEditing={() => onText('\n')}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  // Android does not focus a view without a size.
  input: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});

export const nativeKeyboard: KeyboardPort = { Capture: NativeKeyboardCapture };
