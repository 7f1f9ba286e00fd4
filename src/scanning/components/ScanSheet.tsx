import type { ReactElement, ReactNode } from 'react';

import { Sheet } from '@/components/common/Sheet';

import { type ScannerOptions, useScanner } from '../hooks/useScanner';
import { ScanPanel } from './ScanPanel';
import { ScanSourceTabs } from './ScanSourceTabs';

interface ScanSheetProps {
  title: string;
  onScan: ScannerOptions['onScan'];
  onClose: () => void;
  /** Below the panel, such as the result of the last scan. */
  children?: ReactNode;
}

/** Scans from any source on a screen that has no scanner of its own. */
export function ScanSheet({ title, onScan, onClose, children }: ScanSheetProps): ReactElement {
  const scanner = useScanner({ onScan, initialSource: 'camera' });
  return (
    <Sheet title={title} onClose={onClose}>
      <ScanSourceTabs scanner={scanner} />
      <ScanPanel isInSheet scanner={scanner} />
      {children}
    </Sheet>
  );
}
