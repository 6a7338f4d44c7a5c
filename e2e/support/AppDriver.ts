import type { Locator, Page } from 'playwright-core';
import type { ScenarioName } from '../../dev/scenarios';
import { catalogue } from '../../src/data/catalogue';
import type { Language } from '../../src/domain/language';
import { getFormatter } from '../../src/i18n/getFormatter';
import type { Formatter } from '../../src/i18n/getFormatter';

type Role = 'button' | 'checkbox' | 'radio' | 'switch' | 'tab' | 'textbox';
export type Tab = 'explore' | 'favourites' | 'plan' | 'grocery' | 'me';

/** The URL parameters that dev/preview/previewOptions.ts reads. */
export type PreviewParameters = { scenario?: ScenarioName } & Record<string, string>;

/** A Tuesday. The preview's clock starts here on every load. */
export const TODAY = '2027-01-12';
export const TOMORROW = '2027-01-13';
export const START_TIME = `${TODAY}T08:00`;

/** Matches any value in a text that is passed to a locator method. */
export const WILDCARD = '\u{E000}';

function createPattern(text: string): string {
  return text
    .replace(/[.*+?^${}()|[\]\\]/g, '\\$&')
    .replace(/\s/g, '\\s')
    .replaceAll('\u00ad', '\u00ad?')
    .replaceAll(WILDCARD, '.+');
}

/** Operates the app as a user does, by the labels of one language. */
export class AppDriver {
  readonly formatter: Formatter;
  readonly t: Formatter['t'];

  constructor(
    readonly page: Page,
    language: Language,
  ) {
    this.formatter = getFormatter(language);
    this.t = this.formatter.t;
  }

  async launchApp(previewUrl: string, parameters: PreviewParameters): Promise<void> {
    const { language } = this.formatter;
    const query = new URLSearchParams({
      language,
      now: START_TIME,
      insets: 'phone',
      ...parameters,
    });
    await this.page.goto(`${previewUrl}?${query.toString()}`);
  }

  getRecipeTitle(recipeId: string): string {
    const recipe = catalogue.recipesById.get(recipeId);
    if (!recipe) throw new Error(`The catalogue lacks recipeId "${recipeId}"`);
    return this.formatter.getRecipeTitle(recipe);
  }

  /** The controls named `label`, or `label` followed by a comma and details. */
  findControls(label: string, role: Role = 'button'): Locator {
    return this.page.getByRole(role, { name: new RegExp(`^${createPattern(label)}(,|$)`) });
  }

  /** The last shown element that contains `text`. A sheet or a toast follows its screen. */
  findText(text: string): Locator {
    return this.page
      .getByText(new RegExp(createPattern(text)))
      .filter({ visible: true })
      .last();
  }

  /** Taps the last match, which is the sheet's when the screen under it has one too. */
  tapControl(label: string, role: Role = 'button'): Promise<void> {
    return this.findControls(label, role).last().click();
  }

  tapFirstControl(label: string, role: Role = 'button'): Promise<void> {
    return this.findControls(label, role).first().click();
  }

  fillField(label: string, text: string): Promise<void> {
    return this.findControls(label, 'textbox').last().fill(text);
  }

  openTab(tab: Tab): Promise<void> {
    return this.tapControl(this.t(`tabs.${tab}`), 'tab');
  }

  /** Taps the button named `label`, and passes a file of `contents` to its file picker. */
  async pickFile(label: string, contents: string): Promise<void> {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tapControl(label),
    ]);
    await fileChooser.setFiles({
      name: 'backup.json',
      mimeType: 'application/json',
      buffer: Buffer.from(contents),
    });
  }
}
