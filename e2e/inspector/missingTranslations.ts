import { en } from '../../src/i18n/en';
import { listShownElements, quoteText } from './elements';
import type { TextRun } from './textRuns';

// i18next shows the key of a missing text, and the `{{placeholder}}` of a missing value.
const TRANSLATION_KEY = new RegExp(`\\b(${Object.keys(en).join('|')})\\.[a-z]\\w+`);
const MISSING_VALUE = /\{\{|\bundefined\b|\bNaN\b|\[object Object\]/;

export function findMissingTranslations(textRuns: TextRun[]): string[] {
  const texts = [
    ...textRuns.map(({ node }) => node.data),
    ...listShownElements('[aria-label]').map(element => element.ariaLabel ?? ''),
    ...listShownElements<HTMLInputElement>('input').map(input => input.placeholder),
  ];
  return texts
    .filter(text => TRANSLATION_KEY.test(text) || MISSING_VALUE.test(text))
    .map(text => `missing translation: ${quoteText(text)}`);
}
