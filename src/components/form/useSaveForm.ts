import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  get,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import type { z } from 'zod';

import { ApiError, hasErrorCode } from '@/lib/api/ApiError';

interface SaveFormOptions<Values extends FieldValues, Input, Result> {
  schema: z.ZodType<Input, Values>;
  initialValues: Values;
  /** The latest revision of the record that `initialValues` came from. Absent for a new record. */
  revision?: number;
  /** `expectedRevision` is the revision that the user's edits are based on. */
  save: (input: Input, expectedRevision: number) => Promise<Result>;
  onSaved?: (result: Result) => void;
}

export interface SaveState {
  submit: () => void;
  isSaving: boolean;
  isDirty: boolean;
  hasFieldErrors: boolean;
  /** A failure that belongs to no field. */
  saveError: unknown;
}

export type ReturnKeyProps = Pick<
  TextInputProps,
  'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'
>;

export type SaveForm<Values extends FieldValues, Input> = UseFormReturn<Values, unknown, Input> &
  SaveState & {
    /** Returns the props of a text field whose return key moves on to the field `name`. */
    getNextKeyProps: (name: Path<Values>) => ReturnKeyProps;
  };

/** A form that keeps its input when saving fails, and shows the server's errors under its fields. */
export function useSaveForm<Values extends FieldValues, Input, Result>(
  options: SaveFormOptions<Values, Input, Result>
): SaveForm<Values, Input> {
  const { schema, initialValues, revision = 0, save, onSaved } = options;
  const form = useForm<Values, unknown, Input>({
    resolver: zodResolver(schema),
    defaultValues: initialValues as DefaultValues<Values>,
  });
  const { isDirty, dirtyFields, errors } = form.formState;
  const [baseRevision, setBaseRevision] = useState(revision);
  const [isSaving, setIsSaving] = useState(false);
  const [rejectedField, setRejectedField] = useState<Path<Values>>();
  const [saveError, setSaveError] = useState<unknown>(null);
  const [conflictRevision, setConflictRevision] = useState<number | null>(null);
  const [saved, setSaved] = useState<{ result: Result } | null>(null);
  const isSaveRunning = useRef(false);

  // An untouched form follows the record. An edited one does so only after the user has been told
  // of a conflict, and keeps the fields that they changed.
  const canRebase = !isDirty || conflictRevision === baseRevision;
  const rebase = useEffectEvent(() => {
    // `keepDirtyValues` works only in a component that reads `dirtyFields`.
    form.reset(initialValues, { keepDirtyValues: Object.keys(dirtyFields).length > 0 });
    setBaseRevision(revision);
  });
  useEffect(() => {
    if (revision !== baseRevision && canRebase) {
      rebase();
    }
  }, [revision, baseRevision, canRebase]);

  // `onSaved` usually leaves the screen, so it waits for the render in which the form is clean.
  const notifySaved = useEffectEvent((result: Result) => onSaved?.(result));
  useEffect(() => {
    if (saved) {
      notifySaved(saved.result);
    }
  }, [saved]);

  // A phone cannot focus a field until the render that unlocks it.
  const { setFocus } = form;
  useEffect(() => {
    if (rejectedField) {
      setFocus(rejectedField);
    }
  }, [rejectedField, setFocus]);

  function showError(error: unknown): void {
    const messages = Object.entries((error instanceof ApiError && error.problem?.fields) || {});
    const fieldMessages = messages.filter(([name]) => get(form.getValues(), name) !== undefined);
    for (const [name, message] of fieldMessages) {
      form.setError(name as Path<Values>, { message });
    }
    setRejectedField(fieldMessages[0]?.[0] as Path<Values> | undefined);
    setSaveError(fieldMessages.length === 0 ? error : null);
    setConflictRevision(hasErrorCode(error, 'edit_conflict') ? baseRevision : null);
  }

  async function saveInput(input: Input): Promise<void> {
    setIsSaving(true);
    setSaveError(null);
    setRejectedField(undefined);
    try {
      const result = await save(input, baseRevision);
      form.reset(form.getValues());
      setSaved({ result });
    } catch (error) {
      showError(error);
    }
    setIsSaving(false);
  }

  async function submit(): Promise<void> {
    // The return key can submit again while the button is disabled.
    if (!isSaveRunning.current) {
      isSaveRunning.current = true;
      await form.handleSubmit(saveInput)();
      isSaveRunning.current = false;
    }
  }

  function getNextKeyProps(name: Path<Values>): ReturnKeyProps {
    return {
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(name),
    };
  }

  const hasFieldErrors = Object.keys(errors).length > 0;
  return { ...form, submit, isSaving, isDirty, hasFieldErrors, saveError, getNextKeyProps };
}
