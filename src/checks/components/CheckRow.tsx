import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { Tile } from '@/components/common/Tile';
import { joinDetails } from '@/helpers/text';
import { useFormatter } from '@/i18n/useFormatter';
import type { Schema } from '@/lib/api/types';
import { useOpenChecks } from '@/sync/hooks/useChecks';

import { CHECK_ICONS, getCheckSubject } from '../helpers/checkAppearance';
import { useNavigateToCheck } from '../hooks/useNavigateToCheck';

type Check = Schema<'Check'>;

interface CheckRowProps {
  check: Check;
  /** For a list within the check's own event. */
  isSubjectHidden?: boolean;
}

export function CheckRow({ check, isSubjectHidden }: CheckRowProps): ReactElement {
  const { t } = useTranslation('checks');
  const { formatDateTime } = useFormatter();
  const navigateToCheck = useNavigateToCheck();
  const kind = t(`kinds.${check.kind}`);
  return (
    <Row
      title={isSubjectHidden ? kind : getCheckSubject(check)}
      subtitle={joinDetails(
        !isSubjectHidden && kind,
        formatDateTime(check.finished_at ?? check.started_at)
      )}
      leading={
        <Tile
          icon={CHECK_ICONS[check.kind]}
          tone={check.status === 'cancelled' ? 'neutral' : 'accent'}
        />
      }
      trailing={<CheckResultPill check={check} />}
      onPress={() => navigateToCheck(check)}
    />
  );
}

export function CheckResultPill({ check }: { check: Check }): ReactElement {
  const { t } = useTranslation('checkReports');
  const { checked_count: checked, expected_count: expected } = check;
  const missingCount = expected - checked + check.missing_bulk_quantity;
  if (check.status === 'cancelled') {
    return <Pill label={t('result.cancelled')} />;
  }
  if (check.status === 'open') {
    return <ProgressPill checkId={check.id} />;
  }
  return missingCount > 0 ? (
    <Pill
      tone={check.kind === 'dispatch' ? 'warning' : 'danger'}
      label={t('result.missing', { total: missingCount })}
    />
  ) : (
    <Pill tone="success" label={t('result.complete')} />
  );
}

/** The device's tally includes bulk stock and queued scans, so it agrees with the session. */
function ProgressPill({ checkId }: { checkId: string }): ReactElement {
  const { t } = useTranslation('checkReports');
  const progress = useOpenChecks()
    .find(({ header }) => header?.id === checkId)
    ?.getProgress();
  return <Pill tone="info" label={progress ? t('result.progress', progress) : t('result.open')} />;
}
