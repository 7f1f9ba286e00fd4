import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/auth/hooks/useSession';
import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import type { ScreenProps } from '@/navigation/routes';

import { AuthLayout } from './ui/AuthLayout';

export function CompanyPickerPage({ navigation }: ScreenProps<'CompanyPicker'>): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { account, refreshCompanies, selectCompany, signOut } = useSession();
  const companies = account?.companies ?? [];
  useEffect(() => {
    // Offline, the stored list is shown.
    refreshCompanies().catch(() => undefined);
  }, [refreshCompanies]);

  return (
    <AuthLayout
      title={t('picker.title')}
      subtitle={account?.user.email ?? ''}
      links={[
        { label: t('invite.link'), onPress: () => navigation.navigate('AcceptInvite') },
        { label: t('signOut.action'), onPress: signOut },
      ]}>
      {companies.length === 0 ? (
        <Text color="muted" className="text-center">
          {t('picker.empty')}
        </Text>
      ) : (
        <RowGroup>
          {companies.map(company => (
            <Row
              key={company.id}
              title={company.name}
              subtitle={t(`common:roles.${company.role}`)}
              leading={<Avatar name={company.name} />}
              onPress={() => selectCompany(company.id)}
            />
          ))}
        </RowGroup>
      )}
      <Button
        variant={companies.length === 0 ? 'primary' : 'outline'}
        icon="add"
        label={t('createCompany.title')}
        onPress={() => navigation.navigate('CreateCompany')}
      />
    </AuthLayout>
  );
}
