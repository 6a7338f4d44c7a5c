import { useState } from 'react';
import { parseNumberInput } from '../domain/numberInput';
import type { NumberRule } from '../domain/numberInput';
import type { Formatter } from '../i18n/getFormatter';
import { useFormatter } from './useFormatter';

export interface NumberInput {
  rule: NumberRule;
  text: string;
  setText: (text: string) => void;
  /** Null while `text` is invalid. */
  value: number | null;
  isChanged: boolean;
  /** The allowed range, once `validate` has seen invalid text. */
  error: string | null;
  /** Returns `value`, and shows the error when it is null. */
  validate: () => number | null;
}

export function formatRangeError(rule: NumberRule, { t, formatInteger }: Formatter): string {
  const range = { min: formatInteger(rule.min), max: formatInteger(rule.max) };
  return rule.decimalCount === 0
    ? t('validation.wholeNumberRange', range)
    : t('validation.numberRange', range);
}

export function useNumberInput(rule: NumberRule, initialValue?: number): NumberInput {
  const formatter = useFormatter();
  const [typedText, setTypedText] = useState<string | null>(null);
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const initialText = initialValue === undefined ? '' : formatter.formatDecimal(initialValue);
  const text = typedText ?? initialText;
  const value = parseNumberInput(text, rule);

  return {
    rule,
    text,
    value,
    isChanged: text !== initialText,
    error: isErrorVisible && value === null ? formatRangeError(rule, formatter) : null,
    setText: newText => {
      setTypedText(newText);
      setIsErrorVisible(false);
    },
    validate: () => {
      setIsErrorVisible(true);
      return value;
    },
  };
}
