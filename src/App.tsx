import { type ReactElement, useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { SessionContext } from '@/auth/hooks/useSession';
import { createSessionStore } from '@/auth/store/session.store';
import { OverlayHost } from '@/components/common/OverlayHost';
import { i18n, resolveLocale } from '@/i18n/i18n';
import { type Adapters, AdaptersContext } from '@/lib/ports/adapters';
import { loadPreferences, usePreferences } from '@/lib/preferences.store';
import { SessionRoot } from '@/navigation/SessionRoot';
import { ReaderProvider } from '@/scanning/components/ReaderProvider';
import { PaletteScope } from '@/theme/PaletteScope';
import { useThemePalette } from '@/theme/useThemePalette';

export function App({ adapters }: { adapters: Adapters }): ReactElement {
  const [sessionStore] = useState(() => createSessionStore(adapters));
  const [isRestored, setIsRestored] = useState(false);
  const language = usePreferences(preferences => preferences.language);

  useEffect(() => {
    // Unreadable storage leaves the defaults, which lead to the sign-in screen.
    const tasks = [loadPreferences(adapters.storage), sessionStore.getState().restore()];
    void Promise.allSettled(tasks).then(() => setIsRestored(true));
  }, [adapters, sessionStore]);

  useEffect(() => {
    void i18n.changeLanguage(resolveLocale(language, adapters.device.getLocales()));
  }, [adapters, language]);

  return (
    <AdaptersContext value={adapters}>
      <SessionContext value={sessionStore}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <PaletteScope palette={useThemePalette()} className="flex-1 bg-header">
            <StatusBar barStyle="light-content" />
            <ReaderProvider>{isRestored && <SessionRoot />}</ReaderProvider>
            <OverlayHost />
          </PaletteScope>
        </SafeAreaProvider>
      </SessionContext>
    </AdaptersContext>
  );
}
