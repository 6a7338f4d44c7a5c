import { useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import type { Language } from '../domain/language';
import type { ThemeSetting } from '../domain/settings';
import { ReduceMotionContext } from '../hooks/useReduceMotion';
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

/** Provides the language, the colours and the Reduce Motion setting. */
export function AppearanceProvider({
  language,
  theme,
  children,
}: AppearanceProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const isMotionReduced = useSystemReduceMotion();
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';
  return (
    <I18nextProvider i18n={getI18n(language)}>
      <IsDarkContext value={isDark}>
        <ReduceMotionContext value={isMotionReduced}>{children}</ReduceMotionContext>
      </IsDarkContext>
    </I18nextProvider>
  );
}
