import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/common/Button';
import { useIsCompact } from '@/theme/useIsCompact';

import { useHasNfc } from '../hooks/useDeviceAccess';
import { useReaderState, useReaderSupervisor } from '../hooks/useReader';
import type { Scanner } from '../hooks/useScanner';
import { ReaderStatusLine } from './ReaderStatusLine';
import { TypedCodeSheet } from './TypedCodeSheet';

interface ScanSourceBarProps {
  scanner: Scanner;
  /** Another button is the screen's main action. */
  isSecondary?: boolean;
  /** The screen's own action, such as Finish. */
  children?: ReactNode;
}

/** A page's `footer`. Its main button is the reader's when one is in use, and else the camera's. */
export function ScanSourceBar({
  scanner,
  isSecondary,
  children,
}: ScanSourceBarProps): ReactElement {
  const { t } = useTranslation('scanning');
  const supervisor = useReaderSupervisor();
  const reader = useReaderState();
  const hasNfc = useHasNfc();
  const [isTyping, setIsTyping] = useState(false);
  const isCompact = useIsCompact();
  const isCameraOpen = scanner.source === 'camera';
  const isNfcOpen = scanner.source === 'nfc';
  const isReading = reader.status === 'connected' && reader.isReading;
  const usesReader =
    !isCameraOpen && reader.status !== 'disconnected' && reader.status !== 'failed';
  const variant = isSecondary || isCameraOpen ? 'outline' : 'primary';
  const readerLabel = t(isReading ? 'reader.stop' : 'reader.start');
  const cameraAction = {
    label: t(isCameraOpen ? 'camera.close' : 'camera.open'),
    onPress: () => scanner.setSource(isCameraOpen ? null : 'camera'),
  };

  return (
    <View className="flex-1">
      {(!isCameraOpen || reader.status === 'reconnecting') && (
        <View className="-mt-3 flex-row items-center gap-4">
          <ReaderStatusLine />
          {hasNfc && (
            <Button
              variant="link"
              size="small"
              icon={isNfcOpen ? 'close' : 'phone-portrait-outline'}
              label={t('sources.nfc')}
              accessibilityLabel={t(isNfcOpen ? 'nfc.close' : 'nfc.start')}
              onPress={() => scanner.setSource(isNfcOpen ? null : 'nfc')}
            />
          )}
        </View>
      )}
      <View className="flex-row items-center gap-2">
        {usesReader && <IconButton {...cameraAction} size="large" icon="qr-code-outline" />}
        <IconButton
          size="large"
          icon="keypad-outline"
          label={t('typed.title')}
          onPress={() => setIsTyping(true)}
        />
        {usesReader ? (
          <Button
            className="flex-1"
            variant={isReading ? 'accent' : variant}
            icon={isCompact ? undefined : 'radio-outline'}
            label={isCompact && !isReading ? t('reader.startShort') : readerLabel}
            accessibilityLabel={readerLabel}
            isDisabled={reader.status !== 'connected'}
            onPress={() => supervisor.setReadingRequested(!isReading)}
          />
        ) : (
          <Button
            {...cameraAction}
            className="flex-1"
            variant={variant}
            icon={isCompact || isCameraOpen ? undefined : 'qr-code-outline'}
          />
        )}
        {children}
      </View>
      {isTyping && <TypedCodeSheet scanner={scanner} onClose={() => setIsTyping(false)} />}
    </View>
  );
}
