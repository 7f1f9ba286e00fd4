import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../../dev/testing/renderScreen';
import { BatchRegisterPage } from './BatchRegisterPage';

const screens = { BatchRegister: BatchRegisterPage };

test('a collision names the asset that has the code', async () => {
  const duplicates = [{ code: 'MH-0001', asset_id: 'asset-1', asset_name: 'Hazer 1500' }];
  const data = { start_number: 1, items: [{ code: 'MH-0001', dmx: null }], duplicates };

  await renderScreen(screens, { routes: { 'POST /assets/batch/preview': () => ({ data }) } });

  expect(await screen.findByText(/1 code is already in use/)).toBeOnTheScreen();
  expect(screen.getByText('Hazer 1500')).toBeOnTheScreen();
});

test('a footprint above 512 is reported without a request', async () => {
  const createBatch = jest.fn();
  await renderScreen(screens, { routes: { 'POST /assets/batch': createBatch } });
  fireEvent.changeText(screen.getByLabelText('Model'), 'Spot 700');
  fireEvent.press(screen.getByRole('switch', { name: 'DMX addresses' }));
  fireEvent.changeText(screen.getByLabelText('Footprint'), '513');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Enter a whole number from 1 to 512.')).toBeOnTheScreen();
  expect(createBatch).not.toHaveBeenCalled();
});
