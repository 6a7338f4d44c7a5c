import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { catalogue } from '../../data/catalogue';
import type { IngredientAmount } from '../../domain/catalogue';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../AppText';

interface IngredientAmountTextProps {
  amount: IngredientAmount;
  formatWeight: (grams: number) => string;
  /** Puts the piece count first, so that the weights of a right-aligned column line up. */
  isRightAligned: boolean;
  isMuted?: boolean;
}

/** "150 g (about 3)", with the weight in bold. */
export function IngredientAmountText({
  amount,
  formatWeight,
  isRightAligned,
  isMuted,
}: IngredientAmountTextProps): ReactElement {
  const { formatPieces } = useFormatter();
  const { maxNameScale } = useLayout();
  const pieces = formatPieces(
    amount.grams,
    catalogue.ingredientsById.get(amount.ingredientId)?.gramsPerPiece,
  );
  return (
    <View style={[styles.amount, isRightAligned && styles.reversed]}>
      <AppText
        variant="bodyStrong"
        color={isMuted ? 'textMuted' : 'text'}
        maxFontSizeMultiplier={maxNameScale}
      >
        {formatWeight(amount.grams)}
      </AppText>
      {pieces !== null && (
        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={maxNameScale}>
          {pieces}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  amount: { flexDirection: 'row', alignItems: 'baseline', columnGap: 5 },
  // The margin keeps it at the right edge when large text moves it to a line of its own.
  reversed: { flexDirection: 'row-reverse', marginLeft: 'auto' },
});
