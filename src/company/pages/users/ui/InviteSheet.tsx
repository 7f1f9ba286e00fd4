import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { type IssuedInvite, useCreateInvite } from '@/company/hooks/useUsers';
import { emailSchema } from '@/components/form/fieldSchemas';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useSaveForm } from '@/components/form/useSaveForm';

import { RoleField, roleSchema } from './RoleField';

const schema = z.object({ email: emailSchema(), role: roleSchema });
const INITIAL_VALUES: z.input<typeof schema> = { email: '', role: 'field' };

interface InviteSheetProps {
  onSaved: (invite: IssuedInvite) => void;
  onClose: () => void;
}

export function InviteSheet({ onSaved, onClose }: InviteSheetProps): ReactElement {
  const { t } = useTranslation('company');
  const form = useSaveForm({
    schema,
    initialValues: INITIAL_VALUES,
    save: useCreateInvite(),
    onSaved,
  });
  return (
    <FormSheet
      title={t('invite.title')}
      form={form}
      submitLabel={t('invite.submit')}
      onClose={onClose}>
      <TextField
        control={form.control}
        name="email"
        kind="email"
        icon="mail-outline"
        label={t('fields.email')}
        enterKeyHint="done"
      />
      <RoleField
        control={form.control}
        name="role"
        label={t('fields.role')}
        hint={t('users.roleHint')}
      />
    </FormSheet>
  );
}
