import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Card } from '@/components/common/Card';
import { showToast } from '@/components/common/overlay.store';
import { Row } from '@/components/common/Row';
import { textSchema } from '@/components/form/fieldSchemas';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useSaveForm } from '@/components/form/useSaveForm';
import { PhotoTile } from '@/components/photos/Photo';
import { PhotoField } from '@/components/photos/PhotoField';
import { photoSchema } from '@/components/photos/photoValue';
import { LIMITS } from '@/lib/api/generated/limits';
import { useIndexedAsset } from '@/sync/hooks/useAssetIndex';

import { useReportDamage } from '../../../hooks/useReportDamage';

const DAMAGE_SCHEMA = z.object({ note: textSchema(LIMITS.LongText), photo: photoSchema });

interface DamageSheetProps {
  checkId: string;
  assetId: string;
  onClose: () => void;
}

/** Flags an asset as damaged, which sends it to maintenance. */
export function DamageSheet({ checkId, assetId, onClose }: DamageSheetProps): ReactElement {
  const { t } = useTranslation('checkReports');
  const asset = useIndexedAsset(assetId);
  const form = useSaveForm({
    schema: DAMAGE_SCHEMA,
    initialValues: { note: '', photo: null },
    save: useReportDamage(checkId, assetId),
    onSaved() {
      onClose();
      showToast(t('damage.done'));
    },
  });
  return (
    <FormSheet
      title={t('damage.title')}
      submitLabel={t('damage.submit')}
      form={form}
      onClose={onClose}>
      {asset && (
        <Card>
          <Row
            title={asset.name}
            subtitle={asset.code}
            leading={
              <PhotoTile photoUrl={asset.photo_url} icon="construct-outline" tone="warning" />
            }
          />
        </Card>
      )}
      <TextField control={form.control} name="note" kind="multiline" label={t('damage.note')} />
      <PhotoField control={form.control} name="photo" label={t('damage.photo')} />
    </FormSheet>
  );
}
