import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { CurrentPasswordField, currentPasswordSchema } from '@/auth/components/PasswordFields';
import { useDeleteAccount } from '@/company/hooks/useAccount';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { SaveFooter } from '@/components/form/SaveFooter';
import { useSaveForm } from '@/components/form/useSaveForm';

const schema = z.object({ current_password: currentPasswordSchema });

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('company');
  const form = useSaveForm({
    schema,
    initialValues: { current_password: '' },
    save: useDeleteAccount(),
  });
  return (
    <Sheet
      title={t('account.delete')}
      onClose={onClose}
      footer={<SaveFooter isDestructive form={form} submitLabel={t('account.deleteSubmit')} />}>
      <Text>{t('account.deleteMessage')}</Text>
      <Notice tone="warning" message={t('account.deleteWarning')} />
      <CurrentPasswordField
        control={form.control}
        name="current_password"
        label={t('fields.currentPassword')}
        enterKeyHint="done"
      />
    </Sheet>
  );
}
