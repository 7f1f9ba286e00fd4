import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { type Segment, SegmentedControl } from '@/components/common/SegmentedControl';

import { Field, type FieldProps } from './Field';

export function SegmentedField<Values extends FieldValues, Input>({
  control,
  name,
  segments,
  ...layout
}: FieldProps<Values, Input> & { segments: Segment<string>[] }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...layout} error={fieldState.error?.message}>
      <SegmentedControl segments={segments} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
