import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { useAdapters } from '@/lib/ports/adapters';

export function NfcDisabledNotice({ onRefresh }: { onRefresh: () => void }): ReactElement {
  const { t } = useTranslation(['hardware', 'common']);
  const { openSettings } = useAdapters().nfc;
  const action = openSettings
    ? { label: t('common:actions.openSettings'), onPress: () => openSettings().then(onRefresh) }
    : { label: t('common:actions.retry'), onPress: onRefresh };
  return <Notice tone="warning" message={t('tags.nfcDisabled')} action={action} />;
}
