import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RoleCard } from '@/auth/components/RoleCard';
import type { OpenInvite } from '@/auth/hooks/useInvite';
import { useSession } from '@/auth/hooks/useSession';
import type { ScreenProps } from '@/navigation/routes';

import { AuthLayout } from './ui/AuthLayout';
import { InviteCodeForm } from './ui/InviteCodeForm';
import { JoinSignedInForm, JoinWithSignInForm, JoinWithSignUpForm } from './ui/JoinForms';
import { ServerForm } from './ui/ServerForm';

export function AcceptInvitePage({ navigation }: ScreenProps<'AcceptInvite'>): ReactElement {
  const { t } = useTranslation('auth');
  const { account, serverUrl } = useSession();
  const [invite, setInvite] = useState<OpenInvite | null>(null);

  if (serverUrl === null) {
    return <ServerForm />;
  }
  if (invite === null) {
    return (
      <AuthLayout
        title={t('invite.title')}
        subtitle={t('invite.subtitle')}
        onBack={navigation.goBack}>
        <InviteCodeForm onFound={setInvite} />
      </AuthLayout>
    );
  }
  const JoinWithPasswordForm = invite.has_account ? JoinWithSignInForm : JoinWithSignUpForm;
  const canResetPassword = account === null && invite.has_account;
  const resetLink = {
    label: t('forgot.link'),
    onPress: () => navigation.navigate('ForgotPassword', { email: invite.email }),
  };
  return (
    <AuthLayout
      title={t('invite.join', { company: invite.company_name })}
      subtitle={invite.email}
      links={canResetPassword ? [resetLink] : []}
      onBack={() => setInvite(null)}>
      <RoleCard memberRole={invite.role} />
      {account === null ? (
        <JoinWithPasswordForm invite={invite} />
      ) : (
        <JoinSignedInForm invite={invite} />
      )}
    </AuthLayout>
  );
}
