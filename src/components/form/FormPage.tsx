import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { type PageProps, ScrollPage } from '@/components/layout/Page';

import { useDiscardGuard } from './discardGuard';
import { SaveError } from './SaveError';
import type { SaveState } from './useSaveForm';

interface FormPageProps extends Omit<PageProps, 'footer'> {
  form: SaveState;
  submitLabel?: string;
}

export function FormPage({ form, submitLabel, ...pageProps }: FormPageProps): ReactElement {
  const { t } = useTranslation();
  useDiscardGuard(form.isDirty);
  return (
    <ScrollPage
      isClosable
      {...pageProps}
      footer={
        <View className="flex-1 gap-3">
          <SaveError form={form} />
          <Button
            label={submitLabel ?? t('actions.save')}
            isBusy={form.isSaving}
            onPress={form.submit}
          />
        </View>
      }
    />
  );
}
