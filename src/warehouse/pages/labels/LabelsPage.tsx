import { useMutation } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { QueryContent } from '@/components/common/QueryContent';
import { Section } from '@/components/common/Section';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { SwitchRow } from '@/components/form/SwitchField';
import { ScrollPage } from '@/components/layout/Page';
import { useAdapters } from '@/lib/ports/adapters';
import { createLabelDocument, getPageGrid, PAPERS } from '@/lib/printing/labelDocument';
import type { LabelContent } from '@/lib/printing/layouts/layouts';
import { useWorkspace } from '@/lib/workspace';
import { type ScreenProps, useAppNavigation } from '@/navigation/routes';
import type { IndexedAsset } from '@/sync/engine/model';
import { useAssetIndex } from '@/sync/hooks/useAssetIndex';
import { AssetSelectionGate } from '@/warehouse/components/AssetSelectionGate';
import { createLabelContent, groupByCase } from '@/warehouse/helpers/labelContent';
import { useCasePrinting } from '@/warehouse/hooks/useCasePrinting';
import {
  type LabelSettings,
  useLabelSettings,
  useSaveLabelSettings,
} from '@/warehouse/hooks/useLabelSettings';

import { LabelPreview } from './ui/LabelPreview';
import { LayoutControl } from './ui/LayoutControl';
import { PrinterPairingSheet } from './ui/PrinterPairingSheet';
import { PrintSheet } from './ui/PrintSheet';

export function LabelsPage({ route }: ScreenProps<'Labels'>): ReactElement {
  const { t } = useTranslation('labels');
  const settings = useLabelSettings();
  return (
    <AssetSelectionGate
      title={t('title')}
      assetIds={route.params.assetIds}
      renderPage={(assets, notice) =>
        settings.data ? (
          <LabelComposer selection={assets} settings={settings.data} notice={notice} />
        ) : (
          <ScrollPage title={t('title')}>
            <QueryContent query={settings}>{() => null}</QueryContent>
          </ScrollPage>
        )
      }
    />
  );
}

interface LabelComposerProps {
  selection: IndexedAsset[];
  settings: LabelSettings;
  notice: ReactNode;
}

function LabelComposer({ selection, settings, notice }: LabelComposerProps): ReactElement {
  const { t } = useTranslation('labels');
  const { documents } = useAdapters();
  const { company } = useWorkspace();
  const navigation = useAppNavigation();
  const index = useAssetIndex();
  const saveSettings = useSaveLabelSettings();
  const [includesContents, setIncludesContents] = useState(false);
  const [sheet, setSheet] = useState<'pairing' | 'print' | null>(null);
  const { layout, paper } = settings;

  const withContents = [
    ...new Set(selection.flatMap(asset => [asset, ...index.listCaseContents(asset.id)])),
  ];
  const contentCount = withContents.length - selection.length;
  const groups = groupByCase(includesContents ? withContents : selection);
  const assets = groups.flatMap(group => group.assets);
  const pageCount = Math.ceil(assets.length / getPageGrid(layout, paper).labelsPerPage);

  const createLabel = (asset: IndexedAsset): LabelContent =>
    createLabelContent(asset, index.listCaseContents(asset.id), company, t);
  const printing = useCasePrinting(settings, createLabel);
  const sharePdf = useMutation({
    mutationFn() {
      const fileName = t('fileName', { code: assets[0]?.code });
      return documents.sharePdf(
        createLabelDocument({ fileName, labels: assets.map(createLabel), layout, paper })
      );
    },
  });

  return (
    <ScrollPage
      title={t('title')}
      subtitle={t('labelCount', { count: assets.length })}
      actions={[
        {
          icon: 'settings-outline',
          label: t('printer.title'),
          onPress: () => navigation.navigate('PrinterSettings'),
        },
      ]}
      footer={
        <>
          <Button
            className="flex-1"
            variant="outline"
            label={t('print.print')}
            onPress={() => setSheet(settings.printer === null ? 'pairing' : 'print')}
          />
          <Button
            className="flex-1"
            label={t('sharePdf')}
            isBusy={sharePdf.isPending}
            onPress={sharePdf.mutate}
          />
        </>
      }>
      {notice}
      <LayoutControl layout={layout} />
      <LabelPreview layout={layout} assets={assets} createLabel={createLabel} />
      {contentCount > 0 && (
        <RowGroup>
          <SwitchRow
            label={t('includeContents')}
            hint={t('includeContentsHint', { count: contentCount })}
            value={includesContents}
            onChange={setIncludesContents}
          />
        </RowGroup>
      )}
      <Section title={t('paper')} summary={t('pageCount', { count: pageCount })}>
        <SegmentedControl
          segments={PAPERS.map(value => ({ value, label: t(`papers.${value}`) }))}
          value={paper}
          onChange={value => saveSettings({ paper: value })}
        />
      </Section>
      {sheet === 'pairing' && (
        <PrinterPairingSheet onPaired={() => setSheet('print')} onClose={() => setSheet(null)} />
      )}
      {sheet === 'print' && (
        <PrintSheet
          groups={groups}
          printing={printing}
          settings={settings}
          onClose={() => setSheet(null)}
        />
      )}
    </ScrollPage>
  );
}
