import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { QueryContent } from '@/components/common/QueryContent';
import { ScrollPage } from '@/components/layout/Page';
import { VehicleLoad } from '@/events/components/VehicleLoad';
import { isEventOpen } from '@/events/helpers/schedule';
import { useEventCrew } from '@/events/hooks/useCrew';
import { useEvent } from '@/events/hooks/useEvents';
import { usePermission } from '@/lib/workspace';
import type { ScreenProps } from '@/navigation/routes';

import { AssignmentSection } from './ui/AssignmentSection';
import { useStaffKind } from './ui/useStaffKind';
import { useVehicleKind } from './ui/useVehicleKind';

export function EventCrewPage({ route }: ScreenProps<'EventCrew'>): ReactElement {
  const { eventId } = route.params;
  const { t } = useTranslation('events');
  const event = useEvent(eventId).data;
  const query = useEventCrew(eventId);
  const canEdit = usePermission('edit_sales') && event !== undefined && isEventOpen(event);
  const staffKind = useStaffKind();
  const vehicleKind = useVehicleKind();
  return (
    <ScrollPage title={t('crew.title')} subtitle={event?.name} onRefresh={query.refetch}>
      <QueryContent query={query}>
        {crew => (
          <>
            <AssignmentSection
              eventId={eventId}
              crew={crew}
              canEdit={canEdit}
              kind={staffKind}
              assigned={crew.staff}
            />
            <AssignmentSection
              eventId={eventId}
              crew={crew}
              canEdit={canEdit}
              kind={vehicleKind}
              assigned={crew.vehicles}
            />
            {crew.vehicles.length > 0 && (
              <Card className="p-3.5">
                <VehicleLoad title={t('crew.load')} crew={crew} />
              </Card>
            )}
          </>
        )}
      </QueryContent>
    </ScrollPage>
  );
}
