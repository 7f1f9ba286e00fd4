import type { ReactElement } from 'react';

import { type PageProps, ScrollPage } from '@/components/layout/Page';

import { useDiscardGuard } from './discardGuard';
import { FieldSet } from './FieldSet';
import { SaveFooter, type SaveFooterProps } from './SaveFooter';

type FormPageProps = Omit<PageProps, 'footer'> & Pick<SaveFooterProps, 'form' | 'submitLabel'>;

export function FormPage({
  form,
  submitLabel,
  children,
  ...pageProps
}: FormPageProps): ReactElement {
  useDiscardGuard(form.isDirty);
  return (
    <ScrollPage
      isClosable
      {...pageProps}
      footer={<SaveFooter form={form} submitLabel={submitLabel} />}>
      <FieldSet form={form}>{children}</FieldSet>
    </ScrollPage>
  );
}
