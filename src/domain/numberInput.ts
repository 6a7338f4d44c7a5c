import { roundNumber } from './rounding';

export interface NumberRule {
  min: number;
  max: number;
  /** 0 makes a whole-number field. Other fields round to this many decimals. */
  decimalCount: number;
  unit: 'kcal' | 'g' | 'kg';
}

export const KCAL_GOAL_RULE: NumberRule = { min: 1200, max: 5000, decimalCount: 0, unit: 'kcal' };
export const PROTEIN_GOAL_RULE: NumberRule = { min: 40, max: 400, decimalCount: 0, unit: 'g' };
export const KCAL_TARGET_RULE: NumberRule = { min: 100, max: 3000, decimalCount: 0, unit: 'kcal' };
export const WEIGHT_RULE: NumberRule = { min: 25, max: 350, decimalCount: 2, unit: 'kg' };
export const QUICK_KCAL_RULE: NumberRule = { min: 1, max: 3000, decimalCount: 0, unit: 'kcal' };
export const QUICK_PROTEIN_RULE: NumberRule = { min: 0, max: 300, decimalCount: 1, unit: 'g' };

const GROUPED_INTEGER = /^[1-9]\d{0,2}([., '’]\d{3})+$/;
const DECIMAL_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;

function parseDigits(digits: string, isWholeNumberField: boolean): number | null {
  if (isWholeNumberField && GROUPED_INTEGER.test(digits)) return Number(digits.replace(/\D/g, ''));
  if (!DECIMAL_NUMBER.test(digits)) return null;
  const value = Number(digits.replace(',', '.'));
  return isWholeNumberField && !Number.isInteger(value) ? null : value;
}

/**
 * Parses a typed number, with a comma or a point as the decimal mark and optionally followed by
 * `rule.unit`. Returns null when `text` is not a number or is outside the range of `rule`.
 */
export function parseNumberInput(text: string, rule: NumberRule): number | null {
  // NFKC maps no-break spaces and full-width digits to ASCII.
  const normalized = text.normalize('NFKC').trim().toLowerCase();
  const digits = normalized.endsWith(rule.unit)
    ? normalized.slice(0, -rule.unit.length)
    : normalized;
  const value = parseDigits(digits.trim(), rule.decimalCount === 0);
  if (value === null || value < rule.min || value > rule.max) return null;
  return roundNumber(value, rule.decimalCount);
}
