import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { SessionContext } from '@/auth/hooks/useSession';
import { createSessionStore } from '@/auth/store/session.store';
import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { OverlayHost } from '@/components/common/OverlayHost';
import { i18n, resolveLocale } from '@/i18n/i18n';
import { type Adapters, AdaptersContext } from '@/lib/ports/adapters';
import { loadPreferences, usePreferences } from '@/lib/preferences.store';
import { NavigatorHandover, NavigatorHandoverContext } from '@/navigation/NavigatorHandover';
import { ReaderProvider } from '@/scanning/components/ReaderProvider';
import { PaletteScope } from '@/theme/PaletteScope';
import { useThemePalette } from '@/theme/useThemePalette';

interface AppProvidersProps {
  adapters: Adapters;
  children: ReactNode;
}

/** Provides what lasts as long as the app. `children` mount once the stored session is read. */
export function AppProviders({ adapters, children }: AppProvidersProps): ReactElement {
  const [sessionStore] = useState(() => createSessionStore(adapters));
  const [handover] = useState(() => new NavigatorHandover());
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
        <NavigatorHandoverContext value={handover}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <PaletteScope palette={useThemePalette()} className="flex-1 bg-header">
              <ErrorBoundary>
                <ReaderProvider>{isRestored && children}</ReaderProvider>
              </ErrorBoundary>
              <OverlayHost />
            </PaletteScope>
          </SafeAreaProvider>
        </NavigatorHandoverContext>
      </SessionContext>
    </AdaptersContext>
  );
}
