import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Card } from '@/components/common/Card';
import { showToast } from '@/components/common/overlay.store';
import { emailSchema, optionalSchema, textSchema } from '@/components/form/fieldSchemas';
import { FormPage } from '@/components/form/FormPage';
import { RecordLoader } from '@/components/form/RecordLoader';
import { SegmentedField } from '@/components/form/SegmentedField';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { useSaveForm } from '@/components/form/useSaveForm';
import { PhotoField } from '@/components/photos/PhotoField';
import { photoSchema } from '@/components/photos/photoValue';
import { LIMITS } from '@/lib/api/generated/limits';
import type { Schema } from '@/lib/api/types';
import { type ScreenProps, useAppNavigation } from '@/navigation/routes';
import { CLIENT_KINDS } from '@/sales/clientKinds';
import { useClient, useSaveClient } from '@/sales/hooks/useClients';

const schema = z.object({
  kind: z.enum(CLIENT_KINDS),
  name: textSchema(LIMITS.Name),
  tax_id: textSchema(LIMITS.ShortText),
  email: optionalSchema(emailSchema()),
  phone: textSchema(LIMITS.ShortText),
  address: textSchema(LIMITS.LongText),
  city: textSchema(LIMITS.ShortText),
  notes: textSchema(LIMITS.LongText),
  photo: photoSchema,
  active: z.boolean(),
});

function toFormValues(client?: Schema<'Client'>): z.input<typeof schema> {
  return {
    kind: client?.kind ?? 'company',
    name: client?.name ?? '',
    tax_id: client?.tax_id ?? '',
    email: client?.email ?? '',
    phone: client?.phone ?? '',
    address: client?.address ?? '',
    city: client?.city ?? '',
    notes: client?.notes ?? '',
    photo: client?.photo_url ?? null,
    active: client?.active ?? true,
  };
}

export function ClientFormPage({ route }: ScreenProps<'ClientForm'>): ReactElement {
  const { t } = useTranslation('clients');
  const id = route.params?.id;
  const query = useClient(id);
  if (id === undefined) {
    return <ClientForm />;
  }
  return (
    <RecordLoader title={t('edit')} query={query}>
      {client => <ClientForm client={client} />}
    </RecordLoader>
  );
}

function ClientForm({ client }: { client?: Schema<'Client'> }): ReactElement {
  const { t } = useTranslation('clients');
  const navigation = useAppNavigation();
  const form = useSaveForm({
    schema,
    initialValues: toFormValues(client),
    revision: client?.revision,
    save: useSaveClient(client?.id),
    onSaved: ({ id }) => {
      showToast(t('saved'));
      return client ? navigation.goBack() : navigation.replace('Client', { id });
    },
  });
  const { control } = form;
  const segments = CLIENT_KINDS.map(value => ({ value, label: t(`kinds.${value}`) }));
  return (
    <FormPage title={t(client ? 'edit' : 'new')} subtitle={client?.name} form={form}>
      <SegmentedField control={control} name="kind" label={t('fields.kind')} segments={segments} />
      <TextField
        control={control}
        name="name"
        kind="name"
        label={t('fields.name')}
        {...form.getNextKeyProps('tax_id')}
      />
      <TextField
        control={control}
        name="tax_id"
        kind="code"
        label={t('fields.tax_id')}
        {...form.getNextKeyProps('phone')}
      />
      <TextField
        control={control}
        name="phone"
        kind="phone"
        label={t('fields.phone')}
        {...form.getNextKeyProps('email')}
      />
      <TextField
        control={control}
        name="email"
        kind="email"
        label={t('fields.email')}
        {...form.getNextKeyProps('address')}
      />
      <TextField control={control} name="address" kind="multiline" label={t('fields.address')} />
      <TextField
        control={control}
        name="city"
        kind="name"
        label={t('fields.city')}
        {...form.getNextKeyProps('notes')}
      />
      <TextField control={control} name="notes" kind="multiline" label={t('fields.notes')} />
      <PhotoField control={control} name="photo" label={t('fields.photo')} />
      {client && (
        <Card>
          <SwitchField
            control={control}
            name="active"
            label={t('fields.active')}
            hint={t('activeHint')}
          />
        </Card>
      )}
    </FormPage>
  );
}
