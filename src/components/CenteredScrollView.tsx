import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useContentStyle } from './Screen';

/** Centres short content in the screen, and scrolls when large text makes it taller. */
export function CenteredScrollView({ children }: { children: ReactNode }): ReactElement {
  const contentStyle = useContentStyle();
  return (
    <ScrollView contentContainerStyle={[contentStyle, styles.centered]}>{children}</ScrollView>
  );
}

const styles = StyleSheet.create({ centered: { flexGrow: 1, justifyContent: 'center' } });
