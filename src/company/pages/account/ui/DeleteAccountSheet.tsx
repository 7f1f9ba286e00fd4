import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { CurrentPasswordField, currentPasswordSchema } from '@/auth/components/PasswordFields';
import { useDeleteAccount } from '@/company/hooks/useAccount';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { SaveError } from '@/components/form/SaveError';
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
      footer={
        <View className="flex-1 gap-3">
          <SaveError form={form} />
          <Button
            variant="danger"
            label={t('account.deleteSubmit')}
            isBusy={form.isSaving}
            onPress={form.submit}
          />
        </View>
      }>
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
