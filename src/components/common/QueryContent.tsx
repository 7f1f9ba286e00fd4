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
  /** Replaces the skeleton of rows. */
  skeleton?: ReactNode;
}

/** Returns the query's data, unless it is the cached copy of a record that was since deleted. */
export function getExistingData<Data>({ data, error }: QueryState<Data>): Data | undefined {
  return hasErrorCode(error, 'not_found') ? undefined : data;
}

/** Shows the query's data, cached data included, or else its loading or error state. */
export function QueryContent<Data>({
  query,
  children,
  isCompact,
  skeleton,
}: QueryContentProps<Data>): ReactNode {
  const { t } = useTranslation();
  const data = getExistingData(query);
  if (data !== undefined) {
    return children(data);
  }
  if (query.error === null) {
    return skeleton ?? <Skeleton rowCount={isCompact ? 2 : 6} />;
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
