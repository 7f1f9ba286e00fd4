import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/auth/hooks/useSession';
import { Button } from '@/components/common/Button';
import type { ScreenProps } from '@/navigation/routes';

import { AuthLayout } from './ui/AuthLayout';

/** What a password reset link opens for a user who is signed in. */
export function SignOutToResetPage({ navigation }: ScreenProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation('auth');
  const { account, signOut } = useSession();
  return (
    <AuthLayout
      title={t('reset.title')}
      subtitle={t('reset.signedIn', { email: account?.user.email })}
      onBack={navigation.goBack}>
      <Button label={t('reset.signOut')} onPress={signOut} />
    </AuthLayout>
  );
}
