import type { ReactElement } from 'react';

import { Chip } from '@/components/common/Chips';

interface ChoiceChipsProps<Value> {
  values: readonly Value[];
  value: Value | undefined;
  getLabel: (value: Value) => string;
  /** Receives `undefined` when the selected chip is pressed again. */
  onChange: (value: Value | undefined) => void;
  /** The label of a first chip that stands for `undefined`. */
  allLabel?: string;
}

/** A chip for each value of one filter. */
export function ChoiceChips<Value extends string>(props: ChoiceChipsProps<Value>): ReactElement {
  const { values, value, getLabel, onChange, allLabel } = props;
  return (
    <>
      {allLabel !== undefined && (
        <Chip label={allLabel} isSelected={!value} onPress={() => onChange(undefined)} />
      )}
      {values.map(option => (
        <Chip
          key={option}
          label={getLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option === value ? undefined : option)}
        />
      ))}
    </>
  );
}
