import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useCardStyles } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { DietConflictLabel } from '../../components/meals/DietConflictLabel';
import { describeMeal, MealSummary } from '../../components/meals/MealSummary';
import { QuickEntrySheet } from '../../components/plan/QuickEntrySheet';
import { RoundTick } from '../../components/RoundTick';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, spacing } from '../../constants/spacing';
import { catalogue } from '../../data/catalogue';
import { hasExcludedIngredient } from '../../domain/diet';
import { getMealAmounts } from '../../domain/planEntry';
import type { PlanEntry } from '../../domain/planEntry';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useEntryCaption } from '../../hooks/useEntryCaption';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { useOverlay } from '../../hooks/useOverlay';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSelectedWeekEntries } from '../../store/selectors/planSelectors';
import { selectExcludedIngredientIds } from '../../store/selectors/recipeSelectors';
import { setEntryCooked } from '../../store/thunks/cookingThunks';
import { EntryMenuSheet } from './EntryMenuSheet';

interface EntryCardProps {
  entry: PlanEntry;
  isEditable: boolean;
}

export const EntryCard = memo(function EntryCard({
  entry,
  isEditable,
}: EntryCardProps): ReactElement {
  const cardStyles = useCardStyles();
  const formatter = useFormatter();
  const { t } = formatter;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { openOverlay } = useOverlay();
  const { isLargeText } = useLayout();
  const excludedIds = useAppSelector(selectExcludedIngredientIds);

  const name = formatter.getMealName(entry);
  const caption = useEntryCaption(entry, useAppSelector(selectSelectedWeekEntries));
  const hasDietConflict = hasExcludedIngredient(getMealAmounts(entry, catalogue), excludedIds);

  const openEntry = (): void => {
    if (entry.kind === 'quick')
      return openOverlay(<QuickEntrySheet date={entry.date} entry={entry} />);
    navigation.navigate('MealDetail', {
      recipeId: entry.recipeId,
      entry: { id: entry.id, date: entry.date },
    });
  };

  return (
    <View style={[cardStyles.surface, !isLargeText && styles.row]}>
      <Touchable
        label={[caption, describeMeal(entry, formatter), hasDietConflict && t('meal.dietConflict')]
          .filter(Boolean)
          .join(', ')}
        disabled={entry.kind === 'quick' && !isEditable}
        onPress={openEntry}
        style={[styles.row, styles.summary, !isLargeText && styles.besideButtons]}
      >
        <MealSummary meal={entry} caption={caption}>
          {hasDietConflict && <DietConflictLabel />}
        </MealSummary>
      </Touchable>
      <View style={[styles.row, styles.buttons]}>
        <Touchable
          role="checkbox"
          label={
            entry.kind === 'quick'
              ? t('plan.eatenEntry', { name })
              : t('plan.cookedEntry', { name })
          }
          aria-checked={entry.cooked}
          disabled={!isEditable}
          onPress={() => dispatch(setEntryCooked(entry, !entry.cooked))}
          style={[styles.tick, !isEditable && styles.disabled]}
        >
          <RoundTick isTicked={entry.cooked} />
          {isLargeText && (
            <AppText variant="label" color="textMuted" maxFontSizeMultiplier={1.5}>
              {entry.kind === 'quick' ? t('plan.eatenMark') : t('meal.cooked')}
            </AppText>
          )}
        </Touchable>
        {isEditable && (
          <IconButton
            icon="ellipsis-vertical"
            variant="plain"
            label={t('common.optionsFor', { name })}
            onPress={() => openOverlay(<EntryMenuSheet entry={entry} />)}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flexGrow: 1, flexShrink: 1, gap: spacing.sm, padding: 8 },
  besideButtons: { paddingRight: 0 },
  buttons: { justifyContent: 'space-between' },
  tick: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
  },
  disabled: { opacity: 0.5 },
});
