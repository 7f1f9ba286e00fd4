import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/common/ActionSheet';
import { Pill } from '@/components/common/Pill';
import { PickRejectionSheet } from '@/events/components/PickRejectionSheet';
import { announceAddition } from '@/events/helpers/announcements';
import { countFreeUnits } from '@/events/helpers/freeUnits';
import { useAddPickItems, useAvailableCounts } from '@/events/hooks/usePickList';
import type { Schema } from '@/lib/api/types';
import { AssetPickerSheet } from '@/warehouse/components/AssetPickerSheet';
import { ModelPickerSheet } from '@/warehouse/components/ModelPickerSheet';

import { type QuantityModel, QuantitySheet } from './QuantitySheet';

export type AddGearStep =
  | { name: 'method' | 'model' | 'search' }
  | { name: 'quantity'; model: QuantityModel }
  | { name: 'rejections'; addition: Schema<'PickAddition'> };

interface AddGearSheetsProps {
  event: Schema<'Event'>;
  lines: Schema<'PickListModel'>[];
  step: AddGearStep | null;
  onStepChange: (step: AddGearStep | null) => void;
  onScan: () => void;
}

/** The sheets through which gear is added to a pick list, one at a time. */
export function AddGearSheets(props: AddGearSheetsProps): ReactElement | null {
  const { event, lines, step, onStepChange, onScan } = props;
  const { t } = useTranslation('events');
  const addItems = useAddPickItems(addition =>
    addition.rejected.length > 0
      ? onStepChange({ name: 'rejections', addition })
      : announceAddition(addition)
  );
  const close = (): void => onStepChange(null);

  switch (step?.name) {
    case undefined:
      return null;
    case 'method':
      return (
        <ActionSheet
          title={t('pickList.add')}
          actions={[
            {
              icon: 'albums-outline',
              label: t('pickList.byModel'),
              description: t('pickList.byModelHint'),
              onPress: () => onStepChange({ name: 'model' }),
            },
            {
              icon: 'search-outline',
              label: t('pickList.bySearch'),
              description: t('pickList.bySearchHint'),
              onPress: () => onStepChange({ name: 'search' }),
            },
            {
              icon: 'scan-outline',
              label: t('pickList.byScan'),
              description: t('pickList.byScanHint'),
              onPress: onScan,
            },
          ]}
          onClose={close}
        />
      );
    case 'model':
      return <FreeModelPickerSheet {...props} />;
    case 'search':
      return (
        <AssetPickerSheet
          title={t('pickList.add')}
          staysOpen
          onSelect={({ id }) => addItems.mutate({ eventId: event.id, assetIds: [id] })}
          onClose={close}
        />
      );
    case 'quantity':
      return (
        <QuantitySheet
          event={event}
          model={step.model}
          line={lines.find(line => line.model_id === step.model.model_id)}
          onClose={close}
        />
      );
    case 'rejections':
      return <PickRejectionSheet addition={step.addition} onClose={close} />;
  }
}

function FreeModelPickerSheet({ event, lines, onStepChange }: AddGearSheetsProps): ReactElement {
  const { t } = useTranslation('events');
  const availableCounts = useAvailableCounts(event).data;

  function renderFreeCount({ id }: Schema<'Model'>): ReactElement | undefined {
    const count = countFreeUnits(
      availableCounts?.get(id),
      lines.find(line => line.model_id === id)
    );
    return count === undefined ? undefined : (
      <Pill tone={count > 0 ? 'success' : 'danger'} label={t('pickList.free', { count })} />
    );
  }

  return (
    <ModelPickerSheet
      renderTrailing={renderFreeCount}
      onSelect={({ id, name, bulk_quantity }) =>
        onStepChange({
          name: 'quantity',
          model: { model_id: id, name, is_bulk: bulk_quantity !== null },
        })
      }
      onClose={() => onStepChange(null)}
    />
  );
}
