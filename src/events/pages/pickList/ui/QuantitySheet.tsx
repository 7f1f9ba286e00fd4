import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Notice } from '@/components/common/Notice';
import { integerSchema } from '@/components/form/fieldSchemas';
import { FormSheet } from '@/components/form/FormSheet';
import { StepperField } from '@/components/form/StepperField';
import { useSaveForm } from '@/components/form/useSaveForm';
import { announceFill } from '@/events/helpers/announcements';
import { countFreeUnits } from '@/events/helpers/freeUnits';
import { useAvailableCounts, useSavePickQuantity } from '@/events/hooks/usePickList';
import { LIMITS } from '@/lib/api/generated/limits';
import type { Schema } from '@/lib/api/types';

export type QuantityModel = Pick<Schema<'PickListModel'>, 'model_id' | 'name' | 'is_bulk'>;

interface QuantitySheetProps {
  event: Schema<'Event'>;
  model: QuantityModel;
  /** The model's line, when the pick list has one. */
  line: Schema<'PickListModel'> | undefined;
  onClose: () => void;
}

/** Adds units of a tagged model, or sets the quantity of a bulk model. */
export function QuantitySheet({ event, model, line, onClose }: QuantitySheetProps): ReactElement {
  const { t } = useTranslation(['events', 'common']);
  const { is_bulk: isBulk } = model;
  const pickedCount = line?.picked_count ?? 0;
  const quotedCount = line?.quoted_count ?? 0;
  const departedCount = pickedCount - (line?.to_dispatch_count ?? 0);
  const limits = { min: isBulk ? departedCount : 1, max: LIMITS.PickQuantity.max };
  const form = useSaveForm({
    schema: z.object({ quantity: integerSchema(limits) }),
    initialValues: {
      quantity: String(
        Math.max(isBulk ? pickedCount || quotedCount : quotedCount - pickedCount, 1)
      ),
    },
    save: useSavePickQuantity(event.id, model.model_id),
    onSaved: fill => {
      onClose();
      announceFill(fill);
    },
  });
  const availableCount = useAvailableCounts(event).data?.get(model.model_id);
  // A bulk quantity replaces the line's, so the line does not count against it.
  const freeCount = countFreeUnits(availableCount, isBulk ? undefined : line);
  return (
    <FormSheet
      title={model.name}
      form={form}
      submitLabel={t(isBulk ? 'common:actions.save' : 'pickList.addToList')}
      onClose={onClose}>
      <StepperField
        control={form.control}
        name="quantity"
        limits={limits}
        label={t(isBulk ? 'pickList.totalQuantity' : 'pickList.unitsToAdd')}
        hint={t(isBulk ? 'pickList.bulkHint' : 'pickList.byModelHint')}
      />
      {freeCount !== undefined && (
        <Notice
          tone={Number(form.watch('quantity')) > freeCount ? 'warning' : 'success'}
          message={t('pickList.available', { count: freeCount })}
        />
      )}
    </FormSheet>
  );
}
