import { clsx } from 'clsx';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useAdapters } from '@/lib/ports/adapters';
import { useIsDesk } from '@/theme/useIsDesk';

import type { Scanner } from '../hooks/useScanner';
import { CameraPanel } from './CameraPanel';
import { NfcPanel } from './NfcPanel';
import { ReaderPanel } from './ReaderPanel';
import { TypedCodeSheet } from './TypedCodeSheet';

const HEIGHT_FRACTION = 0.33;
const MAX_HEIGHT = 320;

interface ScanPanelProps {
  scanner: Scanner;
  /** Drops the margin that it has at a desk, because a sheet has its own. */
  isInSheet?: boolean;
  /** Shown at the bottom of the panel, such as the result of the last scan. */
  children?: ReactNode;
}

/**
 * Shows the scanner's source above a list, and nothing when it has none. Every screen that scans
 * mounts it, because it also captures keyboard-mode readers.
 */
export function ScanPanel({ scanner, isInSheet, children }: ScanPanelProps): ReactElement {
  const { t } = useTranslation('scanning');
  const { keyboard } = useAdapters();
  const [isTyping, setIsTyping] = useState(false);
  const height = Math.min(useWindowDimensions().height * HEIGHT_FRACTION, MAX_HEIGHT);
  const hasMargin = useIsDesk() && !isInSheet;
  const fallback = { label: t('typed.title'), onPress: () => setIsTyping(true) };
  const footer = children ? <View className="px-4 pb-3">{children}</View> : null;
  return (
    <>
      {scanner.isActive && <keyboard.Capture onText={text => scanner.keyboardText$.next(text)} />}
      {scanner.source !== null && (
        <View
          className={clsx(
            'overflow-hidden bg-header',
            hasMargin && 'mx-4 mt-2',
            (hasMargin || isInSheet) && 'rounded-xl'
          )}
          style={{ height }}>
          {scanner.source === 'camera' && (
            <CameraPanel scanner={scanner} fallback={fallback} footer={footer} />
          )}
          {scanner.source === 'nfc' && <NfcPanel scanner={scanner} fallback={fallback} />}
          {scanner.source === 'reader' && <ReaderPanel fallback={fallback} />}
          {scanner.source !== 'camera' && footer}
        </View>
      )}
      {isTyping && <TypedCodeSheet scanner={scanner} onClose={() => setIsTyping(false)} />}
    </>
  );
}
