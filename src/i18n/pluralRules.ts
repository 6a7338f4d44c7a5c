/**
 * Hermes has no `Intl.PluralRules`, and i18next then applies the English rule to every language.
 * This class covers the app's four languages.
 */
export class PluralRules {
  private readonly language: string;

  constructor(language: string) {
    this.language = language;
  }

  select(count: number): 'one' | 'other' {
    const isSingular = this.language === 'fr' ? count < 2 : count === 1;
    return isSingular ? 'one' : 'other';
  }

  resolvedOptions(): { pluralCategories: string[] } {
    return { pluralCategories: ['one', 'other'] };
  }
}

export function installPluralRules(): void {
  if (!('PluralRules' in Intl)) Object.assign(Intl, { PluralRules });
}
