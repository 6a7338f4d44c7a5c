import { useContext } from 'react';
import { I18nContext } from 'react-i18next';
import type { Language } from '../domain/language';
import { getFormatter } from '../i18n/getFormatter';
import type { Formatter } from '../i18n/getFormatter';

/**
 * `t` and the number, date and catalogue formats for the app's language. An instance never changes
 * its language, so this needs none of the subscriptions that `useTranslation` makes.
 */
export function useFormatter(): Formatter {
  const { i18n } = useContext(I18nContext);
  return getFormatter(i18n.language as Language);
}
