import type { Schema } from '@/lib/api/types';
import { useAppNavigation } from '@/navigation/routes';

/** Returns a function that opens an open check's session, or any other's report. */
export function useNavigateToCheck(): (check: Schema<'Check'>) => void {
  const navigation = useAppNavigation();
  return ({ id, status }) =>
    navigation.navigate(status === 'open' ? 'CheckSession' : 'CheckReport', { id });
}
