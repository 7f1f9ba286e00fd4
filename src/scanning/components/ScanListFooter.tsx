import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/common/Button';

import type { Scanner } from '../hooks/useScanner';
import { ScanSourceBar } from './ScanSourceBar';

interface ScanListFooterProps {
  scanner: Scanner;
  /** Saves the collected scans. `false` while there is none. */
  confirmation: Pick<ButtonProps, 'label' | 'isBusy' | 'onPress'> | false;
}

/** The `footer` of a page that collects scans for the user to review. */
export function ScanListFooter({ scanner, confirmation }: ScanListFooterProps): ReactElement {
  return (
    <View className="flex-1 gap-2">
      <View className="flex-row">
        <ScanSourceBar scanner={scanner} isSecondary={confirmation !== false} />
      </View>
      {confirmation && <Button {...confirmation} variant="accent" />}
    </View>
  );
}
