import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/States';

/** Unlike a list's `NoMatchState`, it has no "all" to go back to. */
export function NoResults({
  search,
  onClear,
}: {
  search: string;
  onClear: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      title={t('search.noMatch')}
      message={t('search.noMatchFor', { search })}>
      <Button variant="outline" label={t('search.clear')} onPress={onClear} />
    </EmptyState>
  );
}
