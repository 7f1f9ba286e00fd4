import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { type Member, useSaveMember } from '@/company/hooks/useUsers';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { showToast } from '@/components/common/overlay.store';
import { FormSheet } from '@/components/form/FormSheet';
import { SwitchField } from '@/components/form/SwitchField';
import { useSaveForm } from '@/components/form/useSaveForm';
import { useWorkspace } from '@/lib/workspace';

import { RoleField, roleSchema } from './RoleField';

const schema = z.object({ role: roleSchema, active: z.boolean() });

export function MemberSheet({
  member,
  onClose,
}: {
  member: Member;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('company');
  const isCurrentUser = member.id === useWorkspace().user.id;
  const form = useSaveForm({
    schema,
    initialValues: { role: member.role, active: member.active },
    revision: member.revision,
    save: useSaveMember(member.id),
    onSaved() {
      showToast(t('member.saved', { name: member.name }));
      onClose();
    },
  });
  return (
    <FormSheet title={member.name} form={form} onClose={onClose}>
      {isCurrentUser && <Notice tone="info" message={t('member.ownAccessWarning')} />}
      <RoleField
        control={form.control}
        name="role"
        label={t('fields.role')}
        hint={t('users.roleHint')}
      />
      <Card>
        <SwitchField
          control={form.control}
          name="active"
          label={t('member.active')}
          hint={t('member.activeHint')}
        />
      </Card>
    </FormSheet>
  );
}
