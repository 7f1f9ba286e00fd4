import type { ReactElement } from 'react';

import { type PageProps, ScrollPage } from '@/components/layout/Page';

import { useDiscardGuard } from './discardGuard';
import { SaveFooter, type SaveFooterProps } from './SaveFooter';

type FormPageProps = Omit<PageProps, 'footer'> & SaveFooterProps;

export function FormPage({ form, submitLabel, ...pageProps }: FormPageProps): ReactElement {
  useDiscardGuard(form.isDirty);
  return (
    <ScrollPage
      isClosable
      {...pageProps}
      footer={<SaveFooter form={form} submitLabel={submitLabel} />}
    />
  );
}
