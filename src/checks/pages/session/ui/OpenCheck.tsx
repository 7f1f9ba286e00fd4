import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Page } from '@/components/layout/Page';
import { ScanPanel } from '@/scanning/components/ScanPanel';
import { useScanner } from '@/scanning/hooks/useScanner';
import type { CheckState } from '@/sync/engine/checks/checkState';
import type { CheckHeader } from '@/sync/engine/checks/provisionalCheck';

import { getCheckSubject } from '../../../helpers/checkAppearance';
import type { CheckSession } from '../../../hooks/useCheckSession';
import { useEndCheck } from '../../../hooks/useEndCheck';
import { CaseOffer } from './CaseOffer';
import { CheckedList } from './CheckedList';
import { LastScanNotice } from './LastScanNotice';
import { MissingList } from './MissingList';
import { ParticipantAvatars, ParticipantsSheet } from './Participants';
import { PortalSheet } from './PortalSheet';
import { ResolutionList } from './ResolutionList';
import { SessionFooter } from './SessionFooter';
import { SessionCount, SessionProgress } from './SessionProgress';

type Tab = 'missing' | 'checked' | 'notOnList';

export interface OpenCheckProps {
  session: CheckSession;
  check: CheckState;
  header: CheckHeader;
}

export function OpenCheck(props: OpenCheckProps): ReactElement {
  const { session, check, header } = props;
  const { t } = useTranslation('checks');
  const [tab, setTab] = useState<Tab>('missing');
  const [openSheet, setOpenSheet] = useState<'participants' | 'portals' | null>(null);
  const scanner = useScanner({
    onScan: session.recordScan,
    canScanWhileLoading: session.canScanWhileLoading,
    isEnabled: session.canOperate,
  });
  const { finish, cancel, isFinishing } = useEndCheck(check, header.kind);
  const progress = check.getProgress();
  const missingCount = progress.expectedCount - progress.checkedCount;
  const uncountedCount = check.tally.uncounted.size;
  // A scan panel, or the rows with their resolutions, need the space.
  const isCompact = scanner.source !== null || tab === 'notOnList';
  const closeSheet = (): void => setOpenSheet(null);
  const lastScanNotice = <LastScanNotice {...props} onShowUncounted={() => setTab('notOnList')} />;

  return (
    <Page
      isNarrow
      title={t(`kinds.${header.kind}`)}
      subtitle={getCheckSubject(header)}
      headerAside={
        isCompact ? (
          <SessionCount {...progress} isCompact />
        ) : (
          <ParticipantAvatars check={check} onPress={() => setOpenSheet('participants')} />
        )
      }
      headerContent={<SessionProgress {...progress} isCompact={isCompact} />}
      menu={
        isCompact || !session.canOperate
          ? []
          : [
              {
                icon: 'people-outline',
                label: t('participants.title'),
                onPress: () => setOpenSheet('participants'),
              },
              {
                icon: 'radio-outline',
                label: t('portals.action'),
                onPress: () => setOpenSheet('portals'),
              },
              {
                icon: 'close-circle-outline',
                label: t('cancel.action'),
                isDestructive: true,
                onPress: cancel,
              },
            ]
      }
      footer={
        session.canOperate && (
          <SessionFooter
            scanner={scanner}
            isComplete={missingCount === 0}
            isFinishing={isFinishing}
            onFinish={finish}
          />
        )
      }>
      <ScanPanel scanner={scanner}>{scanner.source === 'camera' && lastScanNotice}</ScanPanel>
      <View className="gap-3 px-4 pt-3">
        {!session.canOperate && <Notice tone="info" message={t('session.readOnly')} />}
        {session.canOperate && scanner.source !== 'camera' && tab !== 'notOnList' && lastScanNotice}
        <CaseOffer session={session} />
        <SegmentedControl
          value={tab}
          onChange={setTab}
          segments={[
            { value: 'missing', label: t('tabs.missing', { total: missingCount }) },
            { value: 'checked', label: t('tabs.checked', { total: progress.checkedCount }) },
            {
              value: 'notOnList',
              label: t('tabs.notOnList', { total: uncountedCount }),
              color: uncountedCount > 0 ? 'warning' : undefined,
            },
          ]}
        />
      </View>
      {tab === 'missing' && <MissingList {...props} scanner={scanner} />}
      {tab === 'checked' && <CheckedList check={check} canOperate={session.canOperate} />}
      {tab === 'notOnList' && <ResolutionList check={check} canOperate={session.canOperate} />}
      {openSheet === 'participants' && <ParticipantsSheet check={check} onClose={closeSheet} />}
      {openSheet === 'portals' && <PortalSheet checkId={check.id} onClose={closeSheet} />}
    </Page>
  );
}
