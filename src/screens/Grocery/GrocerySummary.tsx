import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { SummaryCard } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Column, Row } from '../../components/Flex';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { useAppSelector } from '../../store/hooks';
import { countSectionItems, selectTickedCount } from '../../store/selectors/grocerySelectors';
import type { GroceryList } from '../../store/selectors/grocerySelectors';
import { selectSelectedWeekEntries } from '../../store/selectors/planSelectors';

export function GrocerySummary({ list }: { list: GroceryList }): ReactElement {
  const { t, formatPrice } = useFormatter();
  const { isLargeText } = useLayout();
  const mealCount = useAppSelector(
    state => selectSelectedWeekEntries(state).filter(entry => entry.kind === 'recipe').length,
  );
  const tickedCount = useAppSelector(state =>
    list.sections.reduce((sum, section) => sum + selectTickedCount(state, section), 0),
  );
  const itemCount = list.sections.reduce((sum, section) => sum + countSectionItems(section), 0);
  const countStyle = !isLargeText && styles.alignedRight;
  return (
    <SummaryCard>
      <Row style={isLargeText ? styles.stackedFigures : styles.figures}>
        <Column accessible>
          <AppText variant="caption" color="onSummaryMuted">
            {t('grocery.estimatedTotal')}
          </AppText>
          <AppText variant="title" color="onSummary">
            {formatPrice(list.totalEur)}
          </AppText>
        </Column>
        <Column accessible fill={!isLargeText}>
          <AppText variant="caption" color="onSummaryMuted" style={countStyle}>
            {t('common.mealCount', { count: mealCount })}
          </AppText>
          <AppText variant="caption" color="onSummaryMuted" style={countStyle}>
            {t('grocery.tickedCount', { done: tickedCount, count: itemCount })}
          </AppText>
        </Column>
      </Row>
      <ProgressBar
        fraction={tickedCount / Math.max(1, itemCount)}
        color="onSummaryAccent"
        trackColor="summaryTrack"
        height={8}
      />
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end' },
  stackedFigures: { flexDirection: 'column', alignItems: 'stretch' },
  alignedRight: { textAlign: 'right' },
});
