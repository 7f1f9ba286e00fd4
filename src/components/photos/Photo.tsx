import type { ReactElement } from 'react';
import { Image, View } from 'react-native';

import { Tile, type TileProps } from '@/components/common/Tile';

import { usePhotoUri } from './usePhotoUri';

const BACKDROP_BLUR_RADIUS = 16;

/** A record's thumbnail, or its icon tile while it has no photo. */
export function PhotoTile({
  photoUrl,
  size = 40,
  ...tileProps
}: TileProps & { photoUrl: string | null | undefined }): ReactElement {
  const uri = usePhotoUri(photoUrl, 'thumbnail');
  if (uri === undefined) {
    return <Tile {...tileProps} size={size} />;
  }
  return (
    <Image
      aria-hidden
      source={{ uri }}
      className="rounded-[10px] bg-track"
      style={{ width: size, height: size }}
    />
  );
}

/** A photo at the full width of its parent. The thumbnail stands in while it loads or offline. */
export function Photo({ photoUrl, label }: { photoUrl: string; label: string }): ReactElement {
  const thumbnailUri = usePhotoUri(photoUrl, 'thumbnail');
  const uri = usePhotoUri(photoUrl, 'full') ?? thumbnailUri;
  return (
    <View className="h-56 overflow-hidden rounded-xl bg-track">
      {uri !== undefined && (
        <>
          {/* Fills the margins, so that the photo spans the width without being cropped. */}
          <Image
            aria-hidden
            source={{ uri: thumbnailUri ?? uri }}
            blurRadius={BACKDROP_BLUR_RADIUS}
            className="absolute -inset-8"
          />
          <Image
            accessibilityLabel={label}
            source={{ uri }}
            resizeMode="contain"
            className="flex-1"
          />
        </>
      )}
    </View>
  );
}
