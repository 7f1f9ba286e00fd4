import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { joinDetails } from '@/helpers/text';

import { describeReason } from '../../../helpers/scanReasons';
import type { OpenCheckProps } from './OpenCheck';

/** Always takes its space, so that the list below does not jump under a finger at the first scan. */
export function LastScanNotice(
  props: OpenCheckProps & { onShowUncounted: () => void }
): ReactElement {
  const { session, check, onShowUncounted } = props;
  const { t } = useTranslation('checks');
  const { t: translateReason } = useTranslation('checkReports');
  const { lastScan } = session;
  if (lastScan === null) {
    return <Notice tone="neutral" icon="scan-outline" message={t('lastScan.none')} />;
  }
  const { asset, key, isDuplicate } = lastScan;
  const subject = asset && joinDetails(asset.name, asset.code);
  const counted = check.tally.counted.get(key);
  if (counted) {
    return (
      <Notice
        tone={isDuplicate ? 'info' : 'success'}
        icon={isDuplicate ? 'checkmark-done' : undefined}
        message={joinDetails(isDuplicate && t('lastScan.duplicate'), subject ?? counted.tagValue)}
        action={{ label: t('lastScan.undo'), onPress: () => session.undoScan(counted) }}
      />
    );
  }
  const uncounted = check.tally.uncounted.get(key);
  if (uncounted) {
    return (
      <Notice
        tone="warning"
        message={joinDetails(describeReason(uncounted.outcome, translateReason), subject)}
        action={{ label: t('lastScan.review'), onPress: onShowUncounted }}
      />
    );
  }
  return (
    <Notice
      tone="neutral"
      icon="arrow-undo-outline"
      message={joinDetails(t('lastScan.notCounted'), subject)}
    />
  );
}
