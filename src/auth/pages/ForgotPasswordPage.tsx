import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EmailField } from '@/auth/components/EmailField';
import { useRequestPasswordReset } from '@/auth/hooks/usePasswordReset';
import { emailSchema } from '@/components/form/fieldSchemas';
import { SaveFooter } from '@/components/form/SaveFooter';
import { useSaveForm } from '@/components/form/useSaveForm';
import type { ScreenProps } from '@/navigation/routes';

import { AuthLayout } from './ui/AuthLayout';

const schema = z.object({ email: emailSchema() });

export function ForgotPasswordPage({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation('auth');
  const requestReset = useRequestPasswordReset();
  const form = useSaveForm({
    schema,
    initialValues: { email: route.params?.email ?? '' },
    save: ({ email }) => requestReset(email),
    onSaved: openResetPage,
  });

  function openResetPage(): void {
    navigation.replace('ResetPassword', { email: form.getValues('email').trim() });
  }

  return (
    <AuthLayout
      title={t('forgot.title')}
      subtitle={t('forgot.subtitle')}
      links={[{ label: t('forgot.hasCode'), onPress: openResetPage }]}
      onBack={navigation.goBack}>
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <SaveFooter form={form} submitLabel={t('forgot.submit')} />
    </AuthLayout>
  );
}
