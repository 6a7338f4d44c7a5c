import type { ReactElement, ReactNode } from 'react';
import { catalogue } from '../../data/catalogue';
import { calculateIntake } from '../../domain/planEntry';
import type { Meal } from '../../domain/planEntry';
import { getChosenBoosters } from '../../domain/scaling';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import type { Formatter } from '../../i18n/getFormatter';
import { AppText } from '../AppText';
import { Column } from '../Flex';
import { MealThumbnail } from './MealThumbnail';

/** Undefined at exactly one portion. */
function formatScale(meal: Meal, { formatPortions }: Formatter): string | undefined {
  return meal.kind === 'recipe' && meal.scale !== 1 ? formatPortions(meal.scale) : undefined;
}

/** "+ Basmati rice, Avocados", or undefined without boosters. */
function formatBoosters(meal: Meal, { getIngredientName }: Formatter): string | undefined {
  if (meal.kind === 'quick') return undefined;
  const recipe = catalogue.recipesById.get(meal.recipeId);
  const names = recipe
    ? getChosenBoosters(recipe, meal.boosterIds).map(booster =>
        getIngredientName(booster.ingredientId),
      )
    : [];
  return names.length > 0 ? `+\u00a0${names.join(', ')}` : undefined;
}

/** The spoken form of `MealSummary`. */
export function describeMeal(meal: Meal, formatter: Formatter): string {
  const intake = formatter.formatIntake(calculateIntake([meal], catalogue));
  return [
    formatScale(meal, formatter),
    formatter.getMealName(meal),
    formatBoosters(meal, formatter),
    intake,
  ]
    .filter(Boolean)
    .join(', ');
}

interface MealSummaryProps {
  meal: Meal;
  /** Precedes the portions, such as the slot's name. */
  caption?: string;
  /** Shown under the figures. */
  children?: ReactNode;
}

/** A thumbnail beside the meal's name and figures, for use inside a row. */
export function MealSummary({ meal, caption, children }: MealSummaryProps): ReactElement {
  const formatter = useFormatter();
  const { isLargeText, isNarrow } = useLayout();
  const captions = [caption, formatScale(meal, formatter)].filter(Boolean);
  const boosters = formatBoosters(meal, formatter);
  return (
    <>
      {!isLargeText && <MealThumbnail meal={meal} size={isNarrow ? 44 : 58} />}
      <Column fill>
        {captions.length > 0 && (
          <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.6}>
            {captions.join(' · ')}
          </AppText>
        )}
        <AppText
          variant={isNarrow && !isLargeText ? 'label' : 'bodyStrong'}
          maxFontSizeMultiplier={isNarrow ? 1.45 : 1.6}
        >
          {formatter.getMealName(meal)}
        </AppText>
        {boosters !== undefined && (
          <AppText variant="caption" color="primary" maxFontSizeMultiplier={1.6}>
            {boosters}
          </AppText>
        )}
        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.6}>
          {formatter.formatIntake(calculateIntake([meal], catalogue))}
        </AppText>
        {children}
      </Column>
    </>
  );
}
