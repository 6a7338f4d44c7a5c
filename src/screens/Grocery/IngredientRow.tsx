import { memo } from 'react';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { IngredientAmountText } from '../../components/meals/IngredientAmountText';
import type { DateKey } from '../../domain/dates';
import type { GroceryRow } from '../../domain/grocery';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { useOverlay } from '../../hooks/useOverlay';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectTickedGrams } from '../../store/selectors/grocerySelectors';
import { toggleGroceryTick } from '../../store/slices/planSlice';
import { formatMissingAmount, formatRowAmount } from './groceryText';
import { GroceryRowLayout, useIsRowStacked } from './GroceryRowLayout';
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
  const { maxNameScale } = useLayout();
  const isStacked = useIsRowStacked();
  const dispatch = useAppDispatch();
  const { openOverlay } = useOverlay();
  const tickedGrams = useAppSelector(state => selectTickedGrams(state, weekStart, ingredientId));

  const isTicked = tickedGrams !== undefined;
  const name = getIngredientName(ingredientId);
  const note = formatMissingAmount(row, tickedGrams, formatter);

  return (
    <GroceryRowLayout
      name={name}
      spokenLabel={[name, formatRowAmount(row, formatter), note].filter(Boolean).join(', ')}
      isTicked={isTicked}
      isEditable={isEditable}
      note={note}
      onToggle={() => dispatch(toggleGroceryTick({ weekStart, ingredientId, grams }))}
      onOpenOptions={() => openOverlay(<IngredientSheet row={row} />)}
    >
      <IngredientAmountText
        amount={row}
        formatWeight={formatGroceryAmount}
        isRightAligned={!isStacked}
        isMuted={isTicked && note === undefined}
      />
      <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={maxNameScale}>
        {formatPrice(row.costEur)}
      </AppText>
    </GroceryRowLayout>
  );
});
