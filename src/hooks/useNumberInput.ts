import { useState } from 'react';
import { parseNumberInput } from '../domain/numberInput';
import type { NumberRule } from '../domain/numberInput';
import { useFormatter } from './useFormatter';

export interface NumberInput {
  rule: NumberRule;
  text: string;
  setText: (text: string) => void;
  /** Null while `text` is invalid. */
  value: number | null;
  isChanged: boolean;
  /** The allowed range, once `validateInput` has seen invalid text. */
  error: string | null;
  /** Returns `value`, and shows the error when it is null. */
  validateInput: () => number | null;
}

export function useNumberInput(rule: NumberRule, initialValue?: number): NumberInput {
  const formatter = useFormatter();
  const [typedText, setTypedText] = useState<string | null>(null);
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const initialText = initialValue === undefined ? '' : formatter.formatInputValue(initialValue);
  const text = typedText ?? initialText;
  const value = parseNumberInput(text, rule);

  return {
    rule,
    text,
    value,
    isChanged: text !== initialText,
    error: isErrorVisible && value === null ? formatter.formatRangeError(rule) : null,
    setText: newText => {
      setTypedText(newText);
      setIsErrorVisible(false);
    },
    validateInput: () => {
      setIsErrorVisible(true);
      return value;
    },
  };
}
