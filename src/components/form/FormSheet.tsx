import type { ReactElement, ReactNode } from 'react';

import { Sheet } from '@/components/common/Sheet';

import { confirmDiscard } from './discardGuard';
import { FieldSet } from './FieldSet';
import { SaveFooter, type SaveFooterProps } from './SaveFooter';

interface FormSheetProps extends Pick<SaveFooterProps, 'form' | 'submitLabel'> {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A short form. One with more than about four fields is a `FormPage`. */
export function FormSheet({
  title,
  form,
  submitLabel,
  onClose,
  children,
}: FormSheetProps): ReactElement {
  async function requestClose(): Promise<void> {
    if (!form.isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      title={title}
      onClose={requestClose}
      footer={<SaveFooter form={form} submitLabel={submitLabel} />}>
      <FieldSet form={form}>{children}</FieldSet>
    </Sheet>
  );
}
