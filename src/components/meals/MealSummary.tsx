import type { ReactElement, ReactNode } from 'react';
import { catalogue } from '../../data/catalogue';
import { calculateIntake } from '../../domain/planEntry';
import type { Meal } from '../../domain/planEntry';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import type { Formatter } from '../../i18n/getFormatter';
import { AppText } from '../AppText';
import { Column } from '../Flex';
import { MealThumbnail } from './MealThumbnail';

function formatServing(meal: Meal, { formatPortions, getIngredientName }: Formatter): string[] {
  if (meal.kind === 'quick') return [];
  const boosters = catalogue.recipesById.get(meal.recipeId)?.boosters ?? [];
  const boosterNames = boosters
    .filter(booster => meal.boosterIds.includes(booster.id))
    .map(booster => `+\u00a0${getIngredientName(booster.ingredientId)}`);
  return meal.scale === 1 ? boosterNames : [formatPortions(meal.scale), ...boosterNames];
}

/** The spoken form of `MealSummary`. */
export function describeMeal(meal: Meal, formatter: Formatter): string {
  const intake = formatter.formatIntake(calculateIntake([meal], catalogue));
  return [formatter.getMealName(meal), ...formatServing(meal, formatter), intake].join(', ');
}

interface MealSummaryProps {
  meal: Meal;
  /** Precedes the portions and boosters, such as the slot's name. */
  caption?: string;
  /** Shown under the figures. */
  children?: ReactNode;
}

/** A thumbnail beside the meal's name and figures, for use inside a row. */
export function MealSummary({ meal, caption, children }: MealSummaryProps): ReactElement {
  const formatter = useFormatter();
  const { isLargeText, isNarrow } = useLayout();
  const captions = [...(caption === undefined ? [] : [caption]), ...formatServing(meal, formatter)];
  return (
    <>
      {!isLargeText && <MealThumbnail meal={meal} size={isNarrow ? 44 : 58} />}
      <Column fill>
        {captions.length > 0 && (
          <AppText variant="caption" color="textMuted">
            {captions.join(' · ')}
          </AppText>
        )}
        <AppText variant={isNarrow ? 'label' : 'bodyStrong'}>{formatter.getMealName(meal)}</AppText>
        <AppText variant="caption" color="textMuted">
          {formatter.formatIntake(calculateIntake([meal], catalogue))}
        </AppText>
        {children}
      </Column>
    </>
  );
}
