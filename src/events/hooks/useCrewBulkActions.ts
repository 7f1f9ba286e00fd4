import { useTranslation } from 'react-i18next';

import type { BulkAction } from '@/components/list/bulkAction';
import { useBulkActivation, useBulkDelete } from '@/components/list/useRecordActions';
import {
  type Assignee,
  deleteAssignee,
  updateStaffMember,
  updateVehicle,
} from '@/events/api/crew.api';
import type { Schema } from '@/lib/api/types';
import { useApi } from '@/lib/workspace';

export function useStaffBulkActions(): BulkAction<Schema<'StaffMember'>>[] {
  const api = useApi();
  return useCrewBulkActions('staff', person =>
    updateStaffMember(api, person.id, person.revision, person)
  );
}

export function useVehicleBulkActions(): BulkAction<Schema<'Vehicle'>>[] {
  const api = useApi();
  return useCrewBulkActions('vehicles', vehicle =>
    updateVehicle(api, vehicle.id, vehicle.revision, vehicle)
  );
}

function useCrewBulkActions<Item extends { id: string; active: boolean }>(
  kind: Assignee['kind'],
  saveRecord: (record: Item) => Promise<unknown>
): BulkAction<Item>[] {
  const { t } = useTranslation(['events', 'common']);
  const api = useApi();
  return [
    ...useBulkActivation('edit_sales', saveRecord),
    ...useBulkDelete<Item>({
      getConfirmation: count => ({
        title: t(`${kind}.bulkDeleteTitle`, { count }),
        message: t('common:bulk.deleteUnusedMessage'),
      }),
      apply: ({ id }) => deleteAssignee(api, { kind, id }),
    }),
  ];
}
