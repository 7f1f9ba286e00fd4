import { skipToken, useQuery } from '@tanstack/react-query';

import { downloadPhoto, type PhotoSize } from '@/lib/api/media.api';
import { useApi } from '@/lib/workspace';

export function usePhotoUri(
  photoUrl: string | null | undefined,
  size: PhotoSize
): string | undefined {
  const api = useApi();
  return useQuery({
    queryKey: ['photo', photoUrl, size],
    queryFn: photoUrl ? () => downloadPhoto(api, photoUrl, size) : skipToken,
    meta: { topics: [], isTransient: size === 'full' },
    staleTime: Infinity,
  }).data;
}
