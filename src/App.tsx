import { focusManager, onlineManager } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ErrorState } from '@/components/ErrorState';
import { OverlayHost } from '@/components/OverlayHost';
import { pageStyles } from '@/components/pageStyles';
import { Screen } from '@/components/Screen';
import type { AppConfig } from '@/config';
import { DeviceContext } from '@/device';
import { ConfigContext, useConfig } from '@/hooks/useServices';
import { SignedInApp } from '@/navigation/SignedInApp';
import { SignInNavigator } from '@/navigation/SignInNavigator';
import { describeError } from '@/services/errors';
import { restoreSession } from '@/services/session';
import { useSessionStore } from '@/stores/sessionStore';
import { ThemeProvider, useTheme } from '@/theme';
import { useAppFonts } from '@/theme/useAppFonts';

void SplashScreen.preventAutoHideAsync();

function SessionScreens(): ReactElement | null {
  const config = useConfig();
  const session = useSessionStore();
  const { isDark } = useTheme();
  const isReady = useAppFonts() && session.status !== 'restoring';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {session.status === 'signedIn' && (
        <SignedInApp key={session.token} token={session.token} account={session.account} />
      )}
      {session.status === 'signedOut' && <SignInNavigator />}
      {session.status === 'unavailable' && (
        <Screen>
          <ErrorState
            message={describeError(session.error)}
            onRetry={() => restoreSession(config)}
          />
        </Screen>
      )}
      {/* The key closes an account's dialog and toast when its session ends. */}
      <OverlayHost key={session.status} />
    </>
  );
}

export function App({ config }: { config: AppConfig }): ReactElement {
  useEffect(() => {
    onlineManager.setEventListener((setOnline) => config.device.connectivity.subscribe(setOnline));
    focusManager.setEventListener((setFocused) => {
      // iOS is `inactive` under its NFC sheet and permission prompts, which still counts as open.
      const subscription = AppState.addEventListener('change', (state) =>
        setFocused(state !== 'background'),
      );
      return () => subscription.remove();
    });
    void restoreSession(config);
  }, [config]);

  function handleRenderError(error: unknown): void {
    // After an error in the first screen, the splash screen would cover the error message.
    SplashScreen.hide();
    config.device.crashReporter.recordError(error);
  }

  return (
    <ConfigContext value={config}>
      <DeviceContext value={config.device}>
        <GestureHandlerRootView style={pageStyles.fill}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider>
                <ErrorBoundary onError={handleRenderError}>
                  <SessionScreens />
                </ErrorBoundary>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </DeviceContext>
    </ConfigContext>
  );
}
