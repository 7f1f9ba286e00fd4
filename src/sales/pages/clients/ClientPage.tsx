import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, RowGroup } from '@/components/common/Card';
import { ContactButtons } from '@/components/common/ContactButtons';
import { Pill } from '@/components/common/Pill';
import { getExistingData, QueryContent } from '@/components/common/QueryContent';
import { ValueRow } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { useDeleteAction } from '@/components/common/useDeleteAction';
import { ScrollPage } from '@/components/layout/Page';
import { ClientEventsSection } from '@/events/components/ClientEventsSection';
import type { Schema } from '@/lib/api/types';
import { usePermission } from '@/lib/workspace';
import type { ScreenProps } from '@/navigation/routes';
import { ClientQuotesSection } from '@/sales/components/ClientQuotesSection';
import { ClientTile } from '@/sales/components/ClientRow';
import { useClient, useDeleteClient } from '@/sales/hooks/useClients';

const DETAIL_FIELDS = ['tax_id', 'phone', 'email', 'address', 'city', 'notes'] as const;

export function ClientPage({ route, navigation }: ScreenProps<'Client'>): ReactElement {
  const { id } = route.params;
  const { t } = useTranslation(['clients', 'common']);
  const query = useClient(id);
  const client = getExistingData(query);
  const canEdit = usePermission('edit_sales');
  const deleteAction = useDeleteAction(useDeleteClient(), {
    record: client,
    message: t('delete.message'),
    onDeleted: navigation.goBack,
  });
  return (
    <ScrollPage
      title={client?.name ?? t('title')}
      subtitle={client?.city}
      actions={[
        canEdit &&
          client !== undefined && {
            icon: 'create-outline',
            label: t('common:actions.edit'),
            onPress: () => navigation.navigate('ClientForm', { id }),
          },
      ]}
      menu={[deleteAction]}
      onRefresh={query.refetch}>
      <QueryContent query={query}>{data => <ClientDetails client={data} />}</QueryContent>
    </ScrollPage>
  );
}

function ClientDetails({ client }: { client: Schema<'Client'> }): ReactElement {
  const { t } = useTranslation('clients');
  const filledFields = DETAIL_FIELDS.filter(field => client[field]);
  return (
    <>
      <Card className="flex-row items-center gap-3.5 p-3.5">
        <ClientTile client={client} size={76} />
        <View className="flex-1 gap-1.5">
          <Text variant="section">{client.name}</Text>
          <View className="flex-row flex-wrap gap-1.5">
            <Pill tone="accent" label={t(`kinds.${client.kind}`)} />
            {!client.active && <Pill label={t('inactive')} />}
          </View>
        </View>
      </Card>
      <ContactButtons phone={client.phone} email={client.email} />
      {filledFields.length > 0 && (
        <RowGroup>
          {filledFields.map(field => (
            <ValueRow key={field} label={t(`fields.${field}`)}>
              {client[field]}
            </ValueRow>
          ))}
        </RowGroup>
      )}
      <ClientQuotesSection clientId={client.id} />
      <ClientEventsSection clientId={client.id} />
    </>
  );
}
