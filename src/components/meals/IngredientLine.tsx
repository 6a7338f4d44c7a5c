import type { ReactElement } from 'react';
import type { IngredientAmount } from '../../domain/catalogue';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../AppText';
import { listRowStyles } from '../ListRow';
import { Row } from '../Flex';
import { IngredientAmountText } from './IngredientAmountText';

/** An ingredient's name opposite its grams, for use inside a row. */
export function IngredientLine({ amount }: { amount: IngredientAmount }): ReactElement {
  const { getIngredientName, formatIngredientGrams } = useFormatter();
  const { isLargeText, maxNameScale } = useLayout();
  return (
    <Row fill wrap={isLargeText} spread style={listRowStyles.texts}>
      <AppText maxFontSizeMultiplier={maxNameScale} style={listRowStyles.label}>
        {getIngredientName(amount.ingredientId)}
      </AppText>
      <IngredientAmountText amount={amount} formatWeight={formatIngredientGrams} isRightAligned />
    </Row>
  );
}
