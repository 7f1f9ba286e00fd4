import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  CurrentPasswordField,
  currentPasswordSchema,
  NewPasswordField,
  newPasswordSchema,
} from '@/auth/components/PasswordFields';
import { useChangePassword } from '@/company/hooks/useAccount';
import { Notice } from '@/components/common/Notice';
import { showToast } from '@/components/common/overlay.store';
import { FormSheet } from '@/components/form/FormSheet';
import { useSaveForm } from '@/components/form/useSaveForm';

const schema = z.object({
  current_password: currentPasswordSchema,
  new_password: newPasswordSchema,
});

export function ChangePasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['company', 'auth']);
  const form = useSaveForm({
    schema,
    initialValues: { current_password: '', new_password: '' },
    save: useChangePassword(),
    onSaved() {
      showToast(t('account.passwordChanged'));
      onClose();
    },
  });
  return (
    <FormSheet title={t('account.changePassword')} form={form} onClose={onClose}>
      <CurrentPasswordField
        control={form.control}
        name="current_password"
        label={t('fields.currentPassword')}
        hint={t('account.forgotPasswordHint')}
        {...form.getNextKeyProps('new_password')}
      />
      <NewPasswordField
        control={form.control}
        name="new_password"
        label={t('auth:fields.newPassword')}
        onSubmitEditing={form.submit}
      />
      <Notice tone="neutral" message={t('account.otherDevicesSignOut')} />
    </FormSheet>
  );
}
