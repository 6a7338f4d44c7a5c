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
  return (
    <SummaryCard>
      <Row wrap spread style={styles.figures}>
        <Column accessible>
          <AppText variant="caption" color="onSummaryMuted">
            {t('grocery.estimatedTotal')}
          </AppText>
          <AppText variant="title" color="onSummary">
            {formatPrice(list.totalEur)}
          </AppText>
        </Column>
        <Column accessible style={[styles.counts, !isLargeText && styles.alignedRight]}>
          <AppText variant="caption" color="onSummaryMuted">
            {t('common.mealCount', { count: mealCount })}
          </AppText>
          <AppText variant="caption" color="onSummaryMuted">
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
  counts: { flexGrow: 1, maxWidth: '100%' },
  alignedRight: { alignItems: 'flex-end' },
});
