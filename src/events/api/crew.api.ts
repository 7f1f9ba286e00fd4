import type { ApiClient } from '@/lib/api/ApiClient';
import type { Page, QueryOf, Schema } from '@/lib/api/types';

type StaffMember = Schema<'StaffMember'>;
type Vehicle = Schema<'Vehicle'>;
type EventCrew = Schema<'EventCrew'>;

export function listStaff(api: ApiClient, query: QueryOf<'/staff'>): Promise<Page<StaffMember>> {
  return api.get('/staff', { query });
}

export function createStaffMember(
  api: ApiClient,
  body: Schema<'StaffMemberInput'>
): Promise<StaffMember> {
  return api.create('/staff', { body });
}

export function updateStaffMember(
  api: ApiClient,
  id: string,
  expectedRevision: number,
  body: Schema<'StaffMemberInput'>
): Promise<StaffMember> {
  return api.put('/staff/{id}', {
    path: { id },
    query: { expected_revision: expectedRevision },
    body,
  });
}

export function listVehicles(api: ApiClient, query: QueryOf<'/vehicles'>): Promise<Page<Vehicle>> {
  return api.get('/vehicles', { query });
}

export function createVehicle(api: ApiClient, body: Schema<'VehicleInput'>): Promise<Vehicle> {
  return api.create('/vehicles', { body });
}

export function updateVehicle(
  api: ApiClient,
  id: string,
  expectedRevision: number,
  body: Schema<'VehicleInput'>
): Promise<Vehicle> {
  return api.put('/vehicles/{id}', {
    path: { id },
    query: { expected_revision: expectedRevision },
    body,
  });
}

/** A staff member or a vehicle. */
export interface Assignee {
  kind: 'staff' | 'vehicles';
  id: string;
}

export async function deleteAssignee(api: ApiClient, { kind, id }: Assignee): Promise<void> {
  await api.delete(`/${kind}/{id}`, { path: { id } });
}

export function getEventCrew(api: ApiClient, id: string): Promise<EventCrew> {
  return api.get('/events/{id}/crew', { path: { id } });
}

export function setAssignment(
  api: ApiClient,
  eventId: string,
  { kind, id }: Assignee,
  isAssigned: boolean
): Promise<EventCrew> {
  if (kind === 'staff') {
    const route = '/events/{id}/staff/{staff_id}';
    const input = { path: { id: eventId, staff_id: id } };
    return isAssigned ? api.put(route, input) : api.delete(route, input);
  }
  const route = '/events/{id}/vehicles/{vehicle_id}';
  const input = { path: { id: eventId, vehicle_id: id } };
  return isAssigned ? api.put(route, input) : api.delete(route, input);
}
