import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../../dev/testing/renderScreen';
import { ClientFormPage } from './ClientFormPage';

function saveClient(name) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test('a blank name is reported without a request', async () => {
  const createClient = jest.fn();
  await renderScreen({ ClientForm: ClientFormPage }, { routes: { 'POST /clients': createClient } });

  saveClient('  ');

  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
  expect(createClient).not.toHaveBeenCalled();
});

test('a field error of the server is shown', async () => {
  const data = { code: 'invalid_field', message: '', fields: { email: 'Enter a valid address.' } };
  const routes = { 'POST /clients': () => ({ status: 422, data }) };
  await renderScreen({ ClientForm: ClientFormPage }, { routes });

  saveClient('Beacon Hall');

  expect(await screen.findByText('Enter a valid address.')).toBeOnTheScreen();
});

test('the bottom bar says that a field is invalid', async () => {
  await renderScreen({ ClientForm: ClientFormPage });

  saveClient('');

  expect(await screen.findByText('Not saved. Correct the marked fields.')).toBeOnTheScreen();
});

test('the fields are read-only during a save', async () => {
  const routes = { 'POST /clients': () => new Promise(() => undefined) };
  await renderScreen({ ClientForm: ClientFormPage }, { routes });

  saveClient('Beacon Hall');

  await screen.findByRole('button', { name: 'Save', busy: true });
  expect(screen.getByLabelText('City')).toHaveProp('readOnly', true);
});

test('a save without a connection keeps the input and offers a retry', async () => {
  await renderScreen({ ClientForm: ClientFormPage });

  saveClient('Beacon Hall');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Beacon Hall');
});
