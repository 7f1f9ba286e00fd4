import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '@/company/hooks/useUsers';
import { Avatar } from '@/components/common/Avatar';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { useWorkspace } from '@/lib/workspace';

export function MemberRow({
  member,
  onPress,
}: {
  member: Member;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation(['company', 'common']);
  const isCurrentUser = member.id === useWorkspace().user.id;
  return (
    <Row
      title={isCurrentUser ? t('users.currentUser', { name: member.name }) : member.name}
      titleColor={member.active ? 'foreground' : 'muted'}
      subtitle={member.email}
      leading={<Avatar name={member.name} />}
      trailing={
        <Pill
          label={t(`common:roles.${member.role}`)}
          tone={member.active ? 'accent' : 'neutral'}
        />
      }
      onPress={onPress}
    />
  );
}
