import '@/src/i18n/i18n';

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SaveFailureLayout } from '@/src/components/feedback/SaveFailureLayout';
import { ToastHost } from '@/src/components/feedback/ToastHost';
import { useEntitlementChecks } from '@/src/hooks/useEntitlementChecks';
import { useReminderScheduling } from '@/src/hooks/useReminderScheduling';
import { StoresProvider, useServices, useStoreState } from '@/src/hooks/useStores';
import { useTimeRefresh } from '@/src/hooks/useTimeRefresh';
import { RootNavigator } from '@/src/navigation/RootNavigator';
import { ErrorBoundary } from '@/src/screens/crash/ErrorBoundary';
import { LaunchErrorScreen } from '@/src/screens/launch/LaunchErrorScreen/LaunchErrorScreen';
import type { Services } from '@/src/services/services';
import { fontSources } from '@/src/theme/fonts';
import { ThemeProvider, useTheme } from '@/src/theme/ThemeProvider';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StoresProvider services={services}>
          <ThemedApp />
        </StoresProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function ThemedApp(): ReactElement {
  const { theme, highContrast } = useStoreState('settings', (state) => state.settings);

  return (
    <ThemeProvider preference={theme} highContrast={highContrast}>
      <SystemColors />
      <Launch />
      <ToastHost />
    </ThemeProvider>
  );
}

/** Themes native UI, the status bar, and the window background that shows during rotation. */
function SystemColors(): ReactElement {
  const { colors, isDark } = useTheme();
  const { appearance } = useServices();
  const preference = useStoreState('settings', (state) => state.settings.theme);

  useEffect(() => {
    appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [appearance, preference]);

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return <StatusBar style={isDark ? 'light' : 'dark'} />;
}

/** Keeps the splash screen up until the fonts and the stored records have been read. */
function Launch(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const { isReady, readError, launchApp } = useStoreState('launch', (state) => state);
  const logError = useStoreState('diagnostics', (state) => state.logError);
  const isLoading = (!areFontsLoaded && !fontError) || (!isReady && !readError);

  useEffect(() => {
    if (!isReady) void launchApp();
  }, [isReady, launchApp]);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  if (readError) return <LaunchErrorScreen error={readError} />;
  return (
    <SaveFailureLayout>
      <ErrorBoundary logError={logError}>
        <RootNavigator />
        <LifecycleEffects />
      </ErrorBoundary>
    </SaveFailureLayout>
  );
}

/** Runs the effects that last from a successful launch until the app closes. */
function LifecycleEffects(): null {
  useTimeRefresh();
  useReminderScheduling();
  useEntitlementChecks();
  return null;
}
