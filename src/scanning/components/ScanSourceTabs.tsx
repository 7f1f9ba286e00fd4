import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/common/SegmentedControl';

import { useHasNfc } from '../hooks/useDeviceAccess';
import type { PanelSource, Scanner } from '../hooks/useScanner';

interface ScanSourceTabsProps {
  scanner: Scanner;
  isOnHeader?: boolean;
}

/** Chooses what `ScanPanel` shows. A device without NFC has no NFC tab. */
export function ScanSourceTabs({ scanner, isOnHeader }: ScanSourceTabsProps): ReactElement {
  const { t } = useTranslation('scanning');
  const hasNfc = useHasNfc();
  const sources: PanelSource[] = hasNfc ? ['camera', 'nfc', 'reader'] : ['camera', 'reader'];
  return (
    <SegmentedControl
      segments={sources.map(value => ({ value, label: t(`sources.${value}`) }))}
      value={scanner.source ?? 'reader'}
      onChange={scanner.setSource}
      isOnHeader={isOnHeader}
    />
  );
}
