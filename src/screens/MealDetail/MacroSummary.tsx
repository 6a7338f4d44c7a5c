import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SummaryCard } from '../../components/Card';
import { layoutStyles } from '../../components/layoutStyles';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Flex';
import { radius, spacing } from '../../constants/spacing';
import { calculateEnergyShares } from '../../domain/nutrition';
import type { Macros } from '../../domain/nutrition';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { createStylesHook } from '../../hooks/useTheme';

const MACRONUTRIENTS = [
  { key: 'protein', labelKey: 'common.protein' },
  { key: 'carbs', labelKey: 'meal.carbs' },
  { key: 'fat', labelKey: 'meal.fat' },
] as const;

/** Each bar shows its macronutrient's share of the energy. */
export function MacroSummary({ macros, scale }: { macros: Macros; scale: number }): ReactElement {
  const styles = useStyles();
  const { t, formatInteger, formatGrams, formatPortions } = useFormatter();
  const { isLargeText } = useLayout();
  const shares = calculateEnergyShares(macros);
  return (
    <SummaryCard style={styles.card}>
      <Row wrap spread>
        <AppText variant="title" color="onSummary">
          {formatInteger(macros.kcal)}
          <AppText color="onSummaryMuted">{' kcal'}</AppText>
        </AppText>
        <AppText variant="note" color="onSummaryMuted">
          {formatPortions(scale)}
        </AppText>
      </Row>
      <Row gap="xs" style={isLargeText && styles.stacked}>
        {MACRONUTRIENTS.map(({ key, labelKey }) => (
          <View key={key} accessible style={[styles.tile, !isLargeText && layoutStyles.fill]}>
            <View style={isLargeText && styles.inlineTexts}>
              <AppText variant="caption" color="onSummaryMuted">
                {t(labelKey)}
              </AppText>
              <AppText variant="subheading" color="onSummary">
                {formatGrams(macros[key])}
              </AppText>
            </View>
            <ProgressBar fraction={shares[key]} color={key} trackColor="summaryTrack" height={5} />
          </View>
        ))}
      </Row>
    </SummaryCard>
  );
}

const useStyles = createStylesHook(colors => ({
  card: { padding: 14, gap: spacing.xs },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  inlineTexts: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  tile: {
    gap: 2,
    padding: spacing.sm,
    borderRadius: radius.tile,
    backgroundColor: colors.summaryTile,
  },
}));
