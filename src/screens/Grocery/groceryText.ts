import { getMissingGrams } from '../../domain/grocery';
import type { GroceryRow } from '../../domain/grocery';
import type { Formatter } from '../../i18n/getFormatter';
import { selectGroceryList } from '../../store/selectors/grocerySelectors';
import { selectSelectedWeek } from '../../store/selectors/planSelectors';
import { selectSelectedWeekStart, selectToday } from '../../store/selectors/sessionSelectors';
import type { RootState } from '../../store/types';

/** "150 g (about 3)" */
export function formatRowAmount({ grams, ingredient }: GroceryRow, formatter: Formatter): string {
  const pieces = formatter.formatPieces(grams, ingredient.gramsPerPiece);
  const weight = formatter.formatGroceryAmount(grams);
  return pieces === null ? weight : `${weight} ${pieces}`;
}

/** "200 g more" for a row that has grown since it was ticked. */
export function formatMissingAmount(
  { grams }: GroceryRow,
  tickedGrams: number | undefined,
  { t, formatGroceryAmount }: Formatter,
): string | undefined {
  const missingGrams = getMissingGrams(grams, tickedGrams);
  return missingGrams > 0
    ? t('grocery.more', { amount: formatGroceryAmount(missingGrams) })
    : undefined;
}

function formatTickedLine(isTicked: boolean, text: string): string {
  return `${isTicked ? '[x]' : '[ ]'} ${text}`;
}

/** The selected week's list as plain text: the week, the aisles, amounts, ticks and the total. */
export function buildShareText(state: RootState, formatter: Formatter): string {
  const { t, getIngredientName, formatPrice, formatWeekRange } = formatter;
  const { sections, totalEur } = selectGroceryList(state);
  const { tickedGrams, customItems } = selectSelectedWeek(state);

  const formatRow = (row: GroceryRow): string => {
    const line = t('common.labelledValue', {
      label: getIngredientName(row.ingredientId),
      value: formatRowAmount(row, formatter),
    });
    const note = formatMissingAmount(row, tickedGrams[row.ingredientId], formatter);
    return formatTickedLine(row.ingredientId in tickedGrams, note ? `${line}, ${note}` : line);
  };
  const sectionTexts = sections.map(({ aisle, rows, customItemIds }) => {
    const items = customItems.filter(item => customItemIds.includes(item.id));
    const itemLines = items.map(item => formatTickedLine(item.ticked, item.name));
    return [t(`aisles.${aisle}`), ...rows.map(formatRow), ...itemLines].join('\n');
  });

  return [
    t('grocery.shareTitle', {
      week: formatWeekRange(selectSelectedWeekStart(state), selectToday(state)),
    }),
    ...sectionTexts,
    t('common.labelledValue', { label: t('grocery.estimatedTotal'), value: formatPrice(totalEur) }),
  ].join('\n\n');
}
