import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { Button, IconButton } from '@/components/common/Button';
import { showToast } from '@/components/common/overlay.store';
import { Field, type FieldProps } from '@/components/form/Field';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { useAdapters } from '@/lib/ports/adapters';
import type { PhotoSource } from '@/lib/ports/photo.port';

import { PhotoTile } from './Photo';
import type { PhotoValue } from './photoValue';
import { preparePhoto } from './preparePhoto';

const PREVIEW_SIZE = 72;
const SOURCE_ICONS = { camera: 'camera-outline', library: 'image-outline' } as const;

/** Holds a `PhotoValue`. The photo stays on the device until `resolvePhotoUrl` uploads it on save. */
export function PhotoField<Values extends FieldValues, Input>({
  control,
  name,
  ...layout
}: FieldProps<Values, Input>): ReactElement {
  const { t } = useTranslation();
  const { photos, device } = useAdapters();
  const { field, fieldState } = useController({ control, name });
  const [pickError, setPickError] = useState<string>();
  const photo: PhotoValue = field.value;

  async function pickPhoto(source: PhotoSource): Promise<void> {
    setPickError(undefined);
    try {
      const result = await photos.pickPhoto(source);
      if (result.status === 'picked') {
        field.onChange(await preparePhoto(photos, result.photo));
      } else if (result.status === 'denied') {
        const action = device.openSettings && {
          label: t('actions.openSettings'),
          onPress: device.openSettings,
        };
        showToast(t('photo.denied'), 'warning', action ?? undefined);
      }
    } catch (error) {
      setPickError(getErrorMessage(error));
    }
  }

  return (
    <Field {...layout} error={pickError ?? fieldState.error?.message}>
      <View className="flex-row items-center gap-3">
        {photo === null || typeof photo === 'string' ? (
          <PhotoTile photoUrl={photo} icon="camera-outline" size={PREVIEW_SIZE} />
        ) : (
          <Image
            accessibilityLabel={layout.label}
            source={{ uri: photo.uri }}
            className="h-[72px] w-[72px] rounded-[10px]"
          />
        )}
        <View className="flex-1 flex-row flex-wrap gap-2">
          {photos.sources.map(source => (
            <Button
              key={source}
              variant="outline"
              size="small"
              icon={SOURCE_ICONS[source]}
              label={t(`photo.${source}`)}
              onPress={() => pickPhoto(source)}
            />
          ))}
          {photo !== null && (
            <IconButton
              icon="trash-outline"
              label={t('photo.remove')}
              onPress={() => field.onChange(null)}
            />
          )}
        </View>
      </View>
    </Field>
  );
}
