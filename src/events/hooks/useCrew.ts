import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  type Assignee,
  createStaffMember,
  createVehicle,
  deleteAssignee,
  getEventCrew,
  listStaff,
  listVehicles,
  setAssignment,
  updateStaffMember,
  updateVehicle,
} from '@/events/api/crew.api';
import type { QueryOf, Schema } from '@/lib/api/types';
import { type PagedQuery, usePagedQuery } from '@/lib/query/usePagedQuery';
import { type Save, useSave } from '@/lib/query/useSave';
import { useApi } from '@/lib/workspace';

type StaffMember = Schema<'StaffMember'>;
type Vehicle = Schema<'Vehicle'>;
type EventCrew = Schema<'EventCrew'>;
export type { Assignee };

export function useStaff(filter: QueryOf<'/staff'>): PagedQuery<StaffMember> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['staff', filter],
    fetchPage: cursor => listStaff(api, { ...filter, cursor }),
    meta: { topics: ['staff.updated'], isTransient: Boolean(filter.search) },
  });
}

export function useSaveStaffMember(id?: string): Save<Schema<'StaffMemberInput'>, StaffMember> {
  const api = useApi();
  return useSave((body: Schema<'StaffMemberInput'>, expectedRevision) =>
    id ? updateStaffMember(api, id, expectedRevision, body) : createStaffMember(api, body)
  );
}

export function useVehicles(filter: QueryOf<'/vehicles'>): PagedQuery<Vehicle> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['vehicles', filter],
    fetchPage: cursor => listVehicles(api, { ...filter, cursor }),
    meta: { topics: ['vehicle.updated'], isTransient: Boolean(filter.search) },
  });
}

export function useSaveVehicle(id?: string): Save<Schema<'VehicleInput'>, Vehicle> {
  const api = useApi();
  return useSave((body: Schema<'VehicleInput'>, expectedRevision) =>
    id ? updateVehicle(api, id, expectedRevision, body) : createVehicle(api, body)
  );
}

export function useDeleteAssignee(kind: Assignee['kind']): UseMutationResult<void, Error, string> {
  const api = useApi();
  return useMutation({ mutationFn: id => deleteAssignee(api, { kind, id }) });
}

export function useEventCrew(eventId: string): UseQueryResult<EventCrew> {
  const api = useApi();
  return useQuery({
    queryKey: ['eventCrew', eventId],
    queryFn: () => getEventCrew(api, eventId),
    meta: {
      topics: [
        'event.updated',
        'pick_list.updated',
        'model.updated',
        'staff.updated',
        'vehicle.updated',
      ],
    },
  });
}

export function useSetAssignment(
  eventId: string
): UseMutationResult<EventCrew, Error, Assignee & { isAssigned: boolean }> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ isAssigned, ...assignee }) => setAssignment(api, eventId, assignee, isAssigned),
    onSuccess: crew => queryClient.setQueryData(['eventCrew', eventId], crew),
  });
}
