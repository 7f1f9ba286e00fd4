import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceSheet } from '@/components/bluetooth/DeviceSheet';
import { useAdapters } from '@/lib/ports/adapters';
import { useSaveLabelSettings } from '@/warehouse/hooks/useLabelSettings';

interface PrinterPairingSheetProps {
  onPaired?: () => void;
  onClose: () => void;
}

export function PrinterPairingSheet({ onPaired, onClose }: PrinterPairingSheetProps): ReactElement {
  const { t } = useTranslation('labels');
  const { printer } = useAdapters();
  const saveSettings = useSaveLabelSettings();
  return (
    <DeviceSheet
      title={t('printer.pair')}
      hint={t('printer.pairHint')}
      icon="print-outline"
      requestAccess={printer.requestAccess}
      discoverDevices={printer.discoverPrinters}
      onSelect={({ id, name }) => {
        saveSettings({ printer: { id, name } });
        onPaired?.();
      }}
      onClose={onClose}
    />
  );
}
