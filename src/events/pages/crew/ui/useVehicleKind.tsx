import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { showToast } from '@/components/common/overlay.store';
import { Tile } from '@/components/common/Tile';
import { integerSchema, textSchema } from '@/components/form/fieldSchemas';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useSaveForm } from '@/components/form/useSaveForm';
import { useSaveVehicle, useVehicles } from '@/events/hooks/useCrew';
import { useVehicleBulkActions } from '@/events/hooks/useCrewBulkActions';
import { useEventFormatter } from '@/events/hooks/useEventFormatter';
import { joinDetails } from '@/helpers/text';
import { LIMITS } from '@/lib/api/generated/limits';
import type { Schema } from '@/lib/api/types';

import { LifecycleFields } from './LifecycleFields';
import type { RosterFormProps, RosterKind } from './rosterKind';

type Vehicle = Schema<'Vehicle'>;

const schema = z.object({
  plate: textSchema(LIMITS.VehiclePlate),
  model: textSchema(LIMITS.ShortText),
  capacity_kg: integerSchema(LIMITS.VehicleCapacityKg),
  active: z.boolean(),
});

export function useVehicleKind(): RosterKind<Vehicle, 'plate' | 'model' | 'capacity_kg'> {
  const { t } = useTranslation('events');
  const { formatWeight } = useEventFormatter();
  return {
    name: 'vehicles',
    icon: 'bus-outline',
    useList: useVehicles,
    describe: vehicle => ({
      title: joinDetails(vehicle.model, vehicle.plate),
      subtitle: t('vehicles.carries', { weight: formatWeight(vehicle.capacity_kg) }),
      leading: <Tile icon="bus-outline" />,
    }),
    sortFields: ['plate', 'model', 'capacity_kg'],
    getColumns: getColumnSort => [
      {
        title: t('vehicles.plate'),
        weight: 2,
        sort: getColumnSort('plate'),
        render: vehicle => vehicle.plate,
      },
      {
        title: t('vehicles.model'),
        weight: 4,
        sort: getColumnSort('model'),
        render: vehicle => vehicle.model,
      },
      {
        title: t('vehicles.capacity'),
        weight: 2,
        sort: getColumnSort('capacity_kg'),
        render: vehicle => formatWeight(vehicle.capacity_kg),
      },
    ],
    useBulkActions: useVehicleBulkActions,
    FormSheet: VehicleFormSheet,
  };
}

function VehicleFormSheet({ record, onSaved, onClose }: RosterFormProps<Vehicle>): ReactElement {
  const { t } = useTranslation('events');
  const form = useSaveForm({
    schema,
    initialValues: {
      plate: record?.plate ?? '',
      model: record?.model ?? '',
      capacity_kg: String(record?.capacity_kg ?? ''),
      active: record?.active ?? true,
    },
    revision: record?.revision,
    save: useSaveVehicle(record?.id),
    onSaved: vehicle => {
      onClose();
      showToast(t('crew.saved', { name: vehicle.plate }));
      onSaved?.(vehicle);
    },
  });
  const { control } = form;
  return (
    <FormSheet title={t(record ? 'vehicles.edit' : 'vehicles.new')} form={form} onClose={onClose}>
      <TextField
        control={control}
        name="plate"
        kind="code"
        label={t('vehicles.plate')}
        autoFocus={!record}
      />
      <TextField
        control={control}
        name="model"
        label={t('vehicles.model')}
        placeholder={t('vehicles.modelPlaceholder')}
      />
      <TextField
        control={control}
        name="capacity_kg"
        kind="integer"
        label={t('vehicles.capacity')}
        suffix="kg"
        onSubmitEditing={form.submit}
      />
      {record && (
        <LifecycleFields
          control={control}
          activeField="active"
          assignee={{ kind: 'vehicles', id: record.id }}
          name={record.plate}
          onDeleted={onClose}
        />
      )}
    </FormSheet>
  );
}
