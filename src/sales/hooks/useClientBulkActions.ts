import { useTranslation } from 'react-i18next';

import type { BulkAction } from '@/components/list/bulkAction';
import { useBulkActivation, useBulkDelete } from '@/components/list/useRecordActions';
import type { Schema } from '@/lib/api/types';
import { useApi } from '@/lib/workspace';
import { deleteClient, updateClient } from '@/sales/api/clients.api';

type Client = Schema<'Client'>;

export function useClientBulkActions(): BulkAction<Client>[] {
  const { t } = useTranslation(['clients', 'common']);
  const api = useApi();
  return [
    ...useBulkActivation<Client>('edit_sales', client =>
      updateClient(api, client.id, client.revision, client)
    ),
    ...useBulkDelete<Client>({
      getConfirmation: count => ({
        title: t('delete.bulkTitle', { count }),
        message: t('common:bulk.deleteUnusedMessage'),
      }),
      apply: client => deleteClient(api, client.id),
    }),
  ];
}
