import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '@/i18n/getErrorMessage';
import { hasErrorCode, isUnreachable } from '@/lib/api/ApiError';

import { Button } from './Button';
import { RowGroup } from './Card';
import { HeroIcon, type HeroTone } from './HeroIcon';
import type { IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: HeroTone;
  title: string;
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="w-full max-w-[380px] grow items-center justify-center self-center px-4 py-10">
      <HeroIcon name={icon} tone={tone} />
      <Text role="heading" aria-level={2} variant="title" className="mt-5 max-w-full text-center">
        {title}
      </Text>
      <Text color="muted" className="mt-2 max-w-full text-center">
        {message}
      </Text>
      <View className="mt-5 gap-3 self-stretch">{children}</View>
    </View>
  );
}

interface NoMatchStateProps {
  /** Empty when only filters exclude the results. */
  search: string;
  onClear: () => void;
}

export function NoMatchState({ search, onClear }: NoMatchStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      title={t('search.noMatch')}
      message={search ? t('search.noMatchFor', { search }) : t('search.noMatchForFilters')}>
      <Button variant="outline" label={t('search.showAll')} onPress={onClear} />
    </EmptyState>
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  if (hasErrorCode(error, 'not_found')) {
    return (
      <EmptyState
        icon="help-circle-outline"
        tone="neutral"
        title={t('errors.notFound')}
        message={t('errors.notFoundMessage')}
      />
    );
  }
  const isOffline = isUnreachable(error);
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'neutral' : 'danger'}
      title={t(isOffline ? 'errors.cannotConnect' : 'errors.loadFailed')}
      message={isOffline ? t('errors.notCached') : getErrorMessage(error)}>
      <Button variant="outline" label={t('actions.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

/** Placeholder rows in the shape of a `RowGroup`. */
export function Skeleton({ rowCount = 6 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('states.loading')}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 px-3.5 py-3">
            <View className="h-10 w-10 rounded-[10px] bg-track" />
            <View className="flex-1 gap-2">
              <View className="h-3.5 w-3/5 rounded bg-track" />
              <View className="h-3 w-2/5 rounded bg-track" />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

/** Placeholders in the shape of labelled fields. */
export function FormSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('states.loading')} className="gap-4">
      {Array.from({ length: 5 }, (_, index) => (
        <View key={index} className="gap-2">
          <View className="h-3 w-1/4 rounded bg-track" />
          <View className="h-[46px] rounded-xl border border-border bg-card" />
        </View>
      ))}
    </View>
  );
}
