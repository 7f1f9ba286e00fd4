import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RoleCard } from '@/auth/components/RoleCard';
import { SignOutButton } from '@/auth/components/SignOutButton';
import { Avatar } from '@/components/common/Avatar';
import { Card, RowGroup } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { Tile } from '@/components/common/Tile';
import { ScrollPage } from '@/components/layout/Page';
import { useWorkspace } from '@/lib/workspace';

import { ChangePasswordSheet } from './ui/ChangePasswordSheet';
import { DeleteAccountSheet } from './ui/DeleteAccountSheet';
import { NameSheet } from './ui/NameSheet';

export function AccountPage(): ReactElement {
  const { t } = useTranslation('company');
  const { user, company } = useWorkspace();
  const [openSheet, setOpenSheet] = useState<'name' | 'password' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <ScrollPage title={t('account.title')}>
      <Card className="flex-row items-center gap-3 p-3.5">
        <Avatar name={user.name} size={56} />
        <View className="flex-1 gap-0.5">
          <Text variant="section">{user.name}</Text>
          <Text selectable variant="detail" color="muted">
            {user.email}
          </Text>
        </View>
      </Card>
      <RowGroup>
        <Row
          title={t('account.changeName')}
          leading={<Tile icon="person-outline" size={32} />}
          onPress={() => setOpenSheet('name')}
        />
        <Row
          title={t('account.changePassword')}
          leading={<Tile icon="key-outline" size={32} />}
          onPress={() => setOpenSheet('password')}
        />
      </RowGroup>
      <Section title={t('account.roleIn', { company: company.name })}>
        <RoleCard memberRole={company.role} />
      </Section>
      <SignOutButton />
      <RowGroup className="mt-3">
        <Row
          title={t('account.delete')}
          titleColor="danger"
          leading={<Tile icon="trash-outline" tone="danger" size={32} />}
          onPress={() => setOpenSheet('delete')}
        />
      </RowGroup>
      {openSheet === 'name' && <NameSheet onClose={closeSheet} />}
      {openSheet === 'password' && <ChangePasswordSheet onClose={closeSheet} />}
      {openSheet === 'delete' && <DeleteAccountSheet onClose={closeSheet} />}
    </ScrollPage>
  );
}
