import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { Tile } from '@/components/common/Tile';
import type { Schema } from '@/lib/api/types';

/** Names a role and says what it allows. */
export function RoleCard({ memberRole }: { memberRole: Schema<'Role'> }): ReactElement {
  const { t } = useTranslation(['company', 'common']);
  return (
    <Card className="flex-row items-center gap-3 p-3.5">
      <Tile icon="shield-checkmark-outline" />
      <View className="flex-1 gap-0.5">
        <Text variant="row">{t(`common:roles.${memberRole}`)}</Text>
        <Text variant="detail" color="muted">
          {t(`roleDescriptions.${memberRole}`)}
        </Text>
      </View>
    </Card>
  );
}
