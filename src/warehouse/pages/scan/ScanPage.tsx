import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OpenChecksSection } from '@/checks/components/OpenChecksSection';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { showToast } from '@/components/common/overlay.store';
import { Section } from '@/components/common/Section';
import { SwitchRow } from '@/components/form/SwitchField';
import { Page } from '@/components/layout/Page';
import { CardList } from '@/components/list/CardList';
import type { Tone } from '@/lib/ports/feedback.port';
import { usePermission } from '@/lib/workspace';
import { ScanPanel } from '@/scanning/components/ScanPanel';
import { ScanSourceTabs } from '@/scanning/components/ScanSourceTabs';
import { TypedCodeSheet } from '@/scanning/components/TypedCodeSheet';
import { getScanKey, useScanList } from '@/scanning/hooks/useScanList';
import { useScanner } from '@/scanning/hooks/useScanner';
import type { AssetIndex } from '@/sync/engine/assetIndex';
import type { Scan } from '@/sync/engine/model';
import { useAssetIndex } from '@/sync/hooks/useAssetIndex';
import { AssignTagSheet } from '@/warehouse/components/AssignTagSheet';
import { MoveSheet } from '@/warehouse/components/MoveSheet';
import type { AssignableTag } from '@/warehouse/hooks/useAssignTag';

import { ScanRow } from './ui/ScanRow';
import { useOpenScannedAsset } from './ui/useOpenScannedAsset';

export function ScanPage(): ReactElement {
  const { t } = useTranslation(['assets', 'common', 'scanning']);
  const canMove = usePermission('scan');
  const index = useAssetIndex();
  const list = useScanList();
  const openAsset = useOpenScannedAsset();
  const [isCollecting, setIsCollecting] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const [isMoving, setIsMoving] = useState(false);
  const [assigningTag, setAssigningTag] = useState<AssignableTag>();
  const scans = refreshScans(index, list.scans);
  const assetScans = scans.filter(scan => scan.asset);
  const unknownScans = scans.filter(scan => !scan.asset);
  const count = assetScans.length;
  // The list must not grow behind the sheet that asks where to move it.
  const scanner = useScanner({
    onScan: handleScan,
    initialSource: 'camera',
    isEnabled: !isMoving && !assigningTag,
  });

  function handleScan(scan: Scan): Tone | null {
    // One pull of a reader's trigger reads many tags, so no single one of them is meant.
    if (scan.asset === undefined || isCollecting || count > 0 || scan.source === 'rfid') {
      return list.add(scan);
    }
    return openAsset(scan.asset.id, scan.source);
  }

  function removeScan(scan: Scan): void {
    list.remove(
      list.scans.filter(
        other => other.tagValue === scan.tagValue || getScanKey(other) === getScanKey(scan)
      )
    );
  }

  const clearList = (): void => list.remove(list.scans);
  const [firstSource, ...otherSources] = new Set(assetScans.map(scan => scan.source));
  const modeSwitch = (
    <Card>
      <SwitchRow
        label={t('scan.collect')}
        hint={t('scan.collectHint')}
        value={isCollecting}
        onChange={setIsCollecting}
      />
    </Card>
  );
  return (
    <Page
      isNarrow
      title={t('common:destinations.Scan')}
      subtitle={t(`scan.hints.${scanner.source ?? 'reader'}`)}
      actions={[
        {
          icon: 'keypad-outline',
          label: t('scanning:typed.title'),
          onPress: () => setIsTyping(true),
        },
      ]}
      headerContent={<ScanSourceTabs isOnHeader scanner={scanner} />}
      footer={
        canMove &&
        count > 0 && (
          <Button
            icon="swap-horizontal-outline"
            label={t('move.title', { count })}
            onPress={() => setIsMoving(true)}
            className="flex-1"
          />
        )
      }>
      <ScanPanel scanner={scanner} />
      <CardList
        items={[...assetScans, ...unknownScans]}
        getKey={getScanKey}
        getGroup={scan => (scan.asset ? 'assets' : 'unknown')}
        header={canMove && count === 0 && modeSwitch}
        placeholder={<OpenChecksSection />}
        renderGroupHeader={({ asset }) => (
          <Section
            title={asset ? t('itemCount', { count }) : t('scan.unknownTags')}
            action={
              (asset !== undefined || count === 0) && {
                label: t('actions.clear'),
                onPress: clearList,
              }
            }
          />
        )}
        renderRow={scan => (
          <ScanRow scan={scan} onAssign={setAssigningTag} onRemove={() => removeScan(scan)} />
        )}
      />
      {isTyping && <TypedCodeSheet scanner={scanner} onClose={() => setIsTyping(false)} />}
      {isMoving && (
        <MoveSheet
          assetIds={assetScans.map(getScanKey)}
          source={otherSources.length === 0 ? firstSource : undefined}
          onMoved={clearList}
          onClose={() => setIsMoving(false)}
        />
      )}
      {assigningTag && (
        <AssignTagSheet
          tag={assigningTag}
          onAssigned={({ code }) => showToast(t('assign.done', { code }))}
          onClose={() => setAssigningTag(undefined)}
        />
      )}
    </Page>
  );
}

/** Gives each scan the current state of its asset, and an unknown tag the asset it has since got. */
function refreshScans(index: AssetIndex, scans: Scan[]): Scan[] {
  const refreshed = scans.map(scan => ({
    ...scan,
    asset: scan.asset ? index.getAsset(scan.asset.id) : index.resolveTag(scan.tagValue),
  }));
  return [...new Map(refreshed.map(scan => [getScanKey(scan), scan])).values()];
}
