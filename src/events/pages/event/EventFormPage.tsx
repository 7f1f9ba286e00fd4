import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/common/overlay.store';
import { Text } from '@/components/common/Text';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { FormPage } from '@/components/form/FormPage';
import { RecordLoader } from '@/components/form/RecordLoader';
import { TextField } from '@/components/form/TextField';
import { useSaveForm } from '@/components/form/useSaveForm';
import { createEventSchema, toEventFormValues } from '@/events/helpers/eventForm';
import { useEvent, useSaveEvent } from '@/events/hooks/useEvents';
import type { Schema } from '@/lib/api/types';
import { useWorkspace } from '@/lib/workspace';
import { type ScreenProps, useAppNavigation } from '@/navigation/routes';
import { ClientField } from '@/sales/components/ClientField';

import { ClashSection } from './ui/ClashSection';

export function EventFormPage({ route }: ScreenProps<'EventForm'>): ReactElement {
  const { t } = useTranslation('events');
  const id = route.params?.id;
  const query = useEvent(id);
  if (id === undefined) {
    return <EventForm clientId={route.params?.clientId} />;
  }
  return (
    <RecordLoader title={t('edit')} query={query}>
      {event => <EventForm event={event} />}
    </RecordLoader>
  );
}

function EventForm({
  event,
  clientId,
}: {
  event?: Schema<'Event'>;
  clientId?: string;
}): ReactElement {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const timeZone = useWorkspace().company.time_zone;
  const form = useSaveForm({
    schema: createEventSchema(timeZone, event),
    initialValues: toEventFormValues(timeZone, event, clientId),
    revision: event?.revision,
    save: useSaveEvent(event?.id),
    onSaved: ({ id }) => {
      showToast(t('saved'));
      return event ? navigation.goBack() : navigation.replace('Event', { id });
    },
  });
  const { control, getValues, setValue } = form;

  // Moving the start past the end takes the end along.
  const startDate = form.watch('start.date');
  useEffect(() => {
    if (startDate > getValues('end.date')) {
      setValue('end.date', startDate, { shouldDirty: true });
    }
  }, [startDate, getValues, setValue]);

  return (
    <FormPage title={t(event ? 'edit' : 'new')} subtitle={event?.name} form={form}>
      <TextField control={control} name="name" kind="name" label={t('fields.name')} />
      <ClientField
        savedClient={event && { id: event.client_id, name: event.client_name }}
        control={control}
        name="client_id"
        label={t('fields.client')}
      />
      {(['start', 'end'] as const).map(edge => (
        <FieldRow key={edge} weights={[4, 3]}>
          <DateField control={control} name={`${edge}.date`} label={t(`fields.${edge}`)} />
          <DateField
            control={control}
            name={`${edge}.time`}
            mode="time"
            label={t(`fields.${edge}Time`)}
          />
        </FieldRow>
      ))}
      <Text variant="detail" color="muted">
        {t('form.timeZone', { timeZone: timeZone.replace(/_/g, ' ') })}
      </Text>
      <ClashSection error={form.saveError} />
      <TextField
        control={control}
        name="venue"
        {...form.getNextKeyProps('notes')}
        kind="name"
        label={t('fields.venue')}
      />
      <TextField control={control} name="notes" kind="multiline" label={t('fields.notes')} />
    </FormPage>
  );
}
