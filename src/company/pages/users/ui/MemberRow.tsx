import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '@/company/hooks/useUsers';
import { Avatar } from '@/components/common/Avatar';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import type { RowOverrides } from '@/components/list/phoneSelection';
import { useWorkspace } from '@/lib/workspace';
import { useIsCompact } from '@/theme/useIsCompact';

export function MemberRow({
  member,
  ...overrides
}: { member: Member } & RowOverrides): ReactElement {
  const { t } = useTranslation(['company', 'common']);
  const isCurrentUser = member.id === useWorkspace().user.id;
  const isCompact = useIsCompact();
  const roleName = t(`common:roles.${member.role}`);
  return (
    <Row
      title={isCurrentUser ? t('users.currentUser', { name: member.name }) : member.name}
      titleColor={member.active ? 'foreground' : 'muted'}
      subtitle={isCompact ? `${roleName}\n${member.email}` : member.email}
      leading={<Avatar name={member.name} />}
      trailing={!isCompact && <Pill label={roleName} tone={member.active ? 'accent' : 'neutral'} />}
      {...overrides}
    />
  );
}
