import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSignIn } from '@/auth/hooks/useAuthActions';
import { useSession } from '@/auth/hooks/useSession';
import { Button } from '@/components/common/Button';
import { emailSchema } from '@/components/form/fieldSchemas';
import { SaveError } from '@/components/form/SaveError';
import { TextField } from '@/components/form/TextField';
import { useSaveForm } from '@/components/form/useSaveForm';
import { i18n } from '@/i18n/i18n';
import { useAdapters } from '@/lib/ports/adapters';
import type { ScreenProps } from '@/navigation/routes';

import { AuthLayout } from './ui/AuthLayout';
import { ServerForm } from './ui/ServerForm';

const schema = z.object({
  email: emailSchema(),
  password: z.string().min(1, { error: () => i18n.t('validation.required') }),
});

export function SignInPage({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const canChangeServer = useAdapters().serverUrl === null;
  const { serverUrl } = useSession();
  const [isEditingServer, setIsEditingServer] = useState(serverUrl === null);
  const form = useSaveForm({
    schema,
    initialValues: { email: '', password: '' },
    save: useSignIn(),
  });

  if (isEditingServer) {
    return <ServerForm onSaved={() => setIsEditingServer(false)} />;
  }
  const links = [
    { label: t('signIn.createCompany'), onPress: () => navigation.navigate('SignUp') },
  ];
  if (canChangeServer) {
    links.push({ label: t('server.change'), onPress: () => setIsEditingServer(true) });
  }
  return (
    <AuthLayout title={t('common:appName')} subtitle={t('tagline')} links={links}>
      <TextField
        control={form.control}
        name="email"
        kind="email"
        icon="mail-outline"
        label={t('fields.email')}
        autoComplete="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField
        control={form.control}
        name="password"
        kind="password"
        icon="lock-closed-outline"
        label={t('fields.password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <SaveError form={form} />
      <Button label={t('signIn.submit')} isBusy={form.isSaving} onPress={form.submit} />
    </AuthLayout>
  );
}
