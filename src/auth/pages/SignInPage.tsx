import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EmailField } from '@/auth/components/EmailField';
import { CurrentPasswordField, currentPasswordSchema } from '@/auth/components/PasswordFields';
import { useSignIn } from '@/auth/hooks/useAuthActions';
import { useSession } from '@/auth/hooks/useSession';
import { Button } from '@/components/common/Button';
import { emailSchema } from '@/components/form/fieldSchemas';
import { SaveFooter } from '@/components/form/SaveFooter';
import { useSaveForm } from '@/components/form/useSaveForm';
import { useAdapters } from '@/lib/ports/adapters';
import type { ScreenProps } from '@/navigation/routes';

import { AuthLayout } from './ui/AuthLayout';
import { ServerForm } from './ui/ServerForm';

const schema = z.object({
  email: emailSchema(),
  password: currentPasswordSchema,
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
    { label: t('invite.link'), onPress: () => navigation.navigate('AcceptInvite') },
  ];
  if (canChangeServer) {
    links.push({ label: t('server.change'), onPress: () => setIsEditingServer(true) });
  }
  return (
    <AuthLayout
      title={t('common:appName')}
      subtitle={t('tagline')}
      screenTitle={t('signIn.submit')}
      links={links}>
      <EmailField control={form.control} name="email" {...form.getNextKeyProps('password')} />
      <CurrentPasswordField
        control={form.control}
        name="password"
        label={t('fields.password')}
        onSubmitEditing={form.submit}
      />
      <Button
        variant="link"
        size="small"
        label={t('forgot.link')}
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        className="-my-3 self-end"
      />
      <SaveFooter form={form} submitLabel={t('signIn.submit')} />
    </AuthLayout>
  );
}
