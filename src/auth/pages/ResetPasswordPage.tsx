import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EmailField } from '@/auth/components/EmailField';
import { NewPasswordField, newPasswordSchema } from '@/auth/components/PasswordFields';
import { useResetPassword } from '@/auth/hooks/usePasswordReset';
import { emailSchema } from '@/components/form/fieldSchemas';
import { SaveFooter } from '@/components/form/SaveFooter';
import { useSaveForm } from '@/components/form/useSaveForm';
import type { ScreenProps } from '@/navigation/routes';

import { AuthLayout } from './ui/AuthLayout';
import { CodeField, codeSchema } from './ui/CodeField';

const schema = z.object({ email: emailSchema(), code: codeSchema, password: newPasswordSchema });

export function ResetPasswordPage({
  navigation,
  route,
}: ScreenProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation('auth');
  const form = useSaveForm({
    schema,
    initialValues: { email: route.params?.email ?? '', code: '', password: '' },
    save: useResetPassword(),
  });
  const newCodeLink = {
    label: t('reset.newCode'),
    onPress: () => navigation.replace('ForgotPassword', { email: form.getValues('email') }),
  };
  return (
    <AuthLayout
      title={t('reset.title')}
      subtitle={t('reset.subtitle')}
      links={[newCodeLink]}
      onBack={navigation.goBack}>
      <EmailField control={form.control} name="email" {...form.getNextKeyProps('code')} />
      <CodeField
        control={form.control}
        name="code"
        label={t('reset.code')}
        placeholder="XXXX-XXXX"
        {...form.getNextKeyProps('password')}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('fields.newPassword')}
        onSubmitEditing={form.submit}
      />
      <SaveFooter form={form} submitLabel={t('reset.submit')} />
    </AuthLayout>
  );
}
