import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Avatar } from '@/components/common/Avatar';
import { IconButton } from '@/components/common/Button';
import { callPhoneNumber } from '@/components/common/ContactButtons';
import { showToast } from '@/components/common/overlay.store';
import { textSchema } from '@/components/form/fieldSchemas';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useSaveForm } from '@/components/form/useSaveForm';
import { useSaveStaffMember, useStaff } from '@/events/hooks/useCrew';
import { useStaffBulkActions } from '@/events/hooks/useCrewBulkActions';
import { LIMITS } from '@/lib/api/generated/limits';
import type { Schema } from '@/lib/api/types';

import { LifecycleFields } from './LifecycleFields';
import type { RosterFormProps, RosterKind } from './rosterKind';

type StaffMember = Schema<'StaffMember'>;

const schema = z.object({
  name: textSchema(LIMITS.Name),
  role: textSchema(LIMITS.ShortText),
  phone: textSchema(LIMITS.ShortText),
  active: z.boolean(),
});

export function useStaffKind(): RosterKind<StaffMember, 'name' | 'role'> {
  const { t } = useTranslation('events');
  return {
    name: 'staff',
    icon: 'id-card-outline',
    useList: useStaff,
    describe: ({ name, role, phone }) => ({
      title: name,
      subtitle: role || phone,
      leading: <Avatar name={name} />,
      action: phone ? (
        <IconButton
          icon="call-outline"
          label={t('crew.call', { name })}
          onPress={() => callPhoneNumber(phone)}
        />
      ) : undefined,
    }),
    sortFields: ['name', 'role'],
    getColumns: getColumnSort => [
      {
        title: t('staff.name'),
        weight: 3,
        sort: getColumnSort('name'),
        render: person => person.name,
      },
      {
        title: t('staff.role'),
        weight: 3,
        sort: getColumnSort('role'),
        render: person => person.role,
      },
      { title: t('staff.phone'), weight: 2, minWidth: 140, render: person => person.phone },
    ],
    useBulkActions: useStaffBulkActions,
    FormSheet: StaffFormSheet,
  };
}

function StaffFormSheet({ record, onSaved, onClose }: RosterFormProps<StaffMember>): ReactElement {
  const { t } = useTranslation('events');
  const form = useSaveForm({
    schema,
    initialValues: {
      name: record?.name ?? '',
      role: record?.role ?? '',
      phone: record?.phone ?? '',
      active: record?.active ?? true,
    },
    revision: record?.revision,
    save: useSaveStaffMember(record?.id),
    onSaved: person => {
      onClose();
      showToast(t('crew.saved', { name: person.name }));
      onSaved?.(person);
    },
  });
  const { control } = form;
  return (
    <FormSheet title={t(record ? 'staff.edit' : 'staff.new')} form={form} onClose={onClose}>
      <TextField
        control={control}
        name="name"
        kind="name"
        label={t('staff.name')}
        autoFocus={!record}
      />
      <TextField
        control={control}
        name="role"
        label={t('staff.role')}
        placeholder={t('staff.rolePlaceholder')}
      />
      <TextField
        control={control}
        name="phone"
        kind="phone"
        label={t('staff.phone')}
        onSubmitEditing={form.submit}
      />
      {record && (
        <LifecycleFields
          control={control}
          activeField="active"
          assignee={{ kind: 'staff', id: record.id }}
          name={record.name}
          onDeleted={onClose}
        />
      )}
    </FormSheet>
  );
}
