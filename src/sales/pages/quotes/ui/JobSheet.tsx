import { type ReactElement, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useSaveForm } from '@/components/form/useSaveForm';
import { type Job, jobSchema } from '@/sales/quotes/quoteForm';

interface JobSheetProps {
  job: Job;
  onApply: (job: Job) => void;
  onClose: () => void;
}

export function JobSheet({ job, onApply, onClose }: JobSheetProps): ReactElement {
  const { t } = useTranslation(['quotes', 'common']);
  const form = useSaveForm({
    schema: jobSchema,
    initialValues: job,
    save: async editedJob => editedJob,
    onSaved: onApply,
  });
  const { control, getValues, setValue } = form;
  const startDate = useWatch({ control, name: 'start_date' });

  useEffect(() => {
    if (getValues('end_date') < startDate) {
      setValue('end_date', startDate);
    }
  }, [startDate, getValues, setValue]);

  return (
    <FormSheet
      title={t('job.title')}
      form={form}
      submitLabel={t('common:actions.done')}
      onClose={onClose}>
      <FieldRow>
        <DateField control={control} name="start_date" label={t('job.startDate')} />
        <DateField control={control} name="end_date" label={t('job.endDate')} />
      </FieldRow>
      <TextField
        control={control}
        name="venue"
        kind="name"
        label={t('job.venue')}
        {...form.getNextKeyProps('name')}
      />
      <TextField
        control={control}
        name="name"
        kind="name"
        label={t('job.name')}
        hint={t('job.nameHint')}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
