import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '@/lib/ports/adapters';
import type { CameraAccess } from '@/lib/ports/camera.port';
import type { NfcAvailability } from '@/lib/ports/nfc.port';

/** `value` is `null` until the platform answers. */
interface DeviceAccess<Value> {
  value: Value | null;
  refresh: () => void;
}

/** Prompts for permission when the user has not decided yet. */
export function useCameraAccess(): DeviceAccess<CameraAccess> {
  const { camera } = useAdapters();
  return useAccessValue(
    useCallback(() => camera.requestAccess(), [camera]),
    'unavailable'
  );
}

export function useNfcAvailability(): DeviceAccess<NfcAvailability> {
  const { nfc } = useAdapters();
  return useAccessValue(
    useCallback(() => nfc.getAvailability(), [nfc]),
    'unsupported'
  );
}

/** A device whose NFC is turned off has it too. */
export function useHasNfc(): boolean {
  const { value } = useNfcAvailability();
  return value !== null && value !== 'unsupported';
}

/** Asks again when the user comes back from the system settings. A failure gives `fallback`. */
function useAccessValue<Value>(
  getValue: () => Promise<Value>,
  fallback: Value
): DeviceAccess<Value> {
  const [value, setValue] = useState<Value | null>(null);
  const refresh = useCallback(() => {
    getValue().then(setValue, () => setValue(fallback));
  }, [getValue, fallback]);
  useEffect(() => {
    refresh();
    const listener = AppState.addEventListener('change', state => state === 'active' && refresh());
    return () => listener.remove();
  }, [refresh]);
  return { value, refresh };
}
