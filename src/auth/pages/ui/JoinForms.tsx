import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  CurrentPasswordField,
  currentPasswordSchema,
  NewPasswordField,
  newPasswordSchema,
} from '@/auth/components/PasswordFields';
import {
  type OpenInvite,
  useAcceptInvite,
  useAcceptInviteWithPassword,
} from '@/auth/hooks/useInvite';
import { useSession } from '@/auth/hooks/useSession';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { textSchema } from '@/components/form/fieldSchemas';
import { SaveFooter } from '@/components/form/SaveFooter';
import { TextField } from '@/components/form/TextField';
import { type SaveState, useSaveForm } from '@/components/form/useSaveForm';
import { LIMITS } from '@/lib/api/generated/limits';

interface JoinFormProps {
  invite: OpenInvite;
}

const emptySchema = z.object({});
const signInSchema = z.object({ password: currentPasswordSchema });
const signUpSchema = z.object({ name: textSchema(LIMITS.Name), password: newPasswordSchema });

export function JoinSignedInForm({ invite }: JoinFormProps): ReactElement {
  const { t } = useTranslation('auth');
  const { account, signOut } = useSession();
  const form = useSaveForm({
    schema: emptySchema,
    initialValues: {},
    save: useAcceptInvite(invite),
  });
  if (account?.user.email === invite.email) {
    return <JoinButton form={form} />;
  }
  return (
    <>
      <Notice tone="warning" message={t('invite.otherAccount', { email: account?.user.email })} />
      <Button variant="outline" label={t('signOut.action')} onPress={signOut} />
    </>
  );
}

export function JoinWithSignInForm({ invite }: JoinFormProps): ReactElement {
  const { t } = useTranslation('auth');
  const save = useAcceptInviteWithPassword(invite);
  const form = useSaveForm({ schema: signInSchema, initialValues: { password: '' }, save });
  return (
    <>
      <CurrentPasswordField
        control={form.control}
        name="password"
        label={t('fields.password')}
        hint={t('invite.hasAccount')}
        onSubmitEditing={form.submit}
      />
      <JoinButton form={form} />
    </>
  );
}

export function JoinWithSignUpForm({ invite }: JoinFormProps): ReactElement {
  const { t } = useTranslation('auth');
  const save = useAcceptInviteWithPassword(invite);
  const form = useSaveForm({
    schema: signUpSchema,
    initialValues: { name: '', password: '' },
    save,
  });
  return (
    <>
      <TextField
        control={form.control}
        name="name"
        kind="name"
        icon="person-outline"
        label={t('fields.userName')}
        autoComplete="name"
        {...form.getNextKeyProps('password')}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('fields.password')}
        onSubmitEditing={form.submit}
      />
      <JoinButton form={form} />
    </>
  );
}

function JoinButton({ form }: { form: SaveState }): ReactElement {
  const { t } = useTranslation('auth');
  return <SaveFooter form={form} submitLabel={t('invite.submit')} />;
}
