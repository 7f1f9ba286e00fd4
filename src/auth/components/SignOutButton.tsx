import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/auth/hooks/useSession';
import { Button } from '@/components/common/Button';
import { askConfirmation } from '@/components/common/overlay.store';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation('auth');
  const { signOut } = useSession();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.action'),
    });
    if (isConfirmed) {
      await signOut();
    }
  }

  return (
    <Button
      variant="outline"
      icon="log-out-outline"
      label={t('signOut.action')}
      onPress={confirmSignOut}
      className="mt-3"
    />
  );
}
