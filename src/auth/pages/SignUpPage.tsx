import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailField } from '@/auth/components/EmailField';
import { NewPasswordField, newPasswordSchema } from '@/auth/components/PasswordFields';
import { useSignUp } from '@/auth/hooks/useAuthActions';
import { emailSchema, textSchema } from '@/components/form/fieldSchemas';
import { FieldSet } from '@/components/form/FieldSet';
import { CurrencyField, TimeZoneField } from '@/components/form/RegionFields';
import { SaveFooter } from '@/components/form/SaveFooter';
import { TextField } from '@/components/form/TextField';
import { useSaveForm } from '@/components/form/useSaveForm';
import { LIMITS } from '@/lib/api/generated/limits';
import { useAdapters } from '@/lib/ports/adapters';
import type { ScreenProps } from '@/navigation/routes';

import { AuthLayout } from './ui/AuthLayout';
import { companySchema, getCompanyDefaults } from './ui/companyForm';

const schema = companySchema.extend({
  userName: textSchema(LIMITS.Name),
  email: emailSchema(),
  password: newPasswordSchema,
});

export function SignUpPage({ navigation }: ScreenProps<'SignUp'>): ReactElement {
  const { t } = useTranslation('auth');
  const signUp = useSignUp();
  const form = useSaveForm({
    schema,
    initialValues: {
      ...getCompanyDefaults(useAdapters().device),
      userName: '',
      email: '',
      password: '',
    },
    save: ({ userName, email, password, ...company }) =>
      signUp({ name: userName, email, password }, company),
  });
  const { control } = form;
  return (
    <AuthLayout
      title={t('createCompany.title')}
      subtitle={t('createCompany.subtitle')}
      onBack={navigation.goBack}>
      <FieldSet form={form} className="gap-4">
        <TextField
          control={control}
          name="name"
          kind="name"
          icon="business-outline"
          label={t('fields.companyName')}
          {...form.getNextKeyProps('userName')}
        />
        <TimeZoneField control={control} name="time_zone" label={t('fields.timeZone')} />
        <CurrencyField control={control} name="currency" label={t('fields.currency')} />
        <TextField
          control={control}
          name="userName"
          kind="name"
          icon="person-outline"
          label={t('fields.userName')}
          autoComplete="name"
          {...form.getNextKeyProps('email')}
        />
        <EmailField control={control} name="email" {...form.getNextKeyProps('password')} />
        <NewPasswordField
          control={control}
          name="password"
          label={t('fields.password')}
          onSubmitEditing={form.submit}
        />
      </FieldSet>
      <SaveFooter form={form} submitLabel={t('createCompany.submit')} />
    </AuthLayout>
  );
}
