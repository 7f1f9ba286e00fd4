import { type ReactElement, type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import type { QueryState } from '@/components/common/QueryContent';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { CardList } from '@/components/list/CardList';
import type { Schema } from '@/lib/api/types';
import type { QuoteControl } from '@/sales/quotes/quoteForm';
import {
  type AvailabilityByModel,
  calculateLineStock,
  createLine,
  createModelLine,
  type DraftLine,
  isServiceLine,
  type LineStock,
  linkModelByName,
  locateLine,
} from '@/sales/quotes/quoteLines';
import { listQuoteRows, type QuoteRow } from '@/sales/quotes/quoteRows';
import { ModelPickerSheet } from '@/warehouse/components/ModelPickerSheet';

import { LineRow, StockPill } from './LineRow';
import { LineSheet } from './LineSheet';

interface QuoteLinesProps {
  control: QuoteControl;
  /** The days that a new equipment line charges. */
  dayCount: number;
  availability: QueryState<AvailabilityByModel>;
  isReadOnly: boolean;
  /** The fields above and below the lines, which scroll with them. */
  header: ReactNode;
  footer: ReactNode;
}

/** A new line has no `index`. */
interface OpenLine {
  line: DraftLine;
  index?: number;
}

export function QuoteLines({
  control,
  dayCount,
  availability,
  isReadOnly,
  header,
  footer,
}: QuoteLinesProps): ReactElement {
  const { t } = useTranslation(['quotes', 'common']);
  const { field } = useController({ control, name: 'lines' });
  const [isPickingModel, setIsPickingModel] = useState(false);
  const [openLine, setOpenLine] = useState<OpenLine | null>(null);
  const lines = field.value;
  // The query re-renders only for the properties that a render has read.
  const stockByModel = availability.data;
  const openIndex =
    openLine?.index === undefined ? -1 : locateLine(lines, openLine.line, openLine.index);
  const closedLines = lines.filter((_, index) => index !== openIndex);

  function findStock(line: DraftLine, allLines: DraftLine[]): LineStock | undefined {
    return stockByModel && !isServiceLine(line)
      ? calculateLineStock(line, allLines, stockByModel)
      : undefined;
  }

  function findOpenLineStock(editedLine: DraftLine): LineStock | undefined {
    const line = linkModelByName(editedLine, stockByModel);
    return findStock(line, [...closedLines, line]);
  }

  function openBlankLine(fields: Pick<DraftLine, 'model' | 'days'>): void {
    setOpenLine({ line: createLine({ ...fields, unit_price: '' }) });
  }

  function storeLines(editedLines: DraftLine[]): void {
    field.onChange(editedLines);
    setOpenLine(null);
  }

  function applyLine(editedLine: DraftLine): void {
    storeLines(
      openIndex === -1
        ? [...lines, editedLine]
        : lines.map((line, index) => (index === openIndex ? editedLine : line))
    );
  }

  function renderModelStock(model: Schema<'Model'>): ReactElement | undefined {
    const stock = findStock(createModelLine(model, dayCount), []);
    return stock && <StockPill stock={stock} />;
  }

  function renderRow(row: QuoteRow): ReactElement {
    switch (row.type) {
      case 'line':
        return (
          <LineRow
            line={row.line}
            stock={findStock(row.line, lines)}
            onPress={() => setOpenLine(row)}
          />
        );
      case 'placeholder':
        return (
          <Text color="muted" className="p-3.5">
            {t(row.group === 'services' ? 'noServices' : 'noEquipment')}
          </Text>
        );
      case 'addOtherModel':
        return (
          <Button
            variant="link"
            size="small"
            label={t('addOtherModel')}
            onPress={() => openBlankLine({ model: '', days: dayCount })}
          />
        );
    }
  }

  function renderGroupHeader({ group }: QuoteRow): ReactElement {
    const addAction =
      group === 'services'
        ? { label: t('addService'), onPress: () => openBlankLine({ model: null, days: 1 }) }
        : { label: t('addLine'), onPress: () => setIsPickingModel(true) };
    return <Section title={t(group)} action={!isReadOnly && addAction} />;
  }

  return (
    <>
      <CardList
        items={listQuoteRows(lines, isReadOnly)}
        getKey={row => row.key}
        getGroup={row => row.group}
        renderGroupHeader={renderGroupHeader}
        renderRow={renderRow}
        header={
          <>
            {header}
            {availability.error && (
              <Notice
                tone="neutral"
                message={t('stock.unknown')}
                action={{ label: t('common:actions.retry'), onPress: availability.refetch }}
              />
            )}
          </>
        }
        footer={footer}
      />
      {isPickingModel && (
        <ModelPickerSheet
          renderTrailing={renderModelStock}
          onSelect={model => setOpenLine({ line: createModelLine(model, dayCount) })}
          onClose={() => setIsPickingModel(false)}
        />
      )}
      {openLine && (
        <LineSheet
          line={openLine.line}
          isReadOnly={isReadOnly}
          findStock={findOpenLineStock}
          onApply={line => applyLine(linkModelByName(line, stockByModel))}
          onRemove={openLine.index === undefined ? undefined : () => storeLines(closedLines)}
          onClose={() => setOpenLine(null)}
        />
      )}
    </>
  );
}
