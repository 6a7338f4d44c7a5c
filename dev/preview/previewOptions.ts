import { parseISO } from 'date-fns/parseISO';
import { LANGUAGES } from '../../src/domain/language';
import type { Language } from '../../src/domain/language';
import { THEME_SETTINGS } from '../../src/domain/settings';
import type { ThemeSetting } from '../../src/domain/settings';
import { BILLING_MODES } from '../billing.fake';
import type { BillingMode } from '../billing.fake';
import { SCENARIO_NAMES } from '../scenarios';
import type { ScenarioName } from '../scenarios';

const STORAGE_FAULTS = [
  'unreadable',
  'failing-writes',
  'corrupt',
  'newer-version',
  'unresponsive',
] as const;
export type StorageFault = (typeof STORAGE_FAULTS)[number];

/** `photo-cache` throws during rendering, which shows the crash screen. The others reject. */
const FAILING_SERVICES = ['sharing', 'speaker', 'links', 'file-picker', 'photo-cache'] as const;
export type FailingService = (typeof FAILING_SERVICES)[number];

export interface PreviewOptions {
  /** Null keeps the data in localStorage. A scenario is rebuilt in memory on each load. */
  scenario: ScenarioName | null;
  /** The device's language, and the app's in a scenario. */
  language: Language | null;
  theme: ThemeSetting | null;
  /** The time at which the clock starts. */
  now: Date | null;
  billingMode: BillingMode;
  billingDelayMs: number;
  isTrialEligible: boolean;
  arePhotosOffline: boolean;
  storageFault: StorageFault | null;
  failingService: FailingService | null;
  /** Makes ids, Random and the planner repeatable. */
  seed: number | null;
  /** Null disables the emulation of the text size. */
  textScale: number | null;
  hasPhoneInsets: boolean;
  /** The URL that launched the app. */
  link: string | null;
}

/** Throws on an invalid value, so that a typo cannot make a test check another state. */
export function parsePreviewOptions(query: string): PreviewOptions {
  const parameters = new URLSearchParams(query);

  function readChoice<Choice extends string>(name: string, choices: readonly Choice[]) {
    const value = parameters.get(name);
    const choice = choices.find(candidate => candidate === value);
    if (value === null || choice) return choice ?? null;
    throw new Error(`URL parameter ${name} is "${value}"; expected one of ${choices.join(', ')}`);
  }

  function readValue<Value extends number | Date>(name: string, parse: (text: string) => Value) {
    const text = parameters.get(name);
    if (text === null) return null;
    const value = parse(text);
    if (Number.isNaN(Number(value))) throw new Error(`URL parameter ${name} is invalid: "${text}"`);
    return value;
  }

  const theme = readChoice('theme', THEME_SETTINGS);
  const storageFault = readChoice('storage', STORAGE_FAULTS);
  // Both parameters change stored data, so they imply a scenario's in-memory storage.
  const impliedScenario = storageFault ? 'pro-full-week' : theme && 'first-launch';

  return {
    scenario: readChoice('scenario', SCENARIO_NAMES) ?? impliedScenario,
    language: readChoice('language', LANGUAGES),
    theme,
    now: readValue('now', text => parseISO(text)),
    billingMode: readChoice('billing', BILLING_MODES) ?? 'succeed',
    billingDelayMs: readValue('billingDelayMs', Number) ?? 0,
    isTrialEligible: readChoice('trial', ['used']) === null,
    arePhotosOffline: readChoice('photos', ['offline']) !== null,
    storageFault,
    failingService: readChoice('failing', FAILING_SERVICES),
    seed: readValue('seed', Number),
    textScale: readValue('textScale', Number),
    hasPhoneInsets: readChoice('insets', ['phone']) !== null,
    link: parameters.get('link'),
  };
}
