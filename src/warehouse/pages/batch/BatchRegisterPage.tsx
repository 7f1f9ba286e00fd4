import { type ReactElement, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { QueryContent } from '@/components/common/QueryContent';
import { Section } from '@/components/common/Section';
import { FieldRow } from '@/components/form/FieldRow';
import { integerSchema, optionalSchema, textSchema } from '@/components/form/fieldSchemas';
import { FormPage } from '@/components/form/FormPage';
import { StepperField } from '@/components/form/StepperField';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { useSaveForm } from '@/components/form/useSaveForm';
import { joinDetails } from '@/helpers/text';
import { useDebouncedValue } from '@/helpers/useDebouncedValue';
import { LIMITS } from '@/lib/api/generated/limits';
import type { Schema } from '@/lib/api/types';
import type { ScreenProps } from '@/navigation/routes';
import { DmxFields } from '@/warehouse/components/DmxFields';
import { FolderField } from '@/warehouse/components/FolderField';
import { ModelNameField } from '@/warehouse/components/ModelNameField';
import { groupByUniverse } from '@/warehouse/helpers/dmx';
import { dmxSchema, toDmxValues } from '@/warehouse/helpers/dmxSchema';
import { formatFolderPath } from '@/warehouse/helpers/folderTree';
import { useBatchPreview, useSaveBatch } from '@/warehouse/hooks/useAssets';
import { useFolder } from '@/warehouse/hooks/useFolders';

import { BatchPreview } from './ui/BatchPreview';
import { BatchSavedPage } from './ui/BatchSavedPage';
import { DmxBars } from './ui/DmxBars';

const sequenceSchema = z.object({
  quantity: integerSchema(LIMITS.BatchQuantity),
  code_prefix: textSchema(LIMITS.CodePrefix),
  start_number: optionalSchema(integerSchema(LIMITS.CodeNumber)),
  dmx: dmxSchema,
});

const schema = sequenceSchema.extend({
  model: textSchema(LIMITS.Name),
  folder_id: z.string().nullable(),
  shelf_location: textSchema(LIMITS.ShortText),
  is_case: z.boolean(),
});

export function BatchRegisterPage({ route }: ScreenProps<'BatchRegister'>): ReactElement {
  const [savedAssets, setSavedAssets] = useState<Schema<'Asset'>[]>();
  return savedAssets ? (
    <BatchSavedPage assets={savedAssets} />
  ) : (
    <BatchForm {...route.params} onSaved={setSavedAssets} />
  );
}

interface BatchFormProps {
  folderId?: string;
  model?: string;
  onSaved: (assets: Schema<'Asset'>[]) => void;
}

function BatchForm({ folderId, model = '', onSaved }: BatchFormProps): ReactElement {
  const { t } = useTranslation('assets');
  const form = useSaveForm({
    schema,
    initialValues: {
      model,
      quantity: '1',
      code_prefix: '',
      start_number: '',
      dmx: toDmxValues(null),
      folder_id: folderId ?? null,
      shelf_location: '',
      is_case: false,
    },
    save: useSaveBatch(),
    onSaved,
  });
  const { control } = form;
  const values = useWatch({ control });
  const folder = useFolder(values.folder_id);
  const sequence = useMemo(() => sequenceSchema.safeParse(values).data, [values]);
  const previewQuery = useBatchPreview(useDebouncedValue(sequence));
  const preview = sequence && previewQuery.data;
  const patches = preview?.items.flatMap(item => item.dmx ?? []) ?? [];
  const summary =
    preview &&
    joinDetails(
      t('itemCount', { count: preview.items.length }),
      patches.length > 0 && t('dmx.universeCount', { count: groupByUniverse(patches).length })
    );
  return (
    <FormPage
      title={t('batch.title')}
      subtitle={folder && formatFolderPath(folder.path)}
      form={form}
      submitLabel={sequence && t('batch.save', { count: sequence.quantity })}>
      <ModelNameField control={control} name="model" label={t('fields.model')} />
      <FieldRow>
        <StepperField
          control={control}
          name="quantity"
          label={t('batch.quantity')}
          limits={LIMITS.BatchQuantity}
        />
        <TextField
          control={control}
          name="code_prefix"
          {...form.getNextKeyProps('start_number')}
          kind="code"
          label={t('batch.codePrefix')}
          placeholder={t('batch.codePrefixExample')}
        />
      </FieldRow>
      <FieldRow>
        <FolderField control={control} name="folder_id" label={t('fields.folder')} />
        <TextField
          control={control}
          name="start_number"
          kind="integer"
          label={t('batch.startNumber')}
          placeholder={t('batch.nextFree')}
        />
      </FieldRow>
      <DmxFields control={control} label={t('batch.dmx')}>
        {patches.length > 0 && <DmxBars patches={patches} />}
      </DmxFields>
      <Section title={t('batch.preview')} summary={summary}>
        {sequence ? (
          <QueryContent isCompact query={previewQuery}>
            {data => (
              <BatchPreview
                preview={data}
                onUseNextFreeNumber={() =>
                  form.setValue('start_number', '', { shouldValidate: true })
                }
              />
            )}
          </QueryContent>
        ) : (
          <Notice
            tone="neutral"
            message={t('batch.incomplete', {
              maxQuantity: LIMITS.BatchQuantity.max,
              maxChannel: LIMITS.DmxAddress.max,
            })}
          />
        )}
      </Section>
      <Section title={t('batch.options')}>
        <TextField control={control} name="shelf_location" label={t('fields.shelf_location')} />
        <Card>
          <SwitchField
            control={control}
            name="is_case"
            label={t('batch.areCases')}
            hint={t('form.isCaseHint')}
          />
        </Card>
      </Section>
    </FormPage>
  );
}
