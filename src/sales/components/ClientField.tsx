import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import type { FieldProps } from '@/components/form/Field';
import { PickerField } from '@/components/form/SelectField';
import { useClient } from '@/sales/hooks/useClients';

import { ClientPickerSheet } from './ClientPickerSheet';

type ClientFieldProps<Values extends FieldValues, Input> = FieldProps<Values, Input> & {
  /** The client of the edited record, which is named without a request. */
  savedClient?: { id: string; name: string };
};

/** Holds a client's id, or `''`. */
export function ClientField<Values extends FieldValues, Input>({
  control,
  name,
  savedClient,
  ...layout
}: ClientFieldProps<Values, Input>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const isSavedClient = field.value === savedClient?.id;
  const pickedClient = useClient(isSavedClient ? undefined : field.value).data;
  const client = isSavedClient ? savedClient : pickedClient;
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
