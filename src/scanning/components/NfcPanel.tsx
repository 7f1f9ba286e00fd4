import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LabeledAction } from '@/components/common/Notice';
import { useAdapters } from '@/lib/ports/adapters';

import { useNfcAvailability } from '../hooks/useDeviceAccess';
import type { Scanner } from '../hooks/useScanner';
import { PanelMessage } from './PanelMessage';

interface NfcPanelProps {
  scanner: Scanner;
  fallback: LabeledAction;
}

export function NfcPanel({ scanner, fallback }: NfcPanelProps): ReactElement | null {
  const { t } = useTranslation(['scanning', 'common']);
  const { nfc } = useAdapters();
  const availability = useNfcAvailability();
  const [isStopped, setIsStopped] = useState(false);
  const isReading = scanner.isActive && availability.value === 'available' && !isStopped;
  const { nfcTags$ } = scanner;
  const prompt = t('nfc.ready.message');

  useEffect(() => {
    if (!isReading) {
      return;
    }
    const stop = (): void => setIsStopped(true);
    const subscription = nfc
      .readTags(prompt)
      .subscribe({ next: tag => nfcTags$.next(tag), error: stop, complete: stop });
    return () => subscription.unsubscribe();
  }, [isReading, nfc, nfcTags$, prompt]);

  if (availability.value === null) {
    return null;
  }
  if (availability.value !== 'available') {
    const { openSettings } = nfc;
    const remedy = openSettings
      ? { label: t('openSettings'), onPress: () => openSettings().then(availability.refresh) }
      : { label: t('common:actions.retry'), onPress: availability.refresh };
    return (
      <PanelMessage
        icon="phone-portrait-outline"
        title={t('nfc.disabled.title')}
        message={t('nfc.disabled.message')}
        actions={[remedy, fallback]}
      />
    );
  }
  return (
    <PanelMessage
      icon="phone-portrait-outline"
      title={t(isStopped ? 'nfc.stopped' : 'nfc.ready.title')}
      message={prompt}
      actions={[isStopped && { label: t('nfc.start'), onPress: () => setIsStopped(false) }]}
    />
  );
}
