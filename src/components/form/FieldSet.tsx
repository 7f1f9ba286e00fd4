import { createContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { SaveState } from './useSaveForm';

/** Whether the enclosing `FieldSet` refuses input. */
export const FieldLockContext = createContext(false);

interface FieldSetProps {
  form: SaveState;
  className?: string;
  children: ReactNode;
}

/** A form's fields. They are read-only during a save, whose request would not include a change. */
export function FieldSet({ form, className = 'gap-3', children }: FieldSetProps): ReactElement {
  return (
    <FieldLockContext value={form.isSaving}>
      <View pointerEvents={form.isSaving ? 'none' : 'auto'} className={className}>
        {children}
      </View>
    </FieldLockContext>
  );
}
