import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useFormatter } from '../hooks/useFormatter';
import { useColors } from '../hooks/useTheme';

/** A spinner in the centre of its parent, with a spoken name. */
export function LoadingIndicator(): ReactElement {
  const colors = useColors();
  const { t } = useFormatter();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.container}>
      <ActivityIndicator size="large" color={colors.primary} aria-hidden />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, justifyContent: 'center' } });
