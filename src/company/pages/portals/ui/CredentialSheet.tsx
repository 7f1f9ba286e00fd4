import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PortalCredential } from '@/company/hooks/usePortals';
import { useShareText } from '@/company/hooks/useShareText';
import { Button, IconButton } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';

const FIELDS = ['url', 'username', 'password'] as const;

interface CredentialSheetProps {
  credential: PortalCredential;
  onClose: () => void;
}

/** Shows what to enter in the reader. */
export function CredentialSheet({ credential, onClose }: CredentialSheetProps): ReactElement {
  const { t } = useTranslation(['portals', 'common']);
  const shareText = useShareText();
  return (
    <Sheet
      title={t('credential.title', { name: credential.portal.name })}
      onClose={onClose}
      footer={<Button label={t('common:actions.done')} onPress={onClose} className="flex-1" />}>
      <Text color="muted">{t('credential.hint')}</Text>
      <RowGroup>
        {FIELDS.map(field => (
          <View key={field} className="flex-row items-center gap-2 py-2.5 pl-3.5 pr-2">
            <View className="flex-1 gap-0.5">
              <Text variant="detail" color="muted">
                {t(`credential.${field}`)}
              </Text>
              <Text selectable variant="label" testID={`portal-${field}`}>
                {credential[field]}
              </Text>
            </View>
            <IconButton
              icon="copy-outline"
              variant="plain"
              label={t('credential.copy', { field: t(`credential.${field}`) })}
              onPress={() => shareText(credential[field])}
            />
          </View>
        ))}
      </RowGroup>
      <Notice tone="warning" message={t('credential.shownOnce')} />
    </Sheet>
  );
}
