import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { Page } from '@/components/layout/Page';

import { createMemoryServer } from '../../../dev/memoryServer/createMemoryServer';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { ScanSheet } from './ScanSheet';

async function openScanSheet({ nfcAvailability = 'available' } = {}) {
  const onScan = jest.fn(() => 'counted');
  let navigate;
  function Search({ navigation }) {
    const [isOpen, setIsOpen] = useState(false);
    navigate = navigation.navigate;
    return (
      <Page
        title="Search"
        actions={[{ icon: 'scan', label: 'Open', onPress: () => setIsOpen(true) }]}>
        {isOpen && <ScanSheet title="Scan" onScan={onScan} onClose={() => setIsOpen(false)} />}
      </Page>
    );
  }
  const Staff = () => <Page title="Staff" />;
  const { controls } = await renderScreen({ Search, Staff }, { server: createMemoryServer() });
  controls.nfc.setAvailability(nfcAvailability);
  await press('button', 'Open');
  return { ...controls, onScan, navigate };
}

function press(role, name) {
  const control = screen.getByRole(role, { name });
  return act(async () => fireEvent.press(control));
}

test('a device without NFC has no NFC tab', async () => {
  await openScanSheet({ nfcAvailability: 'unsupported' });

  expect(screen.getAllByRole('tab')).toHaveLength(2);
});

test('NFC that was off reads a tag after a visit to the settings', async () => {
  const { nfc, onScan } = await openScanSheet({ nfcAvailability: 'disabled' });
  await press('tab', 'NFC');

  await press('button', 'Open settings');
  act(() => nfc.presentTag('04A224B2'));

  expect(onScan).toHaveBeenCalledWith({ source: 'nfc', tagValue: '04A224B2' });
});

test('a paused camera is released', async () => {
  const { camera } = await openScanSheet();
  expect(camera.isActive()).toBe(true);

  await press('button', 'Pause camera');

  expect(camera.isActive()).toBe(false);
});

test('a covered screen releases the camera and the keyboard', async () => {
  const { camera, keyboard, navigate } = await openScanSheet();

  await act(async () => navigate('Staff'));

  expect([camera.isActive(), keyboard.isCapturing()]).toEqual([false, false]);
});
