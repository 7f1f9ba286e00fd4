import { clsx } from 'clsx';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/common/Button';
import type { LabeledAction } from '@/components/common/Notice';
import { useAdapters } from '@/lib/ports/adapters';

import { useCameraAccess } from '../hooks/useDeviceAccess';
import type { Scanner } from '../hooks/useScanner';
import { PanelMessage } from './PanelMessage';

const FRAME_CORNER_CLASS_NAMES = [
  'left-0 top-0 rounded-tl-2xl border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-2xl border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-2xl border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-2xl border-b-4 border-r-4',
];

interface CameraPanelProps {
  scanner: Scanner;
  fallback: LabeledAction;
  /** Lies over the preview, and stands below a message. */
  footer: ReactNode;
}

export function CameraPanel({ scanner, fallback, footer }: CameraPanelProps): ReactElement | null {
  const { t } = useTranslation(['scanning', 'common']);
  const { camera, device } = useAdapters();
  const access = useCameraAccess();
  const [hasFailed, setHasFailed] = useState(false);
  const [isPaused, setIsPaused] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasTorch, setHasTorch] = useState(false);

  useEffect(() => {
    if (access.value === 'granted') {
      void camera.hasTorch().then(setHasTorch);
    }
  }, [access.value, camera]);

  if (access.value === null) {
    return null;
  }
  if (access.value !== 'granted' || hasFailed) {
    const problem = access.value === 'granted' ? 'failed' : access.value;
    const remedy =
      problem === 'denied' && device.openSettings
        ? { label: t('openSettings'), onPress: device.openSettings }
        : {
            label: t('common:actions.retry'),
            onPress: () => {
              setHasFailed(false);
              access.refresh();
            },
          };
    return (
      <>
        <PanelMessage
          icon="videocam-off-outline"
          title={t(`camera.${problem}.title`)}
          message={t(`camera.${problem}.message`)}
          actions={[problem !== 'unavailable' && remedy, fallback]}
        />
        {footer}
      </>
    );
  }
  return (
    <View className="flex-1">
      <camera.View
        isActive={scanner.isActive && !isPaused}
        isTorchOn={isTorchOn}
        onCodeRead={code => scanner.cameraCodes$.next(code)}
        onError={() => setHasFailed(true)}
      />
      <View className={clsx('absolute inset-0', isPaused && 'bg-header')}>
        {isPaused ? (
          <PanelMessage
            icon="pause"
            title={t('camera.paused.title')}
            message={t('camera.paused.message')}
          />
        ) : (
          <AimingFrame />
        )}
        {footer}
      </View>
      <View className="absolute right-4 top-4 gap-2">
        {hasTorch && (
          <View className="rounded-xl bg-header/70">
            <IconButton
              icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
              label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
              variant={isTorchOn ? 'accent' : 'header'}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </View>
        )}
        <View className="rounded-xl bg-header/70">
          <IconButton
            icon={isPaused ? 'play-outline' : 'pause-outline'}
            label={t(isPaused ? 'camera.resume' : 'camera.pause')}
            variant={isPaused ? 'accent' : 'header'}
            onPress={() => setIsPaused(!isPaused)}
          />
        </View>
      </View>
    </View>
  );
}

function AimingFrame(): ReactElement {
  return (
    <View className="flex-1 items-center justify-center">
      <View className="aspect-square h-[70%]">
        {FRAME_CORNER_CLASS_NAMES.map(className => (
          <View
            key={className}
            className={clsx('absolute h-1/4 w-1/4 border-on-header-accent', className)}
          />
        ))}
      </View>
    </View>
  );
}
