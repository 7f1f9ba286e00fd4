import type { ReactElement } from 'react';

import { QueryContent, type QueryState } from '@/components/common/QueryContent';
import { FormSkeleton } from '@/components/common/States';
import { ScrollPage } from '@/components/layout/Page';

interface RecordLoaderProps<Data> {
  title: string;
  query: QueryState<Data>;
  /** `false` for a page that is laid out as rows and has Back in place of Close. */
  isFormPage?: boolean;
  /** Renders the whole page. */
  children: (record: Data) => ReactElement;
}

/** Shows a loading or error page until the record that a form edits is available. */
export function RecordLoader<Data>({
  title,
  query,
  isFormPage = true,
  children,
}: RecordLoaderProps<Data>): ReactElement {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <ScrollPage isClosable={isFormPage} title={title}>
      <QueryContent query={query} skeleton={isFormPage ? <FormSkeleton /> : undefined}>
        {() => null}
      </QueryContent>
    </ScrollPage>
  );
}
