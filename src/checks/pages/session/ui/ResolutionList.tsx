import type { TFunction } from 'i18next';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/common/ActionSheet';
import type { IconName } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { EmptyState } from '@/components/common/States';
import { CardList } from '@/components/list/CardList';
import { PhotoTile } from '@/components/photos/Photo';
import { joinDetails } from '@/helpers/text';
import { useAppNavigation } from '@/navigation/routes';
import { getItemKey } from '@/sync/engine/checks/checkReplica';
import type { CheckState } from '@/sync/engine/checks/checkState';
import type { CheckEntry } from '@/sync/engine/checks/checkTally';
import { useRenderOnChange } from '@/sync/hooks/useRenderOnChange';
import { useConnectionStatus, useSyncEngine } from '@/sync/hooks/useSyncEngine';

import { AssignmentSheet, ResolutionButton } from '../../../components/ResolutionControls';
import { describeReason, describeTag, getReasonStyle } from '../../../helpers/scanReasons';
import {
  type Resolution,
  type UncountedScan,
  useScanResolver,
} from '../../../hooks/useScanResolver';
import { SCAN_LIST_INTERVAL_MS } from './listSettings';

const RESOLUTION_ICONS: Record<Resolution, IconName> = {
  swap: 'swap-horizontal',
  add: 'add-circle-outline',
  count: 'checkmark-circle-outline',
  transfer: 'git-compare-outline',
  return_from_event: 'arrow-down-circle-outline',
  found: 'search-outline',
  assign: 'pricetag-outline',
};

interface ResolutionListProps {
  check: CheckState;
  canOperate: boolean;
}

interface ListItem {
  entry: CheckEntry;
  /** Absent offline, and until the server has the scan. */
  scan: UncountedScan | undefined;
}

/** The "Not on list" tab: each uncounted scan with its reason and the resolution that fits. */
export const ResolutionList = memo(function ({
  check,
  canOperate,
}: ResolutionListProps): ReactElement {
  useRenderOnChange(check.changed$, { minIntervalMs: SCAN_LIST_INTERVAL_MS });
  const { t } = useTranslation('checkReports');
  const navigation = useAppNavigation();
  const { assets, checkActions } = useSyncEngine();
  const { isOnline } = useConnectionStatus();
  const entries = [...check.tally.uncounted.values()].reverse();
  const resolver = useScanResolver(check.id, isOnline && entries.length > 0);
  const [selected, setSelected] = useState<ListItem | null>(null);

  const scans = new Map(isOnline ? resolver.scans?.map(scan => [getItemKey(scan), scan]) : []);
  const items = entries.map(entry => ({ entry, scan: scans.get(entry.key) }));
  const swapItems = items.filter(isSwap);
  const swapScans = swapItems.flatMap(({ scan }) => scan ?? []);
  const getItemName = ({ key, tagValue }: CheckEntry): string =>
    assets.getAsset(key)?.code ?? describeTag(tagValue, t);

  function renderRow(item: ListItem): ReactElement {
    const { entry, scan } = item;
    const asset = assets.getAsset(entry.key);
    const reason = scan?.reason ?? entry.outcome;
    const hasResolution = scan !== undefined && scan.resolutions.length > 0;
    return (
      <Row
        title={asset?.name ?? t('reasons.unknown_tag')}
        subtitle={describeScan(item, getItemName(entry), t)}
        leading={
          <PhotoTile
            photoUrl={asset?.photo_url}
            {...(isSwap(item) ? { icon: RESOLUTION_ICONS.swap } : getReasonStyle(reason))}
          />
        }
        trailing={
          reason === 'in_maintenance' ? <Pill tone="warning" label={t('setAside')} /> : undefined
        }
        action={
          hasResolution && (
            <ResolutionButton resolver={resolver} scan={scan} itemName={getItemName(entry)} />
          )
        }
        onPress={() => setSelected(item)}
      />
    );
  }

  function renderGroupHeader(item: ListItem): ReactElement | null {
    if (!isSwap(item)) {
      return swapItems.length > 0 ? <Section title={t('notOnList.other')} /> : null;
    }
    const swapAll = (): void => resolver.resolve(swapScans, 'swap');
    return (
      <Section
        title={t('notOnList.sameModel')}
        action={swapItems.length > 1 && { label: t('notOnList.swapAll'), onPress: swapAll }}
      />
    );
  }

  function renderActions({ entry, scan }: ListItem): ReactElement {
    const resolutionActions = scan?.resolutions.map(resolution => ({
      icon: RESOLUTION_ICONS[resolution],
      label: t(`resolutions.${resolution}.action`),
      description: t(`resolutions.${resolution}.description`),
      onPress: () => resolver.resolve([scan], resolution),
    }));
    return (
      <ActionSheet
        title={getItemName(entry)}
        onClose={() => setSelected(null)}
        actions={[
          ...(resolutionActions ?? []),
          entry.assetId !== null && {
            icon: 'cube-outline',
            label: t('item.open'),
            onPress: () => navigation.navigate('Asset', { id: entry.key }),
          },
          canOperate && {
            icon: 'arrow-undo-outline',
            label: t('notOnList.undo'),
            onPress: () => checkActions.undoScan(check.id, entry),
          },
        ]}
      />
    );
  }

  return (
    <>
      <CardList
        items={[...swapItems, ...items.filter(item => !isSwap(item))]}
        getKey={item => item.entry.key}
        getGroup={item => (isSwap(item) ? 'swap' : 'other')}
        renderRow={renderRow}
        renderGroupHeader={renderGroupHeader}
        header={
          entries.length > 0 && (
            <Notice tone="warning" message={t(`notOnList.${isOnline ? 'notice' : 'offline'}`)} />
          )
        }
        placeholder={
          <EmptyState
            icon="checkmark-circle-outline"
            title={t('notOnList.emptyTitle')}
            message={t('notOnList.emptyMessage')}
          />
        }
        onRefresh={resolver.refresh}
      />
      {selected && renderActions(selected)}
      <AssignmentSheet resolver={resolver} />
    </>
  );
});

function isSwap({ scan }: ListItem): boolean {
  return scan?.resolutions[0] === 'swap';
}

function describeScan(item: ListItem, name: string, t: TFunction<'checkReports'>): string {
  const { entry, scan } = item;
  const reservation =
    scan?.reserving_event_name && t('notOnList.reservedFor', { event: scan.reserving_event_name });
  if (entry.assetId === null) {
    return name;
  }
  if (isSwap(item)) {
    const replacedCode = scan?.replaced_asset?.code;
    return joinDetails(t('notOnList.inPlaceOf', { code: name, replacedCode }), reservation);
  }
  if (scan?.reason === null) {
    return joinDetails(name, t('notOnList.nowExpected'));
  }
  if (scan?.reason === 'at_other_event') {
    const location = t('notOnList.atEvent', { event: scan.current_event_name });
    return joinDetails(name, location, reservation);
  }
  return joinDetails(name, reservation || describeReason(scan?.reason ?? entry.outcome, t));
}
