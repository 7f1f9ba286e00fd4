import { useNavigation, useRoute } from '@react-navigation/native';
import type { z } from 'zod';

export type ParamSchemas = Record<string, z.ZodType<string>>;
export type ParsedParams<Schemas extends ParamSchemas> = {
  [Name in keyof Schemas]?: z.infer<Schemas[Name]>;
};

/**
 * State that is part of the screen's URL, so that it survives a reload and can be linked to. The
 * setter merges its changes. A value that its schema rejects reads as `undefined`.
 */
export function useRouteParams<Schemas extends ParamSchemas>(
  schemas: Schemas
): [ParsedParams<Schemas>, (changes: ParsedParams<Schemas>) => void] {
  const navigation = useNavigation<{ setParams: (changes: object) => void }>();
  const params: Record<string, unknown> = { ...useRoute().params };
  const entries = Object.entries(schemas).map(([name, schema]) => [
    name,
    schema.safeParse(params[name]).data,
  ]);
  return [Object.fromEntries(entries), navigation.setParams];
}
