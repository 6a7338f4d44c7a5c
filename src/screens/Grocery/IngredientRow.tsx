import { memo } from 'react';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { IngredientAmountText } from '../../components/meals/IngredientAmountText';
import type { DateKey } from '../../domain/dates';
import type { GroceryRow } from '../../domain/grocery';
import { useFormatter } from '../../hooks/useFormatter';
import { useOverlay } from '../../hooks/useOverlay';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectTickedGrams } from '../../store/selectors/grocerySelectors';
import { toggleGroceryTick } from '../../store/slices/planSlice';
import { formatMissingAmount, formatRowAmount } from './groceryText';
import { GroceryRowLayout } from './GroceryRowLayout';
import { IngredientSheet } from './IngredientSheet';

interface IngredientRowProps {
  row: GroceryRow;
  weekStart: DateKey;
  isEditable: boolean;
}

export const IngredientRow = memo(function IngredientRow({
  row,
  weekStart,
  isEditable,
}: IngredientRowProps): ReactElement {
  const { ingredientId, grams } = row;
  const formatter = useFormatter();
  const { getIngredientName, formatGroceryAmount, formatPrice } = formatter;
  const dispatch = useAppDispatch();
  const { openOverlay } = useOverlay();
  const tickedGrams = useAppSelector(state => selectTickedGrams(state, weekStart, ingredientId));

  const name = getIngredientName(ingredientId);
  const note = formatMissingAmount(row, tickedGrams, formatter);

  return (
    <GroceryRowLayout
      name={name}
      spokenLabel={[name, formatRowAmount(row, formatter), note].filter(Boolean).join(', ')}
      isTicked={tickedGrams !== undefined}
      isEditable={isEditable}
      note={note}
      onToggle={() => dispatch(toggleGroceryTick({ weekStart, ingredientId, grams }))}
      onOpenOptions={() => openOverlay(<IngredientSheet row={row} />)}
    >
      <IngredientAmountText amount={row} formatWeight={formatGroceryAmount} />
      <AppText variant="caption" color="textMuted">
        {formatPrice(row.costEur)}
      </AppText>
    </GroceryRowLayout>
  );
});
