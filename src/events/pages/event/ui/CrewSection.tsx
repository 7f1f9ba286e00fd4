import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { RowGroup } from '@/components/common/Card';
import { Pill } from '@/components/common/Pill';
import { QueryContent } from '@/components/common/QueryContent';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { Tile } from '@/components/common/Tile';
import { VehicleLoad } from '@/events/components/VehicleLoad';
import { findClashes } from '@/events/helpers/crewClashes';
import { isEventOpen } from '@/events/helpers/schedule';
import { useEventCrew } from '@/events/hooks/useCrew';
import { joinDetails } from '@/helpers/text';
import type { Schema } from '@/lib/api/types';
import { usePermission } from '@/lib/workspace';
import { useAppNavigation } from '@/navigation/routes';

interface SummaryProps {
  crew: Schema<'EventCrew'>;
  onPress: () => void;
}

export function CrewSection({ event }: { event: Schema<'Event'> }): ReactElement {
  const { t } = useTranslation(['events', 'common']);
  const navigation = useAppNavigation();
  const canEdit = usePermission('edit_sales') && isEventOpen(event);
  const openCrew = (): void => navigation.navigate('EventCrew', { eventId: event.id });
  return (
    <Section
      title={t('crew.title')}
      action={canEdit && { label: t('common:actions.edit'), onPress: openCrew }}>
      <QueryContent isCompact query={useEventCrew(event.id)}>
        {crew => (
          <RowGroup>
            <StaffSummary crew={crew} onPress={openCrew} />
            <VehicleSummary crew={crew} onPress={openCrew} />
          </RowGroup>
        )}
      </QueryContent>
    </Section>
  );
}

function StaffSummary({ crew, onPress }: SummaryProps): ReactElement {
  const { t } = useTranslation('events');
  const count = crew.staff.length;
  const clashes = findClashes(crew, crew.staff);
  return (
    <Row
      title={count > 0 ? t('crew.people', { count }) : t('staff.noneAssigned')}
      subtitle={
        clashes
          ? t('crew.clashes', { ...clashes })
          : crew.staff.map(person => person.name).join(', ')
      }
      leading={<Tile icon="people-outline" tone={count > 0 ? 'accent' : 'neutral'} />}
      trailing={clashes ? <Pill tone="warning" label={t('crew.clash')} /> : undefined}
      onPress={onPress}
    />
  );
}

function VehicleSummary({ crew, onPress }: SummaryProps): ReactElement {
  const { t } = useTranslation('events');
  const [firstVehicle, ...otherVehicles] = crew.vehicles;
  if (firstVehicle === undefined) {
    return (
      <Row
        title={t('vehicles.noneAssigned')}
        leading={<Tile icon="bus-outline" tone="neutral" />}
        onPress={onPress}
      />
    );
  }
  const clashes = findClashes(crew, crew.vehicles);
  const title =
    otherVehicles.length > 0
      ? t('crew.vehicleCount', { count: crew.vehicles.length })
      : joinDetails(firstVehicle.model, firstVehicle.plate);
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-row items-center gap-3 px-3.5 py-3 hover:bg-track/50 active:bg-track">
      <Tile icon="bus-outline" />
      <View className="flex-1 gap-2">
        <VehicleLoad title={title} crew={crew} />
        {clashes && (
          <Text variant="label" color="warning">
            {t('crew.clashes', { ...clashes })}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
