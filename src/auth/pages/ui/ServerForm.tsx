import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSession } from '@/auth/hooks/useSession';
import { SaveFooter } from '@/components/form/SaveFooter';
import { TextField } from '@/components/form/TextField';
import { useSaveForm } from '@/components/form/useSaveForm';
import { i18n } from '@/i18n/i18n';

import { AuthLayout } from './AuthLayout';

/** Accepts a bare host name, or any link into the server such as the web version's. */
const ADDRESS_PATTERN = /^(https?:\/\/)?([^\s/]+)(?:\/\S*)?$/i;

const schema = z.object({
  address: z
    .string()
    .trim()
    .regex(ADDRESS_PATTERN, { error: () => i18n.t('auth:server.invalid') })
    .transform(text =>
      text.replace(ADDRESS_PATTERN, (_, scheme = 'https://', host) => scheme + host).toLowerCase()
    ),
});

/** Asks for the server's address, in a build that has none configured. */
export function ServerForm({ onSaved }: { onSaved?: () => void }): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { serverUrl, setServerUrl } = useSession();
  const form = useSaveForm({
    schema,
    initialValues: { address: serverUrl ?? '' },
    save: ({ address }) => setServerUrl(address),
    onSaved,
  });
  return (
    <AuthLayout
      title={t('common:appName')}
      subtitle={t('tagline')}
      screenTitle={t('server.address')}>
      <TextField
        control={form.control}
        name="address"
        kind="url"
        icon="server-outline"
        label={t('server.address')}
        hint={t('server.hint')}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <SaveFooter form={form} submitLabel={t('common:actions.continue')} />
    </AuthLayout>
  );
}
