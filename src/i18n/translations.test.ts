import { LANGUAGES } from '../domain/language';
import type { Language } from '../domain/language';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { getI18n } from './getI18n';

const TRANSLATIONS = { en, fr, es, de };

/** Returns `[dotted key, text]` for every text in `node`. */
function flattenTexts(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function getVariablesByKey(language: Language): Record<string, string[]> {
  return Object.fromEntries(
    flattenTexts(TRANSLATIONS[language]).map(([key, text]) => [
      key,
      (text.match(/{{.*?}}/g) ?? []).sort(),
    ]),
  );
}

function findMatchingKeys(language: Language, pattern: RegExp): string[] {
  return flattenTexts(TRANSLATIONS[language])
    .filter(([, text]) => pattern.test(text))
    .map(([key]) => key);
}

/** Bypasses the instance cache, so that a test can change resources or globals. */
function createUncachedI18n(language: Language): ReturnType<typeof getI18n> {
  getI18n.clearCache();
  return getI18n(language);
}

describe('texts', () => {
  it.each(['fr', 'es', 'de'] as const)('use the English variables and formats in %s', language => {
    expect(getVariablesByKey(language)).toEqual(getVariablesByKey('en'));
  });

  it.each(LANGUAGES)('are never blank in %s', language => {
    expect(findMatchingKeys(language, /^\s*$/)).toEqual([]);
  });

  it.each(LANGUAGES)('contain no U+202F, which the font lacks, in %s', language => {
    expect(findMatchingKeys(language, /\u202f/)).toEqual([]);
  });

  it('have a no-break space before : ? ! % and € in French', () => {
    expect(findMatchingKeys('fr', /[^\u00a0][:?!%€](?!\/\/)/)).toEqual([]);
  });
});

describe('a key that a language lacks', () => {
  it('falls back to English', () => {
    const i18n = createUncachedI18n('de');
    i18n.removeResourceBundle('de', 'translation');
    i18n.addResourceBundle('de', 'translation', { common: { save: de.common.save } });

    expect([i18n.t('common.save'), i18n.t('common.cancel')]).toEqual(['Speichern', 'Cancel']);
  });
});

// French and Spanish have a CLDR "many" category only for millions, which no count in the app reaches.
describe('plurals without Intl.PluralRules, as on Hermes', () => {
  const nativePluralRules = Intl.PluralRules;

  beforeEach(() => {
    Reflect.deleteProperty(Intl, 'PluralRules');
  });

  afterEach(() => {
    Object.assign(Intl, { PluralRules: nativePluralRules });
  });

  it.each([
    ['fr', 0, '0\u00a0portion'],
    ['fr', 1.5, '1,5\u00a0portion'],
    ['fr', 2, '2\u00a0portions'],
    ['es', 1, '1\u00a0ración'],
    ['es', 1.5, '1,5\u00a0raciones'],
    ['de', 0, '0\u00a0Portionen'],
  ] as const)('in %s, a count of %d reads "%s"', (language, count, expectedText) => {
    expect(createUncachedI18n(language).t('units.portions', { count })).toBe(expectedText);
  });
});
