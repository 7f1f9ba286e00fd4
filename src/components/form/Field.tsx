import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { View } from 'react-native';

import { Text } from '@/components/common/Text';

export interface FieldProps<Values extends FieldValues, Input> {
  control: Control<Values, unknown, Input>;
  name: Path<Values>;
  label: string;
  hint?: string;
  /** For layout. Fields of equal width go in a `FieldRow` instead. */
  className?: string;
}

interface FieldLayoutProps {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
  children: ReactNode;
}

/** A control with its label above, and its error or hint below. */
export function Field({ label, hint, error, className, children }: FieldLayoutProps): ReactElement {
  return (
    <View className={clsx('gap-1.5', className)}>
      <Text variant="label">{label}</Text>
      {children}
      <FieldMessage hint={hint} error={error} />
    </View>
  );
}

export function FieldMessage({
  hint,
  error,
}: Pick<FieldLayoutProps, 'hint' | 'error'>): ReactElement | null {
  return error || hint ? (
    <Text role={error ? 'alert' : undefined} variant="detail" color={error ? 'danger' : 'muted'}>
      {error ?? hint}
    </Text>
  ) : null;
}

interface FrameState {
  hasError?: boolean;
  isFocused?: boolean;
  isReadOnly?: boolean;
}

/** Returns the classes of the box that every kind of control is drawn in. */
export function getFrameClassName({ hasError, isFocused, isReadOnly }: FrameState): string {
  const frame = 'min-h-[46px] flex-row items-center rounded-xl border';
  if (hasError) {
    return clsx(frame, 'border-danger bg-danger-tint');
  }
  return clsx(
    frame,
    isFocused ? 'border-primary' : 'border-input-border',
    isReadOnly ? 'bg-track' : 'bg-card'
  );
}
