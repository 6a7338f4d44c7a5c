import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useFormatter } from '../../hooks/useFormatter';
import { useColors } from '../../hooks/useTheme';

/** As high as the two plans that replace it. */
export function LoadingProducts(): ReactElement {
  const colors = useColors();
  const { t } = useFormatter();
  return (
    <Card accessible role="progressbar" aria-label={t('paywall.loadingPrices')} style={styles.card}>
      <ActivityIndicator color={colors.primary} aria-hidden />
      <AppText variant="note" color="textMuted" isCentered>
        {t('paywall.loadingPrices')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { minHeight: 150, justifyContent: 'center' } });
