import type { ReactElement } from 'react';
import { catalogue } from '../../data/catalogue';
import type { IngredientAmount } from '../../domain/catalogue';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../AppText';

interface IngredientAmountTextProps {
  amount: IngredientAmount;
  formatWeight: (grams: number) => string;
}

/** "150 g (about 3)", with the weight in bold. */
export function IngredientAmountText({
  amount,
  formatWeight,
}: IngredientAmountTextProps): ReactElement {
  const { formatPieces } = useFormatter();
  const pieces = formatPieces(
    amount.grams,
    catalogue.ingredientsById.get(amount.ingredientId)?.gramsPerPiece,
  );
  return (
    <AppText variant="bodyStrong">
      {formatWeight(amount.grams)}
      {pieces !== null && <AppText variant="caption" color="textMuted">{` ${pieces}`}</AppText>}
    </AppText>
  );
}
