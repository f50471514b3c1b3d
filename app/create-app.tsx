import { QueryClientProvider } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { loadAsync as loadFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ComponentType } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { startBackgroundSync } from './api/background-sync.ts';
import { clearQueryCache, queryClient, restoreQueryCache } from './api/query-client.ts';
import type { Device } from './device.ts';
import { ErrorScreen } from './features/shell/error-screen.tsx';
import { LanguageScreen } from './features/shell/language-screen.tsx';
import { Navigator } from './navigation/navigator.tsx';
import { setDevice } from './state/current-device.ts';
import { localDrafts } from './state/drafts.ts';
import { persistState } from './state/persist.ts';
import { getLocale, preferences, PREFERENCES_KEY, useTranslator } from './state/preferences.ts';
import { serverClock } from './state/server-time.ts';
import { reportAppError, session } from './state/session.ts';
import { DirectionView } from './ui/direction.tsx';
import { FONT_FILES, THEMES, usePalette } from './ui/theme.ts';
import { ToastHost } from './ui/toast-host.tsx';
import { useSnapshot } from 'valtio';

/** A part that fails to load is reported and keeps its defaults, so the app still opens. */
async function restoreState(device: Device): Promise<void> {
  const tasks = [
    persistState(preferences, device.storage, PREFERENCES_KEY),
    persistState(session, device.secureStorage, 'session'),
    persistState(localDrafts, device.storage, 'drafts'),
    persistState(serverClock, device.storage, 'server-clock'),
    restoreQueryCache(),
    loadFonts(FONT_FILES),
  ];
  await Promise.all(
    tasks.map((task) => task.catch((error: unknown) => void reportAppError(error))),
  );
  preferences.deviceId ??= randomUUID();
  await device.applyLocale(getLocale());
}

function AppContent() {
  const palette = usePalette();
  const { isRightToLeft } = useTranslator();
  const hasChosenLanguage = useSnapshot(preferences).locale !== null;
  useEffect(() => startBackgroundSync(), []);
  return (
    <DirectionView
      direction={isRightToLeft ? 'rtl' : 'ltr'}
      style={{ flex: 1, backgroundColor: palette.background }}
    >
      {/* Cached data may be what failed to render, so a retry fetches it again. */}
      <ErrorBoundary
        FallbackComponent={ErrorScreen}
        onError={(error) => void reportAppError(error)}
        onReset={clearQueryCache}
      >
        {hasChosenLanguage ? <Navigator /> : <LanguageScreen />}
        <ToastHost />
      </ErrorBoundary>
    </DirectionView>
  );
}

export function createApp(device: Device): ComponentType {
  setDevice(device);
  device.watchUncaughtErrors(reportAppError);
  const restoration = restoreState(device);

  return function App() {
    const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
    const [isRestored, setIsRestored] = useState(false);
    useEffect(() => void restoration.finally(() => setIsRestored(true)), []);
    // The native splash screen is hidden when the first view mounts.
    if (!isRestored) return null;
    return (
      <QueryClientProvider client={queryClient}>
        <PaperProvider theme={theme}>
          <StatusBar style="auto" />
          <AppContent />
        </PaperProvider>
      </QueryClientProvider>
    );
  };
}
