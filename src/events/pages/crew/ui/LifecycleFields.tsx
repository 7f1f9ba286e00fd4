import type { ReactElement } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { useDeleteAction } from '@/components/common/useDeleteAction';
import { SwitchField } from '@/components/form/SwitchField';
import { type Assignee, useDeleteAssignee } from '@/events/hooks/useCrew';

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
  const { t } = useTranslation('events');
  const deleteAction = useDeleteAction(useDeleteAssignee(assignee.kind), {
    record: { id: assignee.id, name },
    message: t('crew.deleteMessage'),
    onDeleted,
  });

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
      {deleteAction && (
        <Button
          variant="plain"
          size="small"
          icon={deleteAction.icon}
          label={deleteAction.label}
          onPress={deleteAction.onPress}
        />
      )}
    </>
  );
}
