import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutButton } from '@/auth/components/SignOutButton';
import { useSession } from '@/auth/hooks/useSession';
import { Avatar } from '@/components/common/Avatar';
import { RowGroup } from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { Tile } from '@/components/common/Tile';
import { canOpenDestination, DESTINATIONS } from '@/components/layout/destinations';
import { ScrollPage } from '@/components/layout/Page';
import { joinDetails } from '@/helpers/text';
import { usePermission, useWorkspace } from '@/lib/workspace';
import type { ScreenProps } from '@/navigation/routes';
import { useIsDesk } from '@/theme/useIsDesk';

import { PreferenceRows } from './ui/PreferenceRows';

const BUSINESS_DESTINATIONS = ['Quotes', 'Finance', 'Reports', 'Staff', 'Fleet'] as const;

export function MorePage({ navigation }: ScreenProps<'More'>): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const { user, company } = useWorkspace();
  const { selectCompany } = useSession();
  const hasSidebar = useIsDesk();
  const canManageAssets = usePermission('manage_assets');
  const canAdminister = usePermission('administer');
  return (
    <ScrollPage title={t('common:destinations.More')} subtitle={company.name}>
      <RowGroup>
        <Row
          title={user.name}
          subtitle={joinDetails(t(`common:roles.${company.role}`), user.email)}
          leading={<Avatar name={user.name} />}
          onPress={() => navigation.navigate('Account')}
        />
        <LinkRow
          icon="swap-horizontal-outline"
          title={t('more.switchCompany')}
          onPress={() => selectCompany(null)}
        />
      </RowGroup>
      <Section title={t('more.warehouse')}>
        <RowGroup>
          {!hasSidebar && (
            <LinkRow
              icon={DESTINATIONS.Checks.icon}
              title={t('common:destinations.Checks')}
              onPress={() => navigation.navigate('Checks')}
            />
          )}
          {canManageAssets && (
            <LinkRow
              icon="clipboard-outline"
              title={t('more.inventory')}
              onPress={() => navigation.navigate('StartInventory')}
            />
          )}
          <LinkRow
            icon="albums-outline"
            title={t('more.models')}
            onPress={() => navigation.navigate('Models')}
          />
        </RowGroup>
      </Section>
      {!hasSidebar && (
        <Section title={t('more.business')}>
          <RowGroup>
            {BUSINESS_DESTINATIONS.filter(name =>
              canOpenDestination(name, company.permissions)
            ).map(name => (
              <LinkRow
                key={name}
                icon={DESTINATIONS[name].icon}
                title={t(`common:destinations.${name}`)}
                onPress={() => navigation.navigate(name)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {canAdminister && (
        <Section title={t('more.company')}>
          <RowGroup>
            <LinkRow
              icon="shield-checkmark-outline"
              title={t('more.users')}
              onPress={() => navigation.navigate('Users')}
            />
            <LinkRow
              icon="business-outline"
              title={t('more.companySettings')}
              onPress={() => navigation.navigate('CompanySettings')}
            />
            <LinkRow
              icon="radio-outline"
              title={t('more.portals')}
              onPress={() => navigation.navigate('Portals')}
            />
            <LinkRow
              icon="cloud-upload-outline"
              title={t('more.import')}
              onPress={() => navigation.navigate('Import', { kind: 'assets' })}
            />
            <LinkRow
              icon="download-outline"
              title={t('more.export')}
              onPress={() => navigation.navigate('Export')}
            />
          </RowGroup>
        </Section>
      )}
      <Section title={t('more.device')}>
        <RowGroup>
          <LinkRow
            icon="bluetooth-outline"
            title={t('more.reader')}
            onPress={() => navigation.navigate('ReaderSettings')}
          />
          <LinkRow
            icon="print-outline"
            title={t('more.printer')}
            onPress={() => navigation.navigate('PrinterSettings')}
          />
          <LinkRow
            icon="sync-outline"
            title={t('more.pending')}
            onPress={() => navigation.navigate('PendingOperations')}
          />
        </RowGroup>
        <PreferenceRows />
      </Section>
      <SignOutButton />
    </ScrollPage>
  );
}

function LinkRow({
  icon,
  ...rowProps
}: {
  icon: IconName;
  title: string;
  onPress: () => void;
}): ReactElement {
  return <Row {...rowProps} leading={<Tile icon={icon} size={32} />} />;
}
