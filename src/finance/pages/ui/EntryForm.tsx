import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Card } from '@/components/common/Card';
import { showToast } from '@/components/common/overlay.store';
import { useDeleteAction } from '@/components/common/useDeleteAction';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { choiceSchema, decimalSchema, textSchema } from '@/components/form/fieldSchemas';
import { FormPage } from '@/components/form/FormPage';
import { SegmentedField } from '@/components/form/SegmentedField';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { useSaveForm } from '@/components/form/useSaveForm';
import { ENTRY_KINDS, getEntryTitle } from '@/finance/entries';
import { useDeleteEntry, useSaveEntry } from '@/finance/hooks/useFinance';
import { formatDecimalInput } from '@/helpers/decimalInput';
import { useFormatter } from '@/i18n/useFormatter';
import { LIMITS } from '@/lib/api/generated/limits';
import type { Schema } from '@/lib/api/types';
import { useWorkspace } from '@/lib/workspace';
import { useAppNavigation } from '@/navigation/routes';

import { EventField } from './EventField';

type Entry = Schema<'FinanceEntry'>;

const schemaWithoutAmount = z.object({
  kind: z.enum(ENTRY_KINDS),
  description: textSchema(LIMITS.ShortText),
  due_date: choiceSchema(),
  event_id: z.string().nullable(),
  paid: z.boolean(),
});

interface EntryFormProps {
  entry?: Entry;
  /** The event that a new entry starts with. */
  eventId?: string;
}

export function EntryForm({ entry, eventId }: EntryFormProps): ReactElement {
  const { t } = useTranslation('finance');
  const navigation = useAppNavigation();
  const { formatDate, formatMoney, getToday, locale } = useFormatter();
  const { company } = useWorkspace();
  const form = useSaveForm({
    schema: schemaWithoutAmount.extend({ amount: decimalSchema(company.minor_unit_digits) }),
    initialValues: {
      kind: entry?.kind ?? 'receivable',
      description: entry?.description ?? '',
      amount: formatDecimalInput(entry?.amount, locale),
      due_date: entry?.due_date ?? getToday(),
      event_id: entry?.event_id ?? eventId ?? null,
      paid: entry?.paid ?? false,
    },
    revision: entry?.revision,
    save: useSaveEntry(entry?.id),
    onSaved: () => {
      showToast(t('saved'));
      navigation.goBack();
    },
  });
  const { control } = form;

  const deleteAction = useDeleteAction(useDeleteEntry(), {
    record: entry && { id: entry.id, name: getEntryTitle(entry) },
    label: t('deletion.action'),
    message: t('deletion.message', { amount: entry && formatMoney(entry.amount) }),
    onConfirmed: () => form.reset(),
    onDeleted: navigation.goBack,
  });
  const segments = ENTRY_KINDS.map(value => ({ value, label: t(`kind.${value}`) }));
  return (
    <FormPage title={t(entry ? 'entry' : 'new')} menu={[deleteAction]} form={form}>
      <SegmentedField control={control} name="kind" label={t('fields.kind')} segments={segments} />
      <TextField
        control={control}
        name="description"
        label={t('fields.description')}
        {...form.getNextKeyProps('amount')}
      />
      <FieldRow>
        <TextField
          control={control}
          name="amount"
          kind="decimal"
          label={t('fields.amount')}
          suffix={company.currency}
        />
        <DateField control={control} name="due_date" label={t('fields.dueDate')} />
      </FieldRow>
      <EventField control={control} name="event_id" label={t('fields.event')} />
      <Card>
        <SwitchField
          control={control}
          name="paid"
          label={t('state.paid')}
          hint={entry?.paid_date ? t('paidOn', { date: formatDate(entry.paid_date) }) : undefined}
        />
      </Card>
    </FormPage>
  );
}
