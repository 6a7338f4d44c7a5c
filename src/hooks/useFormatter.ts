import { useTranslation } from 'react-i18next';
import { findSupportedLanguage } from '../domain/language';
import { getFormatter } from '../i18n/getFormatter';
import type { Formatter } from '../i18n/getFormatter';

/** `t` and the number, date and catalogue formats for the app's language. */
export function useFormatter(): Formatter {
  const { i18n } = useTranslation();
  return getFormatter(findSupportedLanguage([i18n.language]));
}
