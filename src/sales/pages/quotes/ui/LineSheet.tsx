import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ValueRow } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { FieldRow } from '@/components/form/FieldRow';
import { FormSheet } from '@/components/form/FormSheet';
import { StepperField } from '@/components/form/StepperField';
import { TextField } from '@/components/form/TextField';
import { useSaveForm } from '@/components/form/useSaveForm';
import { useFormatter } from '@/i18n/useFormatter';
import { LIMITS } from '@/lib/api/generated/limits';
import { useWorkspace } from '@/lib/workspace';
import { createLineSchema, toLineValues } from '@/sales/quotes/quoteForm';
import { type DraftLine, isServiceLine, type LineStock } from '@/sales/quotes/quoteLines';
import { calculateLineTotal } from '@/sales/quotes/quoteTotals';

import { StockNotice } from './StockNotice';

interface LineSheetProps {
  line: DraftLine;
  isReadOnly: boolean;
  findStock: (line: DraftLine) => LineStock | undefined;
  onApply: (line: DraftLine) => void;
  /** Absent for a line that is not on the quote yet. */
  onRemove?: () => void;
  onClose: () => void;
}

export function LineSheet({
  line,
  isReadOnly,
  findStock,
  onApply,
  onRemove,
  onClose,
}: LineSheetProps): ReactElement {
  const { t } = useTranslation(['quotes', 'common']);
  const formatter = useFormatter();
  const { currency, minor_unit_digits: minorUnitDigits } = useWorkspace().company;
  const schema = createLineSchema(line, minorUnitDigits);
  const form = useSaveForm({
    schema,
    initialValues: toLineValues(line),
    save: async editedLine => editedLine,
    onSaved: onApply,
  });
  const values = useWatch({ control: form.control });
  const validLine = schema.safeParse(values).data;
  // The stock follows the quantities even while another field is invalid.
  const quantities = {
    qty: Number(values.qty) || 0,
    sub_hired_qty: Number(values.sub_hired_qty) || 0,
  };
  const isService = isServiceLine(line);
  const model = values.title?.trim() ?? '';
  const stock = isService || !model ? undefined : findStock({ ...line, ...quantities, model });
  const title = line.model || t(isService ? 'line.service' : 'line.otherModel');
  const fieldProps = {
    control: form.control,
    readOnly: isReadOnly,
    onSubmitEditing: isReadOnly ? undefined : form.submit,
  };

  function renderCountField(
    name: 'qty' | 'days',
    label: string,
    limits: { min: number; max: number }
  ): ReactElement {
    const props = { ...fieldProps, name, label };
    return isReadOnly ? <TextField {...props} /> : <StepperField {...props} limits={limits} />;
  }

  function subHireShortage(shortCount: number): void {
    const quantity = Math.min(quantities.qty, quantities.sub_hired_qty + shortCount);
    form.setValue('sub_hired_qty', String(quantity), { shouldDirty: true });
  }

  const fields = (
    <>
      {line.model_id === null && (
        <TextField
          {...fieldProps}
          name="title"
          label={t(isService ? 'line.description' : 'line.model')}
          hint={isService ? undefined : t('line.modelHint')}
          autoFocus={!onRemove}
        />
      )}
      <FieldRow>
        {renderCountField('qty', t('line.quantity'), LIMITS.QuoteQuantity)}
        {renderCountField('days', t('line.days'), LIMITS.QuoteDayCount)}
      </FieldRow>
      {stock && <StockNotice stock={stock} />}
      {stock && stock.shortCount > 0 && !isReadOnly && (
        <Button
          variant="outline"
          size="small"
          icon="swap-horizontal-outline"
          label={t('line.subHireShortage')}
          onPress={() => subHireShortage(stock.shortCount)}
        />
      )}
      <TextField
        {...fieldProps}
        name="unit_price"
        kind="decimal"
        label={t('line.unitPrice')}
        suffix={currency}
      />
      {!isService && (
        <FieldRow>
          <TextField
            {...fieldProps}
            name="sub_hired_qty"
            kind="integer"
            label={t('line.subHiredQuantity')}
          />
          <TextField {...fieldProps} name="supplier" kind="name" label={t('line.supplier')} />
        </FieldRow>
      )}
      <Card>
        <ValueRow label={t('line.total')}>
          {validLine ? formatter.formatMoney(calculateLineTotal(validLine, minorUnitDigits)) : '–'}
        </ValueRow>
      </Card>
    </>
  );
  if (isReadOnly) {
    return (
      <Sheet title={title} onClose={onClose}>
        {fields}
      </Sheet>
    );
  }
  return (
    <FormSheet
      title={title}
      form={form}
      submitLabel={t(onRemove ? 'common:actions.done' : 'line.add')}
      onClose={onClose}>
      {fields}
      {onRemove && (
        <Button
          variant="outline"
          size="small"
          icon="trash-outline"
          label={t('line.remove')}
          onPress={onRemove}
        />
      )}
    </FormSheet>
  );
}
