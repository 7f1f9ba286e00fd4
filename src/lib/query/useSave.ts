import { useMutation } from '@tanstack/react-query';

export type Save<Input, Result> = (input: Input, expectedRevision: number) => Promise<Result>;

/** Runs a form's `save` as a mutation, so that it refreshes the cache. The form shows its errors. */
export function useSave<Input, Result>(save: Save<Input, Result>): Save<Input, Result> {
  const { mutateAsync } = useMutation({
    mutationFn: (parameters: Parameters<typeof save>) => save(...parameters),
    meta: { handlesError: true },
  });
  return (...parameters) => mutateAsync(parameters);
}
