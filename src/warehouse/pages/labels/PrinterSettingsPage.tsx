import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NIL as NIL_UUID } from 'uuid';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { showToast } from '@/components/common/overlay.store';
import { QueryContent } from '@/components/common/QueryContent';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { EmptyState } from '@/components/common/States';
import { Text } from '@/components/common/Text';
import { Tile } from '@/components/common/Tile';
import { ScrollPage } from '@/components/layout/Page';
import { useAdapters } from '@/lib/ports/adapters';
import { LAYOUT_SIZES, PRINTER_RESOLUTIONS } from '@/lib/printing/layouts/layouts';
import { useWorkspace } from '@/lib/workspace';
import { getAssetLink } from '@/warehouse/helpers/labelContent';
import { useLabelPrinter } from '@/warehouse/hooks/useLabelPrinter';
import {
  type LabelSettings,
  PRINTER_LANGUAGES,
  useLabelSettings,
  useSaveLabelSettings,
} from '@/warehouse/hooks/useLabelSettings';

import { LayoutControl } from './ui/LayoutControl';
import { PrinterErrorNotice } from './ui/PrinterErrorNotice';
import { PrinterPairingSheet } from './ui/PrinterPairingSheet';

export function PrinterSettingsPage(): ReactElement {
  const { t } = useTranslation('labels');
  const query = useLabelSettings();
  const [isPairing, setIsPairing] = useState(false);
  const isPaired = Boolean(query.data?.printer);
  return (
    <ScrollPage
      title={t('printer.title')}
      footer={
        <Button
          className="flex-1"
          variant={isPaired ? 'outline' : 'primary'}
          label={t(isPaired ? 'printer.pairAnother' : 'printer.pair')}
          onPress={() => setIsPairing(true)}
        />
      }>
      <QueryContent query={query}>
        {settings =>
          isPaired ? (
            <PairedPrinter settings={settings} />
          ) : (
            <EmptyState
              icon="print-outline"
              title={t('printer.empty.title')}
              message={t('printer.empty.message')}
            />
          )
        }
      </QueryContent>
      {isPairing && <PrinterPairingSheet onClose={() => setIsPairing(false)} />}
    </ScrollPage>
  );
}

function PairedPrinter({ settings }: { settings: LabelSettings }): ReactElement {
  const { t } = useTranslation('labels');
  const { company } = useWorkspace();
  const { Surface } = useAdapters().rasterizer;
  const saveSettings = useSaveLabelSettings();
  const { isPrinting, error, printLabels } = useLabelPrinter(settings);
  const labelSize = t('size', { ...LAYOUT_SIZES[settings.layout] });

  async function printTestLabel(): Promise<void> {
    const label = {
      link: getAssetLink(company, NIL_UUID),
      code: t('printer.testCode'),
      name: t('printer.testLabel'),
      companyName: company.name,
      details: [labelSize, `${settings.resolution} dpi`],
      contents: null,
    };
    if (await printLabels([label])) {
      showToast(t('printer.testSent'));
    }
  }

  return (
    <>
      <Card>
        <Row
          title={settings.printer?.name ?? t('printer.title')}
          subtitle={t('printer.connectsOnPrint')}
          leading={<Tile icon="print-outline" />}
          action={
            <Button
              variant="link"
              size="small"
              label={t('printer.forget')}
              onPress={() => saveSettings({ printer: null })}
            />
          }
        />
      </Card>
      <Section title={t('printer.language')}>
        <SegmentedControl
          segments={PRINTER_LANGUAGES.map(value => ({
            value,
            label: t(`printer.languages.${value}`),
          }))}
          value={settings.language}
          onChange={language => saveSettings({ language })}
        />
        <Text variant="detail" color="muted">
          {t('printer.languageHint')}
        </Text>
      </Section>
      <Section title={t('printer.resolution')}>
        <SegmentedControl
          segments={PRINTER_RESOLUTIONS.map(dpi => ({ value: String(dpi), label: `${dpi} dpi` }))}
          value={String(settings.resolution)}
          onChange={value =>
            saveSettings({ resolution: PRINTER_RESOLUTIONS.find(dpi => dpi === Number(value)) })
          }
        />
        <Text variant="detail" color="muted">
          {t('printer.resolutionHint')}
        </Text>
      </Section>
      <Section title={t('printer.testLabel')} summary={labelSize}>
        <LayoutControl layout={settings.layout} />
        <PrinterErrorNotice error={error} />
        <Button
          icon="print-outline"
          label={t('printer.printTest')}
          isBusy={isPrinting}
          onPress={printTestLabel}
        />
      </Section>
      <Surface />
    </>
  );
}
