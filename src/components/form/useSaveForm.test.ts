import { act, renderHook } from '@testing-library/react-native';
import { useController } from 'react-hook-form';
import { z } from 'zod';

import { useSaveForm } from './useSaveForm';

const schema = z.object({ notes: z.string() });

/** Starts a save of "first" at revision 1, which stays in flight until `finishSave`. */
async function startSave() {
  let resolveSave;
  const save = jest.fn(() => new Promise(resolve => (resolveSave = resolve)));
  const { result, rerender } = renderHook(
    ({ notes, revision }) => {
      const form = useSaveForm({ schema, initialValues: { notes }, revision, save });
      return { form, field: useController({ control: form.control, name: 'notes' }).field };
    },
    { initialProps: { notes: '', revision: 1 } }
  );
  const typeNotes = notes => act(async () => result.current.field.onChange(notes));
  const submit = () =>
    act(async () => {
      result.current.form.submit();
    });

  async function finishSave() {
    await act(async () => resolveSave({}));
    await act(async () => rerender({ notes: 'first', revision: 2 }));
  }

  await typeNotes('first');
  await submit();
  return { result, save, typeNotes, submit, finishSave };
}

test('a save leaves the form clean', async () => {
  const { result, finishSave } = await startSave();

  await finishSave();

  expect(result.current.form.isDirty).toBe(false);
});

test('text typed during a save is kept as an unsaved change', async () => {
  const { result, typeNotes, finishSave } = await startSave();

  await typeNotes('second');
  await finishSave();

  expect(result.current.field.value).toBe('second');
  expect(result.current.form.isDirty).toBe(true);
});

test('text typed during a save is next saved against the revision of that save', async () => {
  const { save, typeNotes, submit, finishSave } = await startSave();
  await typeNotes('second');
  await finishSave();

  await submit();

  expect(save).toHaveBeenLastCalledWith({ notes: 'second' }, 2);
});
