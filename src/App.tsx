import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AppearanceProvider } from './components/AppearanceProvider';
import { ErrorBoundary } from './components/ErrorBoundary';
import { useAppStartup } from './hooks/useAppStartup';
import { ServicesContext, useServices } from './hooks/useServices';
import { AppNavigation } from './navigation/AppNavigation';
import { FailureScreen } from './screens/Startup/FailureScreen';
import { LoadingScreen } from './screens/Startup/LoadingScreen';
import type { Services } from './services/types';
import { useAppSelector } from './store/hooks';
import { selectLanguage } from './store/selectors/sessionSelectors';

/** The store stays above the error boundary, so a restart loses no unsaved change. */
function LoadedApp({ hasInvalidValues }: { hasInvalidValues: boolean }): ReactElement {
  const language = useAppSelector(selectLanguage);
  const theme = useAppSelector(state => state.settings.theme);
  const { device } = useServices();
  const [restartCount, setRestartCount] = useState(0);
  useEffect(() => device.setTheme(theme), [device, theme]);
  return (
    <AppearanceProvider language={language} theme={theme}>
      <ErrorBoundary
        key={restartCount}
        fallback={
          <FailureScreen failure="crash" onRetry={() => setRestartCount(restartCount + 1)} />
        }
      >
        <AppNavigation isLaunch={restartCount === 0} hasInvalidValues={hasInvalidValues} />
      </ErrorBoundary>
    </AppearanceProvider>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  const { startup, deviceLanguage, retryLoad } = useAppStartup(services);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            {startup.status === 'loaded' ? (
              <Provider store={startup.store}>
                <LoadedApp hasInvalidValues={startup.hasInvalidValues} />
              </Provider>
            ) : (
              <AppearanceProvider language={deviceLanguage} theme="system">
                {startup.status === 'loading' ? (
                  <LoadingScreen />
                ) : (
                  <FailureScreen failure={startup.status} onRetry={retryLoad} />
                )}
              </AppearanceProvider>
            )}
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
