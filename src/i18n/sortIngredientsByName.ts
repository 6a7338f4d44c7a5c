import { weakMapMemoize } from '@reduxjs/toolkit';
import { catalogue } from '../data/catalogue';
import type { Ingredient } from '../domain/catalogue';
import { getLocalized } from '../domain/language';
import type { Language } from '../domain/language';

/** All ingredients in the alphabetical order of `language`. Collation runs once per language. */
export const sortIngredientsByName = weakMapMemoize((language: Language): Ingredient[] => {
  const collator = new Intl.Collator(language);
  return [...catalogue.ingredients].sort((first, second) =>
    collator.compare(getLocalized(first.names, language), getLocalized(second.names, language)),
  );
});
