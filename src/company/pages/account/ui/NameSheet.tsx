import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSaveAccount } from '@/company/hooks/useAccount';
import { textSchema } from '@/components/form/fieldSchemas';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useSaveForm } from '@/components/form/useSaveForm';
import { LIMITS } from '@/lib/api/generated/limits';
import { useWorkspace } from '@/lib/workspace';

const schema = z.object({ name: textSchema(LIMITS.Name) });

export function NameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['company', 'auth']);
  const { name } = useWorkspace().user;
  const form = useSaveForm({
    schema,
    initialValues: { name },
    save: useSaveAccount(),
    onSaved: onClose,
  });
  return (
    <FormSheet title={t('account.changeName')} form={form} onClose={onClose}>
      <TextField
        control={form.control}
        name="name"
        kind="name"
        label={t('auth:fields.userName')}
        hint={t('account.nameHint')}
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
