import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LabelledSwitch } from '../../components/LabelledSwitch';
import { Footnote } from '../../components/Footnote';
import { spacing } from '../../constants/spacing';
import { catalogue } from '../../data/catalogue';
import type { IngredientAmount } from '../../domain/catalogue';
import type { DateKey } from '../../domain/dates';
import { getLeftoverDayLimit } from '../../domain/leftovers';
import { useFormatter } from '../../hooks/useFormatter';

interface BatchCookingCardProps {
  /** One date per meal of the batch, starting with the day of cooking. */
  dates: DateKey[];
  batchAmounts: IngredientAmount[];
  isOn: boolean;
  onToggle: () => void;
}

export function BatchCookingCard({
  dates,
  batchAmounts,
  isOn,
  onToggle,
}: BatchCookingCardProps): ReactElement {
  const { t, formatWeekdayList } = useFormatter();
  const dayLimit = getLeftoverDayLimit(batchAmounts, catalogue.ingredientsById);
  return (
    <Card style={styles.card}>
      <LabelledSwitch
        label={t('meal.batchTitle', { days: formatWeekdayList(dates) })}
        isOn={isOn}
        onToggle={onToggle}
      />
      {isOn && (
        <>
          <AppText variant="label" color="primary">
            {t('meal.batchIngredients', { count: dates.length })}
          </AppText>
          <Footnote
            icon="snow-outline"
            message={
              dayLimit === 1 ? t('meal.batchStorageNextDay') : t('meal.batchStorageThreeDays')
            }
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.sm, gap: spacing.xs } });
