import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import type { Tone } from '@/lib/ports/feedback.port';
import { useAppNavigation } from '@/navigation/routes';
import { REPEAT_WINDOW_MS } from '@/scanning/stream/scanStream';
import type { ScanSource } from '@/sync/engine/model';

/** Returns a function that opens a scanned asset and gives the tone for that scan. */
export function useOpenScannedAsset(): (id: string, source: ScanSource) => Tone | null {
  const navigation = useAppNavigation();
  const lastOpened = useRef({ id: '', returnedAt: 0 });
  useFocusEffect(
    useCallback(() => {
      lastOpened.current.returnedAt = Date.now();
    }, [])
  );
  return (id, source) => {
    // After Back, the camera usually still sees the label that opened the asset.
    const { id: lastId, returnedAt } = lastOpened.current;
    if (source === 'qr' && id === lastId && Date.now() - returnedAt < REPEAT_WINDOW_MS) {
      return null;
    }
    lastOpened.current.id = id;
    navigation.navigate('Asset', { id });
    return 'counted';
  };
}
