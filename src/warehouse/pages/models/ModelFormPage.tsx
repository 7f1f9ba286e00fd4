import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { showToast } from '@/components/common/overlay.store';
import { FieldRow } from '@/components/form/FieldRow';
import { FormPage } from '@/components/form/FormPage';
import { RecordLoader } from '@/components/form/RecordLoader';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { useSaveForm } from '@/components/form/useSaveForm';
import { ForbiddenPage } from '@/components/layout/requirePermission';
import { PhotoField } from '@/components/photos/PhotoField';
import type { Schema } from '@/lib/api/types';
import { usePermission, useWorkspace } from '@/lib/workspace';
import { type ScreenProps, useAppNavigation } from '@/navigation/routes';
import { useModel, useSaveModel } from '@/warehouse/hooks/useModels';

import { createModelFormSchema, toModelFormValues } from './ui/modelFormSchema';

export function ModelFormPage({ route }: ScreenProps<'ModelForm'>): ReactElement {
  const { t } = useTranslation('assets');
  const id = route.params?.id;
  const query = useModel(id);
  const canEditDetails = usePermission('manage_assets');
  const canEditRate = usePermission('edit_sales') && id !== undefined;
  if (!canEditDetails && !canEditRate) {
    return <ForbiddenPage />;
  }
  return id === undefined ? (
    <ModelForm startsAsBulk={route.params?.tracking === 'bulk'} />
  ) : (
    <RecordLoader title={t('models.edit')} query={query}>
      {model => <ModelForm model={model} />}
    </RecordLoader>
  );
}

interface ModelFormProps {
  model?: Schema<'Model'>;
  startsAsBulk?: boolean;
}

function ModelForm({ model, startsAsBulk }: ModelFormProps): ReactElement {
  const { t, i18n } = useTranslation('assets');
  const navigation = useAppNavigation();
  const { currency, minor_unit_digits } = useWorkspace().company;
  const canEditDetails = usePermission('manage_assets');
  const canEditRate = usePermission('edit_sales');
  const form = useSaveForm({
    schema: createModelFormSchema(minor_unit_digits),
    initialValues: {
      ...toModelFormValues(model, i18n.language),
      ...(startsAsBulk && { isBulk: true }),
    },
    revision: model?.revision,
    save: useSaveModel(model?.id),
    onSaved: ({ id }) => {
      showToast(t('models.saved'));
      return model ? navigation.goBack() : navigation.replace('Model', { id });
    },
  });
  const { control } = form;
  const isBulk = useWatch({ control, name: 'isBulk' });
  const hasAssets = model?.bulk_quantity === null && model.counts.total > 0;
  const detailProps = { control, readOnly: !canEditDetails };
  return (
    <FormPage title={t(model ? 'models.edit' : 'models.new')} subtitle={model?.name} form={form}>
      <TextField
        {...detailProps}
        name="name"
        {...form.getNextKeyProps(canEditRate ? 'day_rate' : 'replacement_value')}
        kind="name"
        label={t('fields.name')}
      />
      <TextField
        control={control}
        name="day_rate"
        {...form.getNextKeyProps('replacement_value')}
        kind="decimal"
        suffix={currency}
        label={t('models.fields.day_rate')}
        readOnly={!canEditRate}
        hint={canEditRate ? undefined : t('models.rateReadOnly')}
      />
      <TextField
        {...detailProps}
        name="replacement_value"
        {...form.getNextKeyProps('weight_kg')}
        kind="decimal"
        suffix={currency}
        label={t('models.fields.replacement_value')}
      />
      <FieldRow>
        <TextField
          {...detailProps}
          name="weight_kg"
          {...form.getNextKeyProps('watts')}
          kind="decimal"
          suffix="kg"
          label={t('models.fields.weight_kg')}
        />
        <TextField
          {...detailProps}
          name="watts"
          kind="integer"
          suffix="W"
          label={t('models.fields.watts')}
        />
      </FieldRow>
      {canEditDetails && (
        <PhotoField control={control} name="photo" label={t('fields.photo_url')} />
      )}
      {canEditDetails && !hasAssets && (
        <Card>
          <SwitchField
            control={control}
            name="isBulk"
            label={t('models.countByQuantity')}
            hint={t('models.countByQuantityHint')}
          />
          {isBulk && (
            <TextField
              control={control}
              name="bulk_quantity"
              kind="integer"
              label={t('models.fields.bulk_quantity')}
              className="px-3.5 pb-3.5"
            />
          )}
        </Card>
      )}
      {canEditDetails && model && (
        <Card>
          <SwitchField
            control={control}
            name="active"
            label={t('models.fields.active')}
            hint={t('models.activeHint')}
          />
        </Card>
      )}
    </FormPage>
  );
}
