import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateCompany } from '@/auth/hooks/useAuthActions';
import { FieldSet } from '@/components/form/FieldSet';
import { CurrencyField, TimeZoneField } from '@/components/form/RegionFields';
import { SaveFooter } from '@/components/form/SaveFooter';
import { TextField } from '@/components/form/TextField';
import { useSaveForm } from '@/components/form/useSaveForm';
import { useAdapters } from '@/lib/ports/adapters';
import type { ScreenProps } from '@/navigation/routes';

import { AuthLayout } from './ui/AuthLayout';
import { companySchema, getCompanyDefaults } from './ui/companyForm';

export function CreateCompanyPage({ navigation }: ScreenProps<'CreateCompany'>): ReactElement {
  const { t } = useTranslation('auth');
  const form = useSaveForm({
    schema: companySchema,
    initialValues: getCompanyDefaults(useAdapters().device),
    save: useCreateCompany(),
  });
  return (
    <AuthLayout
      title={t('createCompany.title')}
      subtitle={t('createCompany.subtitle')}
      onBack={navigation.goBack}>
      <FieldSet form={form} className="gap-4">
        <TextField
          control={form.control}
          name="name"
          kind="name"
          icon="business-outline"
          label={t('fields.companyName')}
        />
        <TimeZoneField control={form.control} name="time_zone" label={t('fields.timeZone')} />
        <CurrencyField control={form.control} name="currency" label={t('fields.currency')} />
      </FieldSet>
      <SaveFooter form={form} submitLabel={t('createCompany.submit')} />
    </AuthLayout>
  );
}
