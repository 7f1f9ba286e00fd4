import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { usePalette } from '@/theme/PaletteScope';

/** Shows the spinner only for a pull, not for the refetches that live changes cause. */
export function useRefreshControl(
  refresh: (() => unknown) | undefined
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { muted } = usePalette();

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    try {
      await refresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    refresh && (
      <RefreshControl refreshing={isRefreshing} onRefresh={handleRefresh} tintColor={muted} />
    )
  );
}
