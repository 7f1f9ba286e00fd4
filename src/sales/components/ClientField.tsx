import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import type { FieldProps } from '@/components/form/Field';
import { PickerField } from '@/components/form/SelectField';
import { useClient } from '@/sales/hooks/useClients';

import { ClientPickerSheet } from './ClientPickerSheet';

/** Holds a client's id, or `''`. */
export function ClientField<Values extends FieldValues, Input>({
  control,
  name,
  ...layout
}: FieldProps<Values, Input>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const client = useClient(field.value).data;
  return (
    <PickerField
      {...layout}
      valueLabel={client?.name}
      error={fieldState.error?.message}
      renderSheet={close => (
        <ClientPickerSheet onSelect={({ id }) => field.onChange(id)} onClose={close} />
      )}
    />
  );
}
