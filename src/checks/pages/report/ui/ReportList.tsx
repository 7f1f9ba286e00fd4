import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { QueryContent } from '@/components/common/QueryContent';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { Skeleton } from '@/components/common/States';
import { Text } from '@/components/common/Text';
import { Tile } from '@/components/common/Tile';
import { CardList } from '@/components/list/CardList';
import { joinDetails } from '@/helpers/text';
import { useFormatter } from '@/i18n/useFormatter';
import { useAppNavigation } from '@/navigation/routes';
import { AssetStatusPill } from '@/warehouse/components/AssetStatusPill';

import { AssignmentSheet, ResolutionButton } from '../../../components/ResolutionControls';
import {
  type CheckReport,
  getSectionSize,
  getSectionTitle,
  listOperatorNames,
  type ReportItem,
} from '../../../helpers/report';
import { useReportItems } from '../../../hooks/useCheckReport';
import type { Loss } from '../../../hooks/useMarkAsLost';
import { useScanResolver } from '../../../hooks/useScanResolver';
import { BulkSection } from './BulkSection';
import { ReportRow } from './ReportRow';
import { CheckedItemsSheet, DamageDetailsSheet, MissingItemSheet } from './ReportSheets';
import { ReportSummary } from './ReportSummary';

const EXPLAINED_SECTIONS = ['moved', 'superseded', 'late'] as const;

interface ReportListProps {
  report: CheckReport;
  onRefresh: () => unknown;
  /** Absent for a user who may not mark items as lost. */
  onMarkAsLost?: (loss: Loss) => void;
}

export function ReportList({ report, onRefresh, onMarkAsLost }: ReportListProps): ReactElement {
  const { check } = report;
  const { t } = useTranslation('checkReports');
  const { formatNumber } = useFormatter();
  const navigation = useAppNavigation();
  const query = useReportItems(check.id);
  const hasUncountedScans =
    getSectionSize(report, 'uncounted') + getSectionSize(report, 'unknown_tag') > 0;
  const resolver = useScanResolver(check.id, hasUncountedScans);
  const [selected, setSelected] = useState<ReportItem | 'checkedItems' | null>(null);
  const uncountedScans = new Map(resolver.scans?.map(scan => [scan.item_id, scan]));
  const closeSheet = (): void => setSelected(null);

  function openAsset({ item_id }: ReportItem): void {
    closeSheet();
    navigation.navigate('Asset', { id: item_id });
  }

  function renderRow(item: ReportItem): ReactElement {
    const { item_id: id, section, status } = item;
    const itemName = item.code ?? item.tag_value ?? '';
    if (status === null || section === 'uncounted') {
      const scan = uncountedScans.get(id);
      const action = scan?.resolutions[0] && (
        <ResolutionButton resolver={resolver} scan={scan} itemName={itemName} />
      );
      const canOpen = status !== null && !item.is_deleted;
      return (
        <ReportRow
          item={item}
          action={action}
          onPress={canOpen ? () => openAsset(item) : undefined}
        />
      );
    }
    if (item.is_deleted) {
      return <ReportRow item={item} />;
    }
    if (section !== 'missing' && section !== 'moved') {
      const showDetails = section === 'damaged' ? setSelected : openAsset;
      return <ReportRow item={item} onPress={() => showDetails(item)} />;
    }
    // The report is frozen, so a pill shows what has become of the item since.
    const isUnchanged = status === (check.kind === 'return' ? 'event' : 'warehouse');
    return (
      <ReportRow
        item={item}
        trailing={isUnchanged ? null : <AssetStatusPill status={status} />}
        action={
          isUnchanged && (
            <IconButton
              icon="locate-outline"
              label={`${t('item.find')}: ${itemName}`}
              onPress={() => navigation.navigate('FindItem', { assetId: id })}
            />
          )
        }
        onPress={() => setSelected(item)}
      />
    );
  }

  function renderSectionHeader({ section }: ReportItem): ReactElement {
    const explainedSection = EXPLAINED_SECTIONS.find(explained => explained === section);
    return (
      <Section
        title={getSectionTitle(section, check.kind, t)}
        summary={formatNumber(getSectionSize(report, section))}>
        {explainedSection && (
          <Text variant="detail" color="muted" className="-mt-1.5 pb-2">
            {t(`sectionHints.${explainedSection}`)}
          </Text>
        )}
      </Section>
    );
  }

  function renderSheet(item: ReportItem): ReactElement {
    const sheetProps = { item, onOpenAsset: () => openAsset(item), onClose: closeSheet };
    return item.section === 'damaged' ? (
      <DamageDetailsSheet {...sheetProps} />
    ) : (
      <MissingItemSheet {...sheetProps} onMarkAsLost={onMarkAsLost} />
    );
  }

  const footer = (
    <>
      {report.bulk_lines.length > 0 && <BulkSection report={report} onMarkAsLost={onMarkAsLost} />}
      {check.checked_count > 0 && (
        <RowGroup>
          <Row
            title={t('report.checkedItems')}
            subtitle={joinDetails(
              t('progress', { checked: check.checked_count, expected: check.expected_count }),
              listOperatorNames(check).join(', ')
            )}
            leading={<Tile icon="checkmark" tone="success" />}
            onPress={() => setSelected('checkedItems')}
          />
        </RowGroup>
      )}
    </>
  );
  return (
    <>
      <CardList
        items={query.data ?? []}
        getKey={item => `${item.section}:${item.item_id}`}
        getGroup={item => item.section}
        renderRow={renderRow}
        renderGroupHeader={renderSectionHeader}
        header={<ReportSummary report={report} />}
        placeholder={
          <QueryContent isCompact query={query}>
            {() => null}
          </QueryContent>
        }
        footer={query.hasNextPage ? <Skeleton rowCount={2} /> : footer}
        onRefresh={() => Promise.all([onRefresh(), query.refetch()])}
        onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
      />
      {selected === 'checkedItems' ? (
        <CheckedItemsSheet checkId={check.id} onClose={closeSheet} />
      ) : (
        selected && renderSheet(selected)
      )}
      <AssignmentSheet resolver={resolver} />
    </>
  );
}
