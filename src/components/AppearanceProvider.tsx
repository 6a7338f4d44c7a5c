import { useEffect, useMemo, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo, useColorScheme, useWindowDimensions } from 'react-native';
import type { Language } from '../domain/language';
import type { ThemeSetting } from '../domain/settings';
import { ReduceMotionContext } from '../hooks/useReduceMotion';
import { createLayout, LayoutContext } from '../hooks/useLayout';
import { IsDarkContext } from '../hooks/useTheme';
import { getI18n } from '../i18n/getI18n';

function useSystemReduceMotion(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);
  return isMotionReduced;
}

interface AppearanceProviderProps {
  language: Language;
  theme: ThemeSetting;
  children: ReactNode;
}

/** Provides the language, the colours, the layout and the Reduce Motion setting. */
export function AppearanceProvider({
  language,
  theme,
  children,
}: AppearanceProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const isMotionReduced = useSystemReduceMotion();
  const windowSize = useWindowDimensions();
  const layout = useMemo(() => createLayout(windowSize), [windowSize]);
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';
  return (
    <I18nextProvider i18n={getI18n(language)}>
      <IsDarkContext value={isDark}>
        <ReduceMotionContext value={isMotionReduced}>
          <LayoutContext value={layout}>{children}</LayoutContext>
        </ReduceMotionContext>
      </IsDarkContext>
    </I18nextProvider>
  );
}
