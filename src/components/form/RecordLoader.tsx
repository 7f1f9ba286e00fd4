import type { ReactElement } from 'react';

import { QueryContent, type QueryState } from '@/components/common/QueryContent';
import { FormSkeleton } from '@/components/common/States';
import { ScrollPage } from '@/components/layout/Page';

interface RecordLoaderProps<Data> {
  title: string;
  query: QueryState<Data>;
  /** Renders the whole page. */
  children: (record: Data) => ReactElement;
}

/** Shows a loading or error page until the record that a form edits is available. */
export function RecordLoader<Data>({
  title,
  query,
  children,
}: RecordLoaderProps<Data>): ReactElement {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <ScrollPage isClosable title={title}>
      <QueryContent query={query} skeleton={<FormSkeleton />}>
        {() => null}
      </QueryContent>
    </ScrollPage>
  );
}
