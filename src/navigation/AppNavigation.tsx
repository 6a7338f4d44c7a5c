import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { OverlayProvider } from '../components/overlay/OverlayProvider';
import { ToastProvider } from '../components/overlay/ToastProvider';
import { StorageAlerts } from '../components/StorageAlerts';
import { useColors, useIsDark } from '../hooks/useTheme';
import { RootNavigator } from './RootNavigator';

interface AppNavigationProps {
  /** False after a restart from the error screen, which must not repeat the launch's link or message. */
  isLaunch: boolean;
  hasInvalidValues: boolean;
}

/** The screens, with the sheets, dialogs and toasts that open over them. */
export function AppNavigation({ isLaunch, hasInvalidValues }: AppNavigationProps): ReactElement {
  const colors = useColors();
  const isDark = useIsDark();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );
  return (
    <NavigationContainer theme={theme}>
      <ToastProvider>
        <OverlayProvider>
          <StorageAlerts hasInvalidValues={isLaunch && hasInvalidValues}>
            {/* The launch link would replace the report of damaged data, which shows only once. */}
            <RootNavigator shouldOpenLaunchLink={isLaunch && !hasInvalidValues} />
          </StorageAlerts>
        </OverlayProvider>
      </ToastProvider>
    </NavigationContainer>
  );
}
