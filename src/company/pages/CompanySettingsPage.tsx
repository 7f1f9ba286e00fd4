import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useCompanySettings, useSaveCompanySettings } from '@/company/hooks/useCompanySettings';
import { showToast } from '@/components/common/overlay.store';
import { Section } from '@/components/common/Section';
import {
  choiceSchema,
  emailSchema,
  optionalSchema,
  percentSchema,
  textSchema,
} from '@/components/form/fieldSchemas';
import { FormPage } from '@/components/form/FormPage';
import { RecordLoader } from '@/components/form/RecordLoader';
import { CurrencyField, TimeZoneField } from '@/components/form/RegionFields';
import { TextField } from '@/components/form/TextField';
import { useSaveForm } from '@/components/form/useSaveForm';
import { formatDecimalInput } from '@/helpers/decimalInput';
import { LIMITS } from '@/lib/api/generated/limits';
import type { Schema } from '@/lib/api/types';
import { useAppNavigation } from '@/navigation/routes';

const schema = z.object({
  name: textSchema(LIMITS.Name),
  time_zone: choiceSchema(),
  currency: choiceSchema(),
  legal_name: textSchema(LIMITS.ShortText),
  tax_id: textSchema(LIMITS.ShortText),
  address: textSchema(LIMITS.LongText),
  phone: textSchema(LIMITS.ShortText),
  email: optionalSchema(emailSchema()),
  default_tax_percent: percentSchema(),
  quote_terms: textSchema(LIMITS.LongText),
});

export function CompanySettingsPage(): ReactElement {
  const { t } = useTranslation('company');
  const query = useCompanySettings();
  return (
    <RecordLoader title={t('settings.title')} query={query}>
      {settings => <SettingsForm settings={settings} />}
    </RecordLoader>
  );
}

function SettingsForm({ settings }: { settings: Schema<'CompanySettings'> }): ReactElement {
  const { t, i18n } = useTranslation(['company', 'auth']);
  const navigation = useAppNavigation();
  const { revision, is_currency_locked: isCurrencyLocked, ...fields } = settings;
  const form = useSaveForm({
    schema,
    initialValues: {
      ...fields,
      email: fields.email ?? '',
      default_tax_percent: formatDecimalInput(fields.default_tax_percent, i18n.language),
    },
    revision,
    save: useSaveCompanySettings(),
    onSaved() {
      showToast(t('settings.saved'));
      navigation.goBack();
    },
  });
  const { control } = form;
  const currencyProps = { control, name: 'currency', label: t('auth:fields.currency') } as const;
  return (
    <FormPage title={t('settings.title')} form={form}>
      <TextField control={control} name="name" kind="name" label={t('auth:fields.companyName')} />
      <TimeZoneField
        control={control}
        name="time_zone"
        label={t('auth:fields.timeZone')}
        hint={t('settings.timeZoneHint')}
      />
      {isCurrencyLocked ? (
        <TextField
          {...currencyProps}
          readOnly
          icon="lock-closed-outline"
          hint={t('settings.currencyLocked')}
        />
      ) : (
        <CurrencyField {...currencyProps} hint={t('settings.currencyHint')} />
      )}
      <Section title={t('settings.documents')}>
        <TextField
          control={control}
          name="legal_name"
          kind="name"
          label={t('settings.legalName')}
          hint={t('settings.legalNameHint')}
          {...form.getNextKeyProps('tax_id')}
        />
        <TextField
          control={control}
          name="tax_id"
          kind="code"
          label={t('settings.taxId')}
          {...form.getNextKeyProps('address')}
        />
        <TextField
          control={control}
          name="address"
          kind="multiline"
          label={t('settings.address')}
        />
        <TextField
          control={control}
          name="phone"
          kind="phone"
          label={t('settings.phone')}
          {...form.getNextKeyProps('email')}
        />
        <TextField control={control} name="email" kind="email" label={t('fields.email')} />
      </Section>
      <Section title={t('settings.quotes')}>
        <TextField
          control={control}
          name="default_tax_percent"
          kind="decimal"
          suffix="%"
          label={t('settings.defaultTax')}
          hint={t('settings.defaultTaxHint')}
        />
        <TextField
          control={control}
          name="quote_terms"
          kind="multiline"
          label={t('settings.terms')}
          hint={t('settings.termsHint')}
        />
      </Section>
    </FormPage>
  );
}
