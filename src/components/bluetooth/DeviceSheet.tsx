import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { defer, EMPTY, type Observable, switchMap, takeUntil, timer } from 'rxjs';

import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { Tile } from '@/components/common/Tile';
import type { BluetoothAccess, BluetoothDevice } from '@/lib/ports/bluetooth.port';
import { usePalette } from '@/theme/PaletteScope';

import { BluetoothAccessNotice } from './BluetoothAccessNotice';

/** Scanning drains the battery. It also outlasts a browser's chooser in most cases. */
const DISCOVERY_DURATION_MS = 60_000;

interface DeviceSource {
  /** Both functions must be stable, since a change restarts the search. */
  requestAccess: () => Promise<BluetoothAccess>;
  discoverDevices: () => Observable<BluetoothDevice>;
}

interface DeviceSheetProps extends DeviceSource {
  title: string;
  /** How to make the device discoverable. */
  hint: string;
  icon: IconName;
  onSelect: (device: BluetoothDevice) => void;
  onClose: () => void;
}

interface Discovery {
  devices: BluetoothDevice[];
  access: BluetoothAccess;
  status: 'searching' | 'ended' | 'failed';
  restart: () => void;
}

function useDiscovery({ requestAccess, discoverDevices }: DeviceSource): Discovery {
  const [attempt, setAttempt] = useState(0);
  const [devices, setDevices] = useState<BluetoothDevice[]>([]);
  const [access, setAccess] = useState<BluetoothAccess>('granted');
  const [status, setStatus] = useState<Discovery['status']>('searching');

  useEffect(() => {
    setDevices([]);
    setStatus('searching');
    const subscription = defer(requestAccess)
      .pipe(
        switchMap(result => {
          setAccess(result);
          return result === 'granted' ? discoverDevices() : EMPTY;
        }),
        takeUntil(timer(DISCOVERY_DURATION_MS))
      )
      .subscribe({
        next: device => setDevices(previous => [...previous, device]),
        error: () => setStatus('failed'),
        complete: () => setStatus('ended'),
      });
    return () => subscription.unsubscribe();
  }, [requestAccess, discoverDevices, attempt]);
  return { devices, access, status, restart: () => setAttempt(attempt + 1) };
}

/** Lists nearby Bluetooth devices to pair with. */
export function DeviceSheet(props: DeviceSheetProps): ReactElement {
  const { title, hint, icon, onSelect, onClose } = props;
  const { t } = useTranslation('hardware');
  const palette = usePalette();
  const { devices, access, status, restart } = useDiscovery(props);
  return (
    <Sheet title={title} onClose={onClose}>
      {access === 'granted' ? (
        <Text color="muted">{hint}</Text>
      ) : (
        <BluetoothAccessNotice problem={access} />
      )}
      {devices.length > 0 && (
        <RowGroup>
          {devices.map(device => (
            <Row
              key={device.id}
              title={device.name ?? t('bluetooth.unnamed')}
              leading={<Tile icon={icon} />}
              onPress={() => {
                onClose();
                onSelect(device);
              }}
            />
          ))}
        </RowGroup>
      )}
      {status === 'failed' && <Notice tone="danger" message={t('bluetooth.searchFailed')} />}
      {status === 'ended' && access === 'granted' && devices.length === 0 && (
        <Notice tone="neutral" message={t('bluetooth.noneFound')} />
      )}
      {status === 'searching' ? (
        <View role="status" className="min-h-[52px] flex-row items-center justify-center gap-2">
          <ActivityIndicator aria-hidden color={palette.muted} />
          <Text color="muted">{t('bluetooth.searching')}</Text>
        </View>
      ) : (
        <Button variant="outline" label={t('bluetooth.searchAgain')} onPress={restart} />
      )}
    </Sheet>
  );
}
