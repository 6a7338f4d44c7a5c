import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { listRowStyles } from '../../components/ListRow';
import { MealSummary } from '../../components/meals/MealSummary';
import { Section } from '../../components/Section';
import { spacing } from '../../constants/spacing';
import type { DaySummary } from '../../domain/daySummary';
import type { PlanEntry } from '../../domain/planEntry';
import { useFormatter } from '../../hooks/useFormatter';

export function PreviewDay({
  day,
  newEntries,
}: {
  day: DaySummary;
  newEntries: PlanEntry[];
}): ReactElement {
  const { t, formatWeekday, formatIntake } = useFormatter();
  const getCaption = (entry: PlanEntry): string => {
    const slotName = t(`slots.${entry.slot}`);
    return newEntries.includes(entry) ? slotName : `${slotName} · ${t('fill.alreadyPlanned')}`;
  };
  return (
    <View style={styles.day}>
      <Section
        title={formatWeekday(day.date)}
        accessory={
          <AppText variant="label" color={day.proteinStatus === 'under' ? 'warning' : 'primary'}>
            {formatIntake(day.planned)}
          </AppText>
        }
      >
        <ListGroup>
          {day.entries.map(entry => (
            <View key={entry.id} accessible style={[listRowStyles.row, styles.entry]}>
              <MealSummary meal={entry} caption={getCaption(entry)} />
            </View>
          ))}
        </ListGroup>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { marginTop: spacing.sm },
  entry: { paddingHorizontal: 8, paddingVertical: 8 },
});
