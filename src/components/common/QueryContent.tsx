import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/i18n/getErrorMessage';
import { hasErrorCode } from '@/lib/api/ApiError';

import { Notice } from './Notice';
import { ErrorState, Skeleton } from './States';

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
  /** For one section of a page: a short skeleton and a one-line error. */
  isCompact?: boolean;
}

/** Shows the query's data, cached data included, or else its loading or error state. */
export function QueryContent<Data>({
  query,
  children,
  isCompact,
}: QueryContentProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data !== undefined && !hasErrorCode(query.error, 'not_found')) {
    return children(query.data);
  }
  if (query.error === null) {
    return <Skeleton rowCount={isCompact ? 2 : 6} />;
  }
  return isCompact ? (
    <Notice
      tone="neutral"
      message={getErrorMessage(query.error)}
      action={{ label: t('actions.retry'), onPress: query.refetch }}
    />
  ) : (
    <ErrorState error={query.error} onRetry={query.refetch} />
  );
}
