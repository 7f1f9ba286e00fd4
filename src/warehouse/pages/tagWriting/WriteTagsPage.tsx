import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Section } from '@/components/common/Section';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Text } from '@/components/common/Text';
import { SwitchRow } from '@/components/form/SwitchField';
import { Page } from '@/components/layout/Page';
import { CardList } from '@/components/list/CardList';
import { joinDetails } from '@/helpers/text';
import type { ScreenProps } from '@/navigation/routes';
import { ReaderNotice } from '@/scanning/components/ReaderNotice';
import { useNfcAvailability } from '@/scanning/hooks/useDeviceAccess';
import { useReaderConfig, useReaderState } from '@/scanning/hooks/useReader';
import type { IndexedAsset } from '@/sync/engine/model';
import { AssetSelectionGate } from '@/warehouse/components/AssetSelectionGate';
import { useTagBatch } from '@/warehouse/hooks/useTagBatch';
import { useTagWriter } from '@/warehouse/hooks/useTagWriter';
import type { TagMethod } from '@/warehouse/tagging/model';
import { type BatchStep, hasTag } from '@/warehouse/tagging/tagBatch';

import { AttemptNotice } from './ui/AttemptNotice';
import { BatchActions } from './ui/BatchActions';
import { BatchCard } from './ui/BatchCard';
import { NfcDisabledNotice } from './ui/NfcDisabledNotice';
import { RejectedWrites } from './ui/RejectedWrites';
import { StepRow } from './ui/StepRow';

const METHODS: TagMethod[] = ['rfid', 'nfc'];
const METHOD_ICONS = { rfid: 'radio-outline', nfc: 'phone-portrait-outline' } as const;

export function WriteTagsPage({ route }: ScreenProps<'WriteTags'>): ReactElement {
  const { t } = useTranslation('hardware');
  const nfc = useNfcAvailability();
  const hasReader = useReaderConfig().deviceId !== null;
  const [chosenMethod, setMethod] = useState(
    METHODS.find(method => method === route.params.method)
  );
  const preferredMethod = chosenMethod ?? (hasReader ? 'rfid' : 'nfc');
  const method = nfc.value === 'unsupported' ? 'rfid' : preferredMethod;
  return (
    <AssetSelectionGate
      title={t('tags.title')}
      assetIds={route.params.assetIds}
      renderPage={(assets, notice) => (
        <BatchView
          key={method}
          assets={assets}
          method={method}
          nfc={nfc}
          notice={notice}
          onMethodChange={setMethod}
        />
      )}
    />
  );
}

interface BatchViewProps {
  assets: IndexedAsset[];
  method: TagMethod;
  nfc: ReturnType<typeof useNfcAvailability>;
  notice: ReactNode;
  onMethodChange: (method: TagMethod) => void;
}

function getGroup({ status }: BatchStep): 'done' | 'skipped' | 'next' {
  if (status === 'skipped') {
    return 'skipped';
  }
  return status === 'waiting' ? 'next' : 'done';
}

function BatchView({ assets, method, nfc, notice, onMethodChange }: BatchViewProps): ReactElement {
  const { t } = useTranslation('hardware');
  const reader = useReaderState();
  const batch = useTagBatch(assets, method);
  const writer = useTagWriter(batch, method);
  // A new key returns the list to its top, where the selected asset appears.
  const [listKey, setListKey] = useState(0);
  const { steps, current, result } = batch;
  const taggedCount = steps.filter(hasTag).length;
  const pendingCount = steps.filter(step => step.status === 'pending').length;
  const otherSteps = steps.filter(step => step !== current);
  const isReady = method === 'rfid' ? reader.status === 'connected' : nfc.value === 'available';
  const hasTrigger = reader.status === 'connected' && reader.model.hasTrigger;
  const instructions = {
    idle: method === 'rfid' && hasTrigger ? 'trigger' : method,
    listening: 'listening',
    working: 'working',
  } as const;

  function selectStep({ asset }: BatchStep): void {
    if (writer.activity !== 'working') {
      writer.stop();
      batch.selectAsset(asset.id);
      setListKey(listKey + 1);
    }
  }

  const resultNotice = result && writer.activity !== 'working' && (
    <AttemptNotice result={result} onTakeOver={writer.start} />
  );
  const header = (
    <>
      {notice}
      {nfc.value !== null && nfc.value !== 'unsupported' && (
        <SegmentedControl
          segments={METHODS.map(value => ({ value, label: t(`tags.methods.${value}`) }))}
          value={method}
          onChange={onMethodChange}
        />
      )}
      {current && method === 'rfid' && <ReaderNotice />}
      {current && method === 'nfc' && nfc.value === 'disabled' && (
        <NfcDisabledNotice onRefresh={nfc.refresh} />
      )}
      {current ? (
        <BatchCard
          icon={METHOD_ICONS[method]}
          title={current.asset.code}
          subtitle={current.asset.name}
          message={t(`tags.instructions.${instructions[writer.activity]}`)}>
          {hasTag(current) && <Notice tone="info" message={t('tags.replaces')} />}
          {resultNotice}
        </BatchCard>
      ) : (
        <BatchCard
          icon="checkmark-done"
          title={t('tags.finished', { taggedCount, count: steps.length })}
          message={
            pendingCount > 0 ? t('tags.pending', { count: pendingCount }) : t('tags.finishedHint')
          }>
          {resultNotice}
        </BatchCard>
      )}
      <RejectedWrites />
      {current && (
        <RowGroup>
          <SwitchRow
            label={t('tags.link')}
            hint={t('tags.linkHint')}
            value={batch.mode === 'link'}
            onChange={isLinking => batch.setMode(isLinking ? 'link' : 'write')}
          />
        </RowGroup>
      )}
    </>
  );

  return (
    <Page
      isClosable
      isNarrow
      title={t('tags.title')}
      subtitle={joinDetails(
        t('tags.itemCount', { count: steps.length }),
        t(`tags.methods.${method}`)
      )}
      headerAside={
        <Text variant="figure" color="on-header">
          {taggedCount}
          <Text variant="row" color="on-header-muted">{` / ${steps.length}`}</Text>
        </Text>
      }
      headerContent={
        <ProgressBar isOnHeader label={t('tags.title')} value={taggedCount} max={steps.length} />
      }
      footer={<BatchActions batch={batch} writer={writer} isReady={isReady} />}>
      <CardList
        key={listKey}
        header={header}
        items={[
          ...otherSteps.filter(step => getGroup(step) === 'done').reverse(),
          ...otherSteps.filter(step => getGroup(step) === 'skipped'),
          ...otherSteps.filter(step => getGroup(step) === 'next'),
        ]}
        getKey={step => step.asset.id}
        getGroup={getGroup}
        renderGroupHeader={step => <Section title={t(`tags.groups.${getGroup(step)}`)} />}
        renderRow={step => <StepRow step={step} onPress={() => selectStep(step)} />}
      />
    </Page>
  );
}
