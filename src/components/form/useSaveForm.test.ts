import { act, renderHook } from '@testing-library/react-native';
import { useController } from 'react-hook-form';
import { z } from 'zod';

import { useSaveForm } from './useSaveForm';

const schema = z.object({ notes: z.string() });

/** Renders the form of a record that is at revision 1. */
function renderForm() {
  const save = jest.fn(async () => ({}));
  const { result, rerender } = renderHook(
    ({ notes, revision }) => {
      const form = useSaveForm({ schema, initialValues: { notes }, revision, save });
      return { form, field: useController({ control: form.control, name: 'notes' }).field };
    },
    { initialProps: { notes: '', revision: 1 } }
  );
  return {
    result,
    save,
    typeNotes: notes => act(async () => result.current.field.onChange(notes)),
    submit: () => act(async () => result.current.form.submit()),
    receiveRecord: record => act(async () => rerender(record)),
  };
}

test('a save leaves the form clean', async () => {
  const { result, typeNotes, submit } = renderForm();
  await typeNotes('first');

  await submit();

  expect(result.current.form.isDirty).toBe(false);
});

test('a second submit during a save sends no request', async () => {
  const { result, save } = renderForm();

  await act(() => Promise.all([result.current.form.submit(), result.current.form.submit()]));

  expect(save).toHaveBeenCalledTimes(1);
});

test('an untouched form follows a new revision of its record', async () => {
  const { save, submit, receiveRecord } = renderForm();
  await receiveRecord({ notes: 'remote', revision: 2 });

  await submit();

  expect(save).toHaveBeenCalledWith({ notes: 'remote' }, 2);
});

test('an edited form saves against the revision that the edit started from', async () => {
  const { save, typeNotes, submit, receiveRecord } = renderForm();
  await typeNotes('local');
  await receiveRecord({ notes: 'remote', revision: 2 });

  await submit();

  expect(save).toHaveBeenCalledWith({ notes: 'local' }, 1);
});
