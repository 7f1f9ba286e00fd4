import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { Tile } from '@/components/common/Tile';
import { usePermission } from '@/lib/workspace';
import { useAppNavigation } from '@/navigation/routes';

/** What a company without assets does first. */
export function FirstSteps(): ReactElement | null {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const canManageAssets = usePermission('manage_assets');
  const canAdminister = usePermission('administer');
  if (!canManageAssets) {
    return null;
  }
  return (
    <Section title={t('start.title')}>
      <RowGroup>
        <Row
          title={t('start.register')}
          subtitle={t('start.registerHint')}
          leading={<Tile icon="layers-outline" />}
          onPress={() => navigation.navigate('BatchRegister')}
        />
        {canAdminister && (
          <Row
            title={t('start.import')}
            subtitle={t('start.importHint')}
            leading={<Tile icon="cloud-upload-outline" />}
            onPress={() => navigation.navigate('Import', { kind: 'assets' })}
          />
        )}
        {canAdminister && (
          <Row
            title={t('start.invite')}
            subtitle={t('start.inviteHint')}
            leading={<Tile icon="person-add-outline" />}
            onPress={() => navigation.navigate('Users')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
