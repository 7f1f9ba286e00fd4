import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/common/Text';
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
  const { t } = useTranslation();
  useDiscardGuard(form.isDirty);
  return (
    <ScrollPage
      isClosable
      {...pageProps}
      footer={
        <View className="flex-1 gap-3">
          {/* The field that is in error can be scrolled out of view. */}
          {form.hasFieldErrors && (
            <Text variant="label" color="danger" className="text-center">
              {t('form.hasErrors')}
            </Text>
          )}
          <SaveFooter form={form} submitLabel={submitLabel} />
        </View>
      }>
      <FieldSet form={form}>{children}</FieldSet>
    </ScrollPage>
  );
}
