import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { Tile } from '@/components/common/Tile';
import { joinDetails } from '@/helpers/text';
import { useFormatter } from '@/i18n/useFormatter';
import { usePermission } from '@/lib/workspace';
import { useAppNavigation } from '@/navigation/routes';
import type { CheckState } from '@/sync/engine/checks/checkState';
import type { CheckHeader } from '@/sync/engine/checks/provisionalCheck';
import { useOpenChecks } from '@/sync/hooks/useChecks';
import { useSyncEngine } from '@/sync/hooks/useSyncEngine';

import { CHECK_ICONS, getCheckSubject } from '../helpers/checkAppearance';
import { getRequiredPermission } from '../helpers/getRequiredPermission';

/** Joining and leaving send no socket message, so the participants are fetched again. */
const REFRESH_INTERVAL_MS = 30_000;

/** The open checks, to join from Home or Scan. It renders nothing when there is none. */
export function OpenChecksSection(): ReactElement | null {
  const { t } = useTranslation('checks');
  const engine = useSyncEngine();
  const checks = useOpenChecks();

  useFocusEffect(
    useCallback(() => {
      const refresh = (): void =>
        engine.checks.listOpen().forEach(({ id }) => engine.refreshCheck(id));
      refresh();
      const timer = setInterval(refresh, REFRESH_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [engine])
  );

  if (checks.length === 0) {
    return null;
  }
  return (
    <Section title={t('home.title')}>
      {checks.map(
        check =>
          check.header && <OpenCheckCard key={check.id} check={check} header={check.header} />
      )}
    </Section>
  );
}

function OpenCheckCard({
  check,
  header,
}: {
  check: CheckState;
  header: CheckHeader;
}): ReactElement {
  const { t } = useTranslation('checks');
  const { formatNumber } = useFormatter();
  const navigation = useAppNavigation();
  const canJoin = usePermission(getRequiredPermission(header.kind));
  const { checkedCount, expectedCount } = check.getProgress();
  const title = getCheckSubject(header);
  const scanningCount = check.participants.filter(({ state }) => state === 'connected').length;
  const label = t(canJoin ? 'home.join' : 'home.view');
  return (
    <Card>
      <Row
        title={title}
        subtitle={joinDetails(
          t(`kinds.${header.kind}`),
          scanningCount > 0 && t('home.scanning', { total: scanningCount })
        )}
        leading={<Tile icon={CHECK_ICONS[header.kind]} />}
        action={
          <Button
            size="small"
            label={label}
            accessibilityLabel={`${label}: ${joinDetails(t(`kinds.${header.kind}`), title)}`}
            onPress={() => navigation.navigate('CheckSession', { id: check.id })}
          />
        }
      />
      <View className="flex-row items-center gap-3 px-3.5 pb-3">
        <View className="flex-1">
          <ProgressBar label={title} value={checkedCount} max={expectedCount} />
        </View>
        <Text variant="label">{`${formatNumber(checkedCount)} / ${formatNumber(expectedCount)}`}</Text>
      </View>
    </Card>
  );
}
