import type { ReactElement } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { askConfirmation, showToast } from '@/components/common/overlay.store';
import { SwitchField } from '@/components/form/SwitchField';
import { type Assignee, useDeleteAssignee } from '@/events/hooks/useCrew';
import { usePermission } from '@/lib/workspace';

interface LifecycleFieldsProps<Values extends FieldValues, Input> {
  control: Control<Values, unknown, Input>;
  activeField: Path<Values>;
  assignee: Assignee;
  name: string;
  onDeleted: () => void;
}

/** Deactivates or deletes a saved staff member or vehicle. */
export function LifecycleFields<Values extends FieldValues, Input>(
  props: LifecycleFieldsProps<Values, Input>
): ReactElement {
  const { control, activeField, assignee, name, onDeleted } = props;
  const { t } = useTranslation(['events', 'common']);
  const canDelete = usePermission('administer');
  const deleteAssignee = useDeleteAssignee();

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('crew.deleteTitle', { name }),
      message: t('crew.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteAssignee.mutate(assignee, {
        onSuccess: () => {
          onDeleted();
          showToast(t('crew.deleted', { name }));
        },
      });
    }
  }

  return (
    <>
      <Card>
        <SwitchField
          control={control}
          name={activeField}
          label={t('crew.active')}
          hint={t('crew.activeHint')}
        />
      </Card>
      {canDelete && (
        <Button
          variant="plain"
          size="small"
          icon="trash-outline"
          label={t('common:actions.delete')}
          isBusy={deleteAssignee.isPending}
          onPress={confirmDelete}
        />
      )}
    </>
  );
}
