import type { ReactElement } from 'react';
import { catalogue } from '../../data/catalogue';
import { isRecipeLocked } from '../../domain/recipeAccess';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectEntry } from '../../store/selectors/planSelectors';
import { selectIsPro } from '../../store/selectors/sessionSelectors';
import { LockedMeal } from '../../components/meals/LockedMeal';
import { UnknownMeal } from '../../components/meals/UnknownMeal';
import { UnlockedMeal } from './UnlockedMeal';

/** Checks the lock itself, whichever screen or link opened it. */
export function MealDetailScreen({ route }: ScreenProps<'MealDetail'>): ReactElement {
  const { recipeId, entry: reference, planDate } = route.params;
  const isPro = useAppSelector(selectIsPro);
  const entry = useAppSelector(state => reference && selectEntry(state, reference));
  const recipe = catalogue.recipesById.get(recipeId);

  if (!recipe) return <UnknownMeal />;
  if (isRecipeLocked(recipe, isPro)) return <LockedMeal recipe={recipe} />;
  return (
    <UnlockedMeal
      key={recipe.id}
      recipe={recipe}
      entry={entry?.kind === 'recipe' ? entry : undefined}
      planDate={planDate}
    />
  );
}
