import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import type { QueryState } from '@/components/common/QueryContent';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import type { Schema } from '@/lib/api/types';
import type { QuoteControl } from '@/sales/quotes/quoteForm';
import {
  type AvailabilityByModel,
  calculateLineStock,
  createLine,
  createModelLine,
  type DraftLine,
  getLineTitle,
  isServiceLine,
  type LineStock,
  linkModelByName,
  locateLine,
} from '@/sales/quotes/quoteLines';
import { ModelPickerSheet } from '@/warehouse/components/ModelPickerSheet';

import { LineRow, StockPill } from './LineRow';
import { LineSheet } from './LineSheet';
import { StockNotice } from './StockNotice';

interface QuoteLinesProps {
  control: QuoteControl;
  /** The days that a new equipment line charges. */
  dayCount: number;
  availability: QueryState<AvailabilityByModel>;
  isReadOnly: boolean;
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

  const rows = lines.map((line, index) => ({ line, index, stock: findStock(line, lines) }));
  // A shortage that no event causes is explained by its line's pill alone.
  const shortagesByModel = new Map(
    rows.flatMap(({ line, stock }) =>
      stock?.shortCount && stock.bookings.length > 0 ? [[getLineTitle(line), stock] as const] : []
    )
  );

  function renderModelStock(model: Schema<'Model'>): ReactElement | undefined {
    const stock = findStock(createModelLine(model, dayCount), []);
    return stock && <StockPill stock={stock} />;
  }

  function renderRows(isService: boolean): ReactElement {
    const matchingRows = rows.filter(({ line }) => isServiceLine(line) === isService);
    return (
      <RowGroup>
        {matchingRows.map(({ line, index, stock }) => (
          <LineRow
            key={index}
            line={line}
            stock={stock}
            onPress={() => setOpenLine({ line, index })}
          />
        ))}
        {matchingRows.length === 0 && (
          <Text color="muted" className="p-3.5">
            {t(isService ? 'noServices' : 'noEquipment')}
          </Text>
        )}
        {!isService && !isReadOnly && (
          <Button
            variant="link"
            size="small"
            label={t('addOtherModel')}
            onPress={() => openBlankLine({ model: '', days: dayCount })}
          />
        )}
      </RowGroup>
    );
  }

  return (
    <>
      <Section
        title={t('equipment')}
        action={!isReadOnly && { label: t('addLine'), onPress: () => setIsPickingModel(true) }}>
        {renderRows(false)}
        {[...shortagesByModel].map(([model, stock]) => (
          <StockNotice key={model} model={model} stock={stock} />
        ))}
        {availability.error && (
          <Notice
            tone="neutral"
            message={t('stock.unknown')}
            action={{ label: t('common:actions.retry'), onPress: availability.refetch }}
          />
        )}
      </Section>
      {(!isReadOnly || lines.some(isServiceLine)) && (
        <Section
          title={t('services')}
          action={
            !isReadOnly && {
              label: t('addService'),
              onPress: () => openBlankLine({ model: null, days: 1 }),
            }
          }>
          {renderRows(true)}
        </Section>
      )}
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
