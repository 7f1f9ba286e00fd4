import { getEventCrew } from '@/events/api/crew.api';
import { getPickList, listAllPickItems } from '@/events/api/pickLists.api';
import { buildDeliveryNote } from '@/events/helpers/deliveryNote';
import { useFormatter } from '@/i18n/useFormatter';
import type { Schema } from '@/lib/api/types';
import { useShareDocument } from '@/lib/documents/useShareDocument';
import { useApi } from '@/lib/workspace';
import { getClient } from '@/sales/api/clients.api';

/** Reads everything from the server, because a signed note must not come from a stale copy. */
export function useShareDeliveryNote(): (event: Schema<'Event'>) => void {
  const api = useApi();
  const formatter = useFormatter();
  const shareDocument = useShareDocument();
  return event =>
    shareDocument(async () => {
      const [client, crew, pickList, items] = await Promise.all([
        getClient(api, event.client_id),
        getEventCrew(api, event.id),
        getPickList(api, event.id),
        listAllPickItems(api, event.id),
      ]);
      return buildDeliveryNote({ event, client, crew, pickList, items }, formatter);
    });
}
