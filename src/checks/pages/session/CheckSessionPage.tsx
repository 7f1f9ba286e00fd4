import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState, ErrorState, Skeleton } from '@/components/common/States';
import { ScrollPage } from '@/components/layout/Page';
import { ApiError } from '@/lib/api/ApiError';
import type { ScreenProps } from '@/navigation/routes';
import { useConnectionStatus, useSyncEngine } from '@/sync/hooks/useSyncEngine';

import { getCheckSubject } from '../../helpers/checkAppearance';
import { useCheckSession } from '../../hooks/useCheckSession';
import { OpenCheck } from './ui/OpenCheck';

export function CheckSessionPage({ route, navigation }: ScreenProps<'CheckSession'>): ReactElement {
  const { t } = useTranslation('checks');
  const engine = useSyncEngine();
  const session = useCheckSession(route.params.id);
  const isFocused = useIsFocused();
  const { check } = session;
  const header = check?.header ?? null;
  const { isOnline, phase, downloadError } = useConnectionStatus();

  // The report waits for this device's late scans, so that it opens complete.
  const reportId =
    header?.status === 'finished' && !(isOnline && check?.hasOperations) && header.id;
  useEffect(() => {
    if (reportId && isFocused) {
      navigation.replace('CheckReport', { id: reportId });
    }
  }, [reportId, isFocused, navigation]);

  if (check && header?.status === 'open' && !check.isNotFound) {
    return <OpenCheck session={session} check={check} header={header} />;
  }

  function renderState(): ReactElement {
    if (check?.isNotFound || header?.status === 'cancelled') {
      const reason = check?.isNotFound ? 'notFound' : 'cancelled';
      return (
        <EmptyState
          icon="close-circle-outline"
          title={t(`session.${reason}.title`)}
          message={t(`session.${reason}.message`)}>
          <Button variant="outline" label={t('session.goBack')} onPress={navigation.goBack} />
        </EmptyState>
      );
    }
    const error = isOnline ? downloadError : new ApiError(null, null);
    return error === null || phase === 'loading' ? (
      <Skeleton />
    ) : (
      <ErrorState error={error} onRetry={() => engine.synchronize()} />
    );
  }

  return (
    <ScrollPage
      title={header ? t(`kinds.${header.kind}`) : t('session.title')}
      subtitle={header ? getCheckSubject(header) : undefined}>
      {renderState()}
    </ScrollPage>
  );
}
