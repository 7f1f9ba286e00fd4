import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { showToast } from '@/components/common/overlay.store';
import { Section } from '@/components/common/Section';
import { FieldRow } from '@/components/form/FieldRow';
import { FormPage } from '@/components/form/FormPage';
import { RecordLoader } from '@/components/form/RecordLoader';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { useSaveForm } from '@/components/form/useSaveForm';
import { PhotoField } from '@/components/photos/PhotoField';
import type { Schema } from '@/lib/api/types';
import { type ScreenProps, useAppNavigation } from '@/navigation/routes';
import { DmxFields } from '@/warehouse/components/DmxFields';
import { FolderField } from '@/warehouse/components/FolderField';
import { ModelNameField } from '@/warehouse/components/ModelNameField';
import { useAsset, useSaveAsset } from '@/warehouse/hooks/useAssets';

import { assetFormSchema, toAssetFormValues } from './ui/assetFormSchema';

export function AssetFormPage({ route }: ScreenProps<'AssetForm'>): ReactElement {
  const { t } = useTranslation('assets');
  const { id, folderId, code } = route.params ?? {};
  const query = useAsset(id);
  if (id === undefined) {
    return <AssetForm asset={{ folder_id: folderId, code }} />;
  }
  return (
    <RecordLoader title={t('edit')} query={query}>
      {asset => <AssetForm asset={asset} />}
    </RecordLoader>
  );
}

/** `asset` has no id when it only holds the initial values of a new one. */
function AssetForm({ asset }: { asset: Partial<Schema<'Asset'>> }): ReactElement {
  const { t } = useTranslation('assets');
  const navigation = useAppNavigation();
  const saveAsset = useSaveAsset(asset.id);
  const form = useSaveForm({
    schema: assetFormSchema,
    initialValues: toAssetFormValues(asset),
    revision: asset.revision,
    save: (draft, expectedRevision) => {
      // The TID was confirmed for the stored EPC only.
      const rfid_tid = draft.rfid_epc === asset.rfid_epc ? asset.rfid_tid : null;
      return saveAsset({ ...draft, rfid_tid }, expectedRevision);
    },
    onSaved: ({ id }) => {
      showToast(t('form.saved'));
      return asset.id ? navigation.goBack() : navigation.replace('Asset', { id });
    },
  });
  const { control } = form;
  return (
    <FormPage title={t(asset.id ? 'edit' : 'new')} subtitle={asset.name} form={form}>
      <ModelNameField control={control} name="model" label={t('fields.model')} />
      <TextField
        control={control}
        name="code"
        {...form.getNextKeyProps('name')}
        kind="code"
        label={t('fields.code')}
      />
      <TextField
        control={control}
        name="name"
        {...form.getNextKeyProps('serial')}
        kind="name"
        label={t('fields.name')}
        placeholder={t('form.sameAsModel')}
      />
      <FolderField control={control} name="folder_id" label={t('fields.folder')} />
      <FieldRow>
        <TextField
          control={control}
          name="serial"
          {...form.getNextKeyProps('shelf_location')}
          kind="code"
          label={t('fields.serial')}
        />
        <TextField control={control} name="shelf_location" label={t('fields.shelf_location')} />
      </FieldRow>
      <PhotoField
        control={control}
        name="photo"
        label={t('fields.photo_url')}
        hint={t('form.photoHint')}
      />
      <Card>
        <SwitchField
          control={control}
          name="is_case"
          label={t('form.isCase')}
          hint={t('form.isCaseHint')}
        />
      </Card>
      <DmxFields control={control} label={t('fields.dmx_address')} />
      <Section title={t('fields.tags')}>
        <TextField
          control={control}
          name="rfid_epc"
          {...form.getNextKeyProps('nfc_uid')}
          kind="code"
          label={t('fields.rfid_epc')}
        />
        <TextField
          control={control}
          name="nfc_uid"
          kind="code"
          label={t('fields.nfc_uid')}
          hint={t('form.tagHint')}
        />
      </Section>
    </FormPage>
  );
}
