import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { type OpenInvite, usePreviewInvite } from '@/auth/hooks/useInvite';
import { SaveFooter } from '@/components/form/SaveFooter';
import { useSaveForm } from '@/components/form/useSaveForm';

import { CodeField, codeSchema } from './CodeField';

const schema = z.object({ code: codeSchema });

export function InviteCodeForm({
  onFound,
}: {
  onFound: (invite: OpenInvite) => void;
}): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const form = useSaveForm({
    schema,
    initialValues: { code: '' },
    save: usePreviewInvite(),
    onSaved: onFound,
  });
  return (
    <>
      <CodeField
        control={form.control}
        name="code"
        label={t('invite.code')}
        placeholder="XXXX-XXXX-XXXX-XXXX"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <SaveFooter form={form} submitLabel={t('common:actions.continue')} />
    </>
  );
}
