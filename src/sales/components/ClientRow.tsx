import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import type { RowOverrides } from '@/components/list/phoneSelection';
import { PhotoTile } from '@/components/photos/Photo';
import { joinDetails } from '@/helpers/text';
import type { Schema } from '@/lib/api/types';

type Client = Schema<'Client'>;

export function ClientTile({ client, size }: { client: Client; size?: number }): ReactElement {
  const icon = client.kind === 'company' ? 'business-outline' : 'person-outline';
  return <PhotoTile photoUrl={client.photo_url} icon={icon} size={size} />;
}

export function ClientRow({
  client,
  ...overrides
}: { client: Client } & RowOverrides): ReactElement {
  const { t } = useTranslation('clients');
  return (
    <Row
      title={client.name}
      subtitle={joinDetails(t(`kinds.${client.kind}`), client.city)}
      leading={<ClientTile client={client} />}
      trailing={client.active ? undefined : <Pill label={t('inactive')} />}
      {...overrides}
    />
  );
}
