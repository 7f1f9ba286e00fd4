import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useRequestPasswordReset } from '@/auth/hooks/usePasswordReset';
import { Button } from '@/components/common/Button';
import { emailSchema } from '@/components/form/fieldSchemas';
import { SaveError } from '@/components/form/SaveError';
import { TextField } from '@/components/form/TextField';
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
      <TextField
        control={form.control}
        name="email"
        kind="email"
        icon="mail-outline"
        label={t('fields.email')}
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <SaveError form={form} />
      <Button label={t('forgot.submit')} isBusy={form.isSaving} onPress={form.submit} />
    </AuthLayout>
  );
}
