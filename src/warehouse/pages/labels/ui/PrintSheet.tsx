import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { Tile } from '@/components/common/Tile';
import { CardList } from '@/components/list/CardList';
import { joinDetails } from '@/helpers/text';
import { useAdapters } from '@/lib/ports/adapters';
import { LAYOUT_SIZES } from '@/lib/printing/layouts/layouts';
import { useAssetIndex } from '@/sync/hooks/useAssetIndex';
import type { LabelGroup } from '@/warehouse/helpers/labelContent';
import type { CasePrinting } from '@/warehouse/hooks/useCasePrinting';
import type { LabelSettings } from '@/warehouse/hooks/useLabelSettings';

import { PrinterErrorNotice } from './PrinterErrorNotice';

interface PrintSheetProps {
  groups: LabelGroup[];
  printing: CasePrinting;
  settings: LabelSettings;
  onClose: () => void;
}

/** Prints one case and then waits, so that its labels are not mixed with the next case's. */
export function PrintSheet({ groups, printing, settings, onClose }: PrintSheetProps): ReactElement {
  const { t } = useTranslation(['labels', 'common']);
  const { Surface } = useAdapters().rasterizer;
  const index = useAssetIndex();
  const { isPrinting, countPrinted, printGroup, stopPrinting } = printing;
  const total = groups.reduce((sum, group) => sum + group.assets.length, 0);
  const printedCount = groups.reduce((sum, group) => sum + countPrinted(group), 0);
  const isPrinted = (group: LabelGroup): boolean => countPrinted(group) === group.assets.length;
  const nextGroup = groups.find(group => !isPrinted(group));
  const progress = t('print.progress', { printedCount, count: total });

  function getGroupName({ caseId }: LabelGroup): string {
    return index.getAsset(caseId ?? '')?.code ?? t('print.looseItems');
  }

  function getPrintLabel(group: LabelGroup): string {
    if (countPrinted(group) > 0) {
      return t('common:actions.continue');
    }
    return group.caseId === null
      ? t('print.printLabels', { count: group.assets.length })
      : t('print.printCase', { name: getGroupName(group) });
  }

  function renderRow(group: LabelGroup): ReactElement {
    const name = getGroupName(group);
    const icon = group.caseId === null ? 'cube-outline' : 'briefcase-outline';
    const actionLabel = t(isPrinted(group) ? 'print.reprint' : 'print.print');
    return (
      <Row
        title={name}
        subtitle={t('print.progress', {
          printedCount: countPrinted(group),
          count: group.assets.length,
        })}
        leading={isPrinted(group) ? <Tile icon="checkmark" tone="success" /> : <Tile icon={icon} />}
        action={
          <Button
            variant="outline"
            size="small"
            label={actionLabel}
            accessibilityLabel={`${actionLabel}: ${name}`}
            isDisabled={isPrinting}
            onPress={() => printGroup(group)}
          />
        }
      />
    );
  }

  function renderMainAction(): ReactElement {
    if (isPrinting) {
      return (
        <Button
          className="flex-1"
          variant="outline"
          label={t('print.stop')}
          onPress={stopPrinting}
        />
      );
    }
    return nextGroup ? (
      <Button
        className="flex-1"
        icon="print-outline"
        label={getPrintLabel(nextGroup)}
        onPress={() => printGroup(nextGroup)}
      />
    ) : (
      <Button className="flex-1" label={t('common:actions.done')} onPress={onClose} />
    );
  }

  return (
    // On a phone, closing the sheet would unmount the surface under the label in progress.
    <Sheet
      hasList
      title={t('print.title')}
      footer={renderMainAction()}
      onClose={isPrinting ? stopPrinting : onClose}>
      <View className="gap-2 px-4">
        <Text variant="detail" color="muted">
          {joinDetails(settings.printer?.name, t('size', { ...LAYOUT_SIZES[settings.layout] }))}
        </Text>
        <ProgressBar label={t('print.title')} value={printedCount} max={total} />
        <Text role="status" variant="label">
          {joinDetails(progress, isPrinting && t('print.printing'))}
        </Text>
        <PrinterErrorNotice error={printing.error} />
        <Surface />
      </View>
      <CardList items={groups} getKey={group => group.caseId ?? ''} renderRow={renderRow} />
    </Sheet>
  );
}
