import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSignUp } from '@/auth/hooks/useAuthActions';
import { Button } from '@/components/common/Button';
import { emailSchema, passwordSchema, textSchema } from '@/components/form/fieldSchemas';
import { CurrencyField, TimeZoneField } from '@/components/form/RegionFields';
import { SaveError } from '@/components/form/SaveError';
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
  password: passwordSchema(LIMITS.NewPassword),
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
      <TextField
        control={control}
        name="name"
        kind="name"
        label={t('fields.companyName')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('userName')}
      />
      <View className="flex-row gap-3">
        <TimeZoneField
          control={control}
          name="time_zone"
          label={t('fields.timeZone')}
          className="flex-[2]"
        />
        <CurrencyField
          control={control}
          name="currency"
          label={t('fields.currency')}
          className="flex-1"
        />
      </View>
      <TextField
        control={control}
        name="userName"
        kind="name"
        label={t('fields.userName')}
        autoComplete="name"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <TextField
        control={control}
        name="email"
        kind="email"
        label={t('fields.email')}
        autoComplete="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField
        control={control}
        name="password"
        kind="password"
        label={t('fields.password')}
        hint={t('fields.passwordHint', { min: LIMITS.NewPassword.min })}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <SaveError form={form} />
      <Button label={t('createCompany.submit')} isBusy={form.isSaving} onPress={form.submit} />
    </AuthLayout>
  );
}
