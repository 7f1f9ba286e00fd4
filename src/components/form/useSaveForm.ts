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
  /** A failure that belongs to no field. */
  saveError: unknown;
}

export type SaveForm<Values extends FieldValues, Input> = UseFormReturn<Values, unknown, Input> &
  SaveState;

/** A form that keeps its input when saving fails, and shows the server's errors under its fields. */
export function useSaveForm<Values extends FieldValues, Input, Result>(
  options: SaveFormOptions<Values, Input, Result>
): SaveForm<Values, Input> {
  const { schema, initialValues, revision = 0, save, onSaved } = options;
  const form = useForm<Values, unknown, Input>({
    resolver: zodResolver(schema),
    defaultValues: initialValues as DefaultValues<Values>,
  });
  const { isDirty, isSubmitting, dirtyFields } = form.formState;
  const [baseRevision, setBaseRevision] = useState(revision);
  const [saveError, setSaveError] = useState<unknown>(null);
  const [supersededRevision, setSupersededRevision] = useState<number | null>(null);
  const [saved, setSaved] = useState<{ result: Result } | null>(null);
  const isSaveRunning = useRef(false);

  // An untouched form follows the record. An edited one does so only after its own save, or after
  // the user has been told of a conflict, and keeps the fields that they changed.
  const canRebase = !isDirty || supersededRevision === baseRevision;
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

  function showError(error: unknown): void {
    const messages = Object.entries((error instanceof ApiError && error.problem?.fields) || {});
    const fieldMessages = messages.filter(([name]) => get(form.getValues(), name) !== undefined);
    for (const [name, message] of fieldMessages) {
      form.setError(name as Path<Values>, { message }, { shouldFocus: true });
    }
    setSaveError(fieldMessages.length === 0 ? error : null);
    setSupersededRevision(hasErrorCode(error, 'edit_conflict') ? baseRevision : null);
  }

  async function saveInput(input: Input): Promise<void> {
    setSaveError(null);
    const submittedValues = form.getValues();
    try {
      const result = await save(input, baseRevision);
      // Input that arrived during the request stays unsaved. A new record's form closes instead,
      // because saving it again would create a second record.
      const hasNewInput =
        options.revision !== undefined &&
        JSON.stringify(form.getValues()) !== JSON.stringify(submittedValues);
      form.reset(submittedValues, { keepValues: hasNewInput });
      setSupersededRevision(hasNewInput ? baseRevision : null);
      setSaved({ result });
    } catch (error) {
      showError(error);
    }
  }

  async function submit(): Promise<void> {
    // The return key can submit again while the button is disabled.
    if (!isSaveRunning.current) {
      isSaveRunning.current = true;
      await form.handleSubmit(saveInput)();
      isSaveRunning.current = false;
    }
  }

  return { ...form, submit, isSaving: isSubmitting, isDirty, saveError };
}
