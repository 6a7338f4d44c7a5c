import type { TFunction } from 'i18next';
import type { Language } from '../domain/language';
import type { NumberRule } from '../domain/numberInput';
import type { Intake } from '../domain/planEntry';
import { roundNumber } from '../domain/rounding';
import { countPieces } from '../domain/scaling';

const NO_BREAK_SPACE = '\u00a0';
const MINUS_SIGN = '\u2212';

/** Each function takes unrounded values and rounds once. */
export interface NumberFormatter {
  formatInteger: (value: number) => string;
  /** Up to two decimals. */
  formatDecimal: (value: number) => string;
  /** As `formatDecimal`, without digit grouping: a backspace would turn "3,000" into 3.00. */
  formatInputValue: (value: number) => string;
  formatKcal: (kcal: number) => string;
  formatSignedKcal: (kcal: number) => string;
  formatGrams: (grams: number) => string;
  /** As `formatGrams`, but "<1 g" in place of "0 g". */
  formatIngredientGrams: (grams: number) => string;
  /** As `formatIngredientGrams`, but in kilograms from 1000 g. */
  formatGroceryAmount: (grams: number) => string;
  /** "(about 3)", or null for an ingredient that is not counted in pieces. */
  formatPieces: (grams: number, gramsPerPiece: number | undefined) => string | null;
  formatProtein: (grams: number) => string;
  formatIntake: (intake: Intake) => string;
  formatPortions: (scale: number) => string;
  formatBodyWeight: (kg: number) => string;
  formatWeightChange: (kg: number) => string;
  formatPrice: (eur: number) => string;
  formatDuration: (minutes: number) => string;
  formatRangeError: (rule: NumberRule) => string;
}

function createRoundingFormat(
  language: Language,
  minimumFractionDigits: number,
  maximumFractionDigits: number,
  options: Intl.NumberFormatOptions = {},
): (value: number) => string {
  const format = new Intl.NumberFormat(language, {
    ...options,
    minimumFractionDigits,
    maximumFractionDigits,
  });
  // Literata has no narrow no-break space, which French uses between digit groups.
  return value =>
    format.format(roundNumber(value, maximumFractionDigits)).replace(/\u202f/g, NO_BREAK_SPACE);
}

function appendUnit(value: string, unit: string): string {
  return `${value}${NO_BREAK_SPACE}${unit}`;
}

// Hermes on iOS lacks the `signDisplay` option.
function getSignPrefix(value: number): string {
  if (value === 0) return '';
  return value > 0 ? '+' : MINUS_SIGN;
}

export function createNumberFormatter(language: Language, t: TFunction): NumberFormatter {
  const formatInteger = createRoundingFormat(language, 0, 0);
  const formatDecimal = createRoundingFormat(language, 0, 2);
  const formatOneDecimal = createRoundingFormat(language, 1, 1);
  const formatOneOrTwoDecimals = createRoundingFormat(language, 1, 2);

  const formatKcal = (kcal: number): string => appendUnit(formatInteger(kcal), 'kcal');
  const formatGrams = (grams: number): string => appendUnit(formatInteger(grams), 'g');
  const formatBodyWeight = (kg: number): string => appendUnit(formatOneOrTwoDecimals(kg), 'kg');
  const formatProtein = (grams: number): string =>
    t('units.proteinAmount', { grams: formatGrams(grams) });
  const formatIngredientGrams = (grams: number): string =>
    roundNumber(grams) === 0 ? `<${formatGrams(1)}` : formatGrams(grams);

  return {
    formatInteger,
    formatDecimal,
    formatInputValue: createRoundingFormat(language, 0, 2, { useGrouping: false }),
    formatKcal,
    formatGrams,
    formatIngredientGrams,
    formatProtein,
    formatBodyWeight,
    formatPrice: createRoundingFormat(language, 2, 2, { style: 'currency', currency: 'EUR' }),
    formatSignedKcal: kcal => getSignPrefix(kcal) + formatKcal(Math.abs(kcal)),
    formatIntake: ({ kcal, protein }) => `${formatKcal(kcal)} · ${formatProtein(protein)}`,
    formatPortions: scale => t('units.portions', { count: roundNumber(scale, 1) }),
    formatGroceryAmount: grams =>
      roundNumber(grams) < 1000
        ? formatIngredientGrams(grams)
        : appendUnit(formatOneDecimal(grams / 1000), 'kg'),
    formatPieces: (grams, gramsPerPiece) => {
      const pieceCount = countPieces(grams, gramsPerPiece);
      if (pieceCount === null) return null;
      const wholePart = pieceCount < 1 ? '' : formatInteger(Math.floor(pieceCount));
      return t('units.pieces', { pieces: wholePart + (Number.isInteger(pieceCount) ? '' : '½') });
    },
    formatWeightChange: kg => {
      const roundedKg = roundNumber(kg, 2);
      return getSignPrefix(roundedKg) + formatBodyWeight(Math.abs(roundedKg));
    },
    formatRangeError: ({ min, max, decimalCount }) =>
      t(decimalCount === 0 ? 'validation.wholeNumberRange' : 'validation.numberRange', {
        min: formatInteger(min),
        max: formatInteger(max),
      }),
    formatDuration: totalMinutes => {
      if (totalMinutes < 90) return t('units.minutes', { minutes: totalMinutes });
      const hours = t('units.hours', { hours: Math.floor(totalMinutes / 60) });
      const minutes = totalMinutes % 60;
      return minutes === 0 ? hours : `${hours} ${t('units.minutes', { minutes })}`;
    },
  };
}
