import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../../dev/testing/renderScreen';
import { FleetPage } from './FleetPage';

async function saveVehicle(capacity, createVehicle) {
  const routes = {
    'GET /vehicles': () => ({ data: { items: [], next_cursor: null } }),
    'POST /vehicles': createVehicle,
  };
  await renderScreen({ Fleet: FleetPage }, { routes });
  fireEvent.press(screen.getByRole('button', { name: 'New vehicle' }));
  fireEvent.changeText(screen.getByLabelText('Plate'), '42-KT-18');
  fireEvent.changeText(screen.getByLabelText('Capacity'), capacity);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test('a capacity that is not a whole number is reported without a request', async () => {
  const createVehicle = jest.fn();

  await saveVehicle('3.5', createVehicle);

  expect(await screen.findByText(/Enter a whole number/)).toBeOnTheScreen();
  expect(createVehicle).not.toHaveBeenCalled();
});

test('a plate that is taken is reported and the input is kept', async () => {
  const message = 'Another vehicle has this plate.';
  const data = { code: 'vehicle_plate_taken', message, fields: { plate: message } };

  await saveVehicle('3500', () => ({ status: 409, data }));

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Capacity')).toHaveDisplayValue('3500');
});
