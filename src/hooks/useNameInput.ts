import { useState } from 'react';
import { MAX_NAME_LENGTH, parseNameInput } from '../domain/nameInput';
import { useFormatter } from './useFormatter';

export interface NameInput {
  text: string;
  setText: (text: string) => void;
  isChanged: boolean;
  error: string | null;
  /** Returns the cleaned name, or null after showing the error. */
  validateInput: () => string | null;
}

export function useNameInput(initialName = ''): NameInput {
  const { t } = useFormatter();
  const [text, setText] = useState(initialName);
  const [isValidated, setIsValidated] = useState(false);
  const result = parseNameInput(text);

  const getError = (): string | null => {
    if ('name' in result) return null;
    if (result.error === 'tooLong') return t('validation.nameTooLong', { max: MAX_NAME_LENGTH });
    return isValidated ? t('validation.nameEmpty') : null;
  };

  return {
    text,
    setText,
    isChanged: text !== initialName,
    error: getError(),
    validateInput: () => {
      setIsValidated(true);
      return 'name' in result ? result.name : null;
    },
  };
}
