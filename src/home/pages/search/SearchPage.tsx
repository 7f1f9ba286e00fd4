import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { QueryContent } from '@/components/common/QueryContent';
import { SearchField } from '@/components/common/SearchField';
import { EmptyState } from '@/components/common/States';
import { ScrollPage } from '@/components/layout/Page';
import { useDebouncedValue } from '@/helpers/useDebouncedValue';
import { useSearch } from '@/home/hooks/useSearch';

import { NoResults } from './ui/NoResults';
import { SearchResults } from './ui/SearchResults';

export function SearchPage(): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const [text, setText] = useState('');
  const search = useDebouncedValue(text.trim());
  const query = useSearch(search);
  return (
    <ScrollPage
      title={t('common:actions.search')}
      headerContent={
        <SearchField
          autoFocus
          value={text}
          onChange={setText}
          placeholder={t('search.placeholder')}
        />
      }>
      {query.isOffline && <Notice tone="neutral" message={t('search.offline')} />}
      {search ? (
        <QueryContent query={query}>
          {results =>
            Object.values(results).some(group => group.items.length > 0) ? (
              <SearchResults results={results} />
            ) : (
              <NoResults search={search} onClear={() => setText('')} />
            )
          }
        </QueryContent>
      ) : (
        <EmptyState
          icon="search-outline"
          title={t('search.emptyTitle')}
          message={t('search.emptyMessage')}
        />
      )}
    </ScrollPage>
  );
}
