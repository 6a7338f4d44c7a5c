import { weakMapMemoize } from '@reduxjs/toolkit';
import { createInstance } from 'i18next';
import type { i18n } from 'i18next';
import type { Language } from '../domain/language';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { installPluralRules } from './pluralRules';

/** Each language in its own words, as a language picker shows it. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  es: 'Español',
  de: 'Deutsch',
};

/** One ready instance per language, so the stored setting is the only language state. */
export const getI18n = weakMapMemoize((language: Language): i18n => {
  installPluralRules();
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: {
      en: { translation: en },
      fr: { translation: fr },
      es: { translation: es },
      de: { translation: de },
    },
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
});
