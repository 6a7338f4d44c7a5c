import type { DateKey } from '../../domain/dates';
import { parseNameInput } from '../../domain/nameInput';
import type { NumberRule } from '../../domain/numberInput';

/** Receives each value that a parser drops or replaces with a default. */
export type ReportInvalid = (invalidValue: unknown) => void;

const MAX_ID_LENGTH = 200;
const DATE_KEY_PATTERN = /^(19|2\d)\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)$/;

/** Returns undefined, which no JSON text denotes, when `text` has a syntax error. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function isList(value: unknown): value is unknown[] {
  return Array.isArray(value);
}

export function isBoolean(value: unknown): value is boolean {
  return typeof value === 'boolean';
}

export function isOneOf<Choice>(value: unknown, choices: readonly Choice[]): value is Choice {
  return choices.includes(value as Choice);
}

/** Does not consult the catalogue, so that an id which this release lacks is kept. */
export function isId(value: unknown): value is string {
  return typeof value === 'string' && value.length > 0 && value.length <= MAX_ID_LENGTH;
}

export function isInRange(
  value: unknown,
  { min, max, decimalCount }: Omit<NumberRule, 'unit'>,
): value is number {
  if (typeof value !== 'number' || value < min || value > max) return false;
  return decimalCount > 0 || Number.isInteger(value);
}

/** Accepts a calendar day of the years 1900 to 2999. */
export function isDateKey(value: unknown): value is DateKey {
  if (typeof value !== 'string' || !DATE_KEY_PATTERN.test(value)) return false;
  const day = Number(value.slice(8));
  if (day <= 28) return true;
  const lastDayOfMonth = Date.UTC(Number(value.slice(0, 4)), Number(value.slice(5, 7)), 0);
  return day <= new Date(lastDayOfMonth).getUTCDate();
}

export function isInstant(value: unknown): value is string {
  return (
    typeof value === 'string' && INSTANT_PATTERN.test(value) && !Number.isNaN(Date.parse(value))
  );
}

export function parseName(value: unknown): string | undefined {
  if (typeof value !== 'string') return undefined;
  const result = parseNameInput(value);
  return 'name' in result ? result.name : undefined;
}

interface ListRule<Item> {
  /** Returns undefined for an invalid item. */
  parseItem: (value: unknown) => Item | undefined;
  /** An item that repeats an earlier item's key is invalid. */
  getKey?: (item: Item) => unknown;
  maxLength?: number;
}

/** Returns the valid items of `value` in their order, and reports the others. */
export function parseList<Item>(
  value: unknown,
  { parseItem, getKey, maxLength = Infinity }: ListRule<Item>,
  reportInvalid: ReportInvalid,
): Item[] {
  if (!isList(value)) {
    reportInvalid(value);
    return [];
  }
  const items: Item[] = [];
  const keys = new Set<unknown>();
  for (const rawItem of value) {
    const item = parseItem(rawItem);
    const key = item !== undefined && getKey ? getKey(item) : items.length;
    if (item === undefined || keys.has(key) || items.length === maxLength) {
      reportInvalid(rawItem);
    } else {
      keys.add(key);
      items.push(item);
    }
  }
  return items;
}

/** Returns the distinct items of `value` that pass `isValid`, and reports the others. */
export function parseSet<Item>(
  value: unknown,
  isValid: (item: unknown) => item is Item,
  reportInvalid: ReportInvalid,
): Item[] {
  return parseList<Item>(
    value,
    { parseItem: item => (isValid(item) ? item : undefined), getKey: item => item },
    reportInvalid,
  );
}

/** Returns `value` when it is an object. Otherwise reports it and returns an empty object. */
export function parseRecord(value: unknown, reportInvalid: ReportInvalid): Record<string, unknown> {
  if (isRecord(value)) return value;
  reportInvalid(value);
  return {};
}
