import { z } from 'zod';

import { optionalSchema, textSchema } from '@/components/form/fieldSchemas';
import { photoSchema } from '@/components/photos/photoValue';
import { LIMITS } from '@/lib/api/generated/limits';
import type { Schema } from '@/lib/api/types';
import { getDmxPatch } from '@/warehouse/helpers/dmx';
import { dmxSchema, toDmxValues } from '@/warehouse/helpers/dmxSchema';

/** The server checks the digits of a tag, and its message appears under the field. */
const tagSchema = optionalSchema(textSchema(LIMITS.ShortText));

export const assetFormSchema = z.object({
  model: textSchema(LIMITS.Name),
  name: optionalSchema(textSchema(LIMITS.Name)),
  code: textSchema(LIMITS.AssetCode),
  folder_id: z.string().nullable(),
  serial: textSchema(LIMITS.ShortText),
  shelf_location: textSchema(LIMITS.ShortText),
  photo: photoSchema,
  is_case: z.boolean(),
  dmx: dmxSchema,
  rfid_epc: tagSchema,
  nfc_uid: tagSchema,
});

export function toAssetFormValues(
  asset: Partial<Schema<'Asset'>>
): z.input<typeof assetFormSchema> {
  return {
    model: asset.model ?? '',
    // A blank name follows the model.
    name: asset.name === asset.model ? '' : (asset.name ?? ''),
    code: asset.code ?? '',
    folder_id: asset.folder_id ?? null,
    serial: asset.serial ?? '',
    shelf_location: asset.shelf_location ?? '',
    photo: asset.own_photo_url ?? null,
    is_case: asset.is_case ?? false,
    dmx: toDmxValues(getDmxPatch(asset)),
    rfid_epc: asset.rfid_epc ?? '',
    nfc_uid: asset.nfc_uid ?? '',
  };
}
