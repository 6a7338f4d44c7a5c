import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import type { IngredientAmount } from '../../domain/catalogue';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../store/hooks';
import { selectExcludedIngredientIds } from '../../store/selectors/recipeSelectors';

export function DietConflictNotice({
  amounts,
}: {
  amounts: IngredientAmount[];
}): ReactElement | null {
  const { t, getIngredientName } = useFormatter();
  const excludedIds = useAppSelector(selectExcludedIngredientIds);
  const conflictingIds = amounts
    .map(amount => amount.ingredientId)
    .filter(id => excludedIds.has(id));
  if (conflictingIds.length === 0) return null;
  return (
    <Notice
      message={t('meal.dietConflictDetail', {
        ingredients: conflictingIds.map(getIngredientName).join(', '),
      })}
    />
  );
}
