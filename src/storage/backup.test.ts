import fc from 'fast-check';
import { createMemoryStorage } from '../../dev/memoryStorage';
import { buildScenario } from '../../dev/scenarios';
import {
  createDamagedTextArbitrary,
  PROPERTY_OPTIONS,
  userDataArbitrary,
} from '../../test/arbitraries';
import { createPickedFile } from '../../test/fakes/platformFakes';
import backup from '../../test/fixtures/format1/backup.json';
import { FORMAT_1_STORED_DATA, FORMAT_1_USER_DATA } from '../../test/fixtures/format1/expectedData';
import { getBackupFileName, MAX_BACKUP_BYTES, readBackupFile, serializeBackup } from './backup';
import { loadStoredData } from './loadStoredData';
import { encodeStoredData } from './storageFormat';

const EXPORTED_AT = new Date(backup.exportedAt);
const BACKUP_TEXT = JSON.stringify(backup, null, 2);
const VALID_RESULT = { status: 'valid', data: FORMAT_1_USER_DATA, exportedAt: backup.exportedAt };
const [, RECIPE_ENTRY, QUICK_ENTRY] = backup.planEntries;
const [TICK] = backup.groceryTicks;
const [CUSTOM_ITEM] = backup.customGroceryItems;

function readText(text: string) {
  return readBackupFile(createPickedFile(text));
}

function readChangedBackup(change: Record<string, unknown>) {
  return readText(JSON.stringify({ ...backup, ...change }));
}

function reverseKeys(_: string, value: unknown): unknown {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function createCopiesWithIds(item: object | undefined, count: number): object[] {
  return Array.from({ length: count }, (_, index) => ({ ...item, id: `id-${index}` }));
}

describe('export', () => {
  it('names the file after the day', () => {
    expect(getBackupFileName('2027-01-12')).toBe('gramwise-backup-2027-01-12.json');
  });

  it('writes format version 1 and omits the entitlement', () => {
    expect(JSON.parse(serializeBackup(FORMAT_1_STORED_DATA, EXPORTED_AT))).toEqual(backup);
  });
});

describe('export, then import', () => {
  it('restores any state exactly', async () => {
    await fc.assert(
      fc.asyncProperty(userDataArbitrary, async data => {
        const result = await readText(serializeBackup(data, EXPORTED_AT));
        expect(result).toStrictEqual({ ...VALID_RESULT, data });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('restores ten years exactly', async () => {
    const data = buildScenario('ten-years', EXPORTED_AT);
    const result = await readText(serializeBackup(data, EXPORTED_AT));
    expect(result).toEqual({ ...VALID_RESULT, data: { ...data, entitlement: undefined } });
  }, 60_000);
});

describe('an accepted file', () => {
  it.each([
    ['format version 1', BACKUP_TEXT],
    ['a byte order mark', `\uFEFF${BACKUP_TEXT}`],
    ['CRLF line ends', BACKUP_TEXT.replace(/\n/g, '\r\n')],
    ['tab indentation', JSON.stringify(backup, null, '\t')],
    ['another key order', JSON.stringify(backup, reverseKeys)],
    ['unsorted weights', JSON.stringify({ ...backup, weights: [...backup.weights].reverse() })],
  ])('imports the same with %s', async (_, text) => {
    expect(await readText(text)).toStrictEqual(VALID_RESULT);
  });

  it('does not import an entitlement', async () => {
    const result = await readChangedBackup({ entitlement: FORMAT_1_STORED_DATA.entitlement });
    expect(result).toStrictEqual(VALID_RESULT);
  });

  it.each([
    ['a scale of 100', { planEntries: [{ ...RECIPE_ENTRY, scale: 100 }] }],
    ['a weight dated after the export', { weights: [{ date: '2027-01-13', kg: 82 }] }],
    ['a leap day', { weights: [{ date: '2024-02-29', kg: 82 }] }],
    [
      'an adjustment that takes the goal under 1200',
      { settings: { ...backup.settings, kcalGoal: 1200, goalAdjustment: -500 } },
    ],
  ])('may hold %s', async (_, change) => {
    expect((await readChangedBackup(change)).status).toBe('valid');
  });
});

describe('a rejected file', () => {
  it('is not read when it exceeds 20 MB', async () => {
    const file = { sizeBytes: MAX_BACKUP_BYTES + 1, readText: jest.fn() };
    expect(await readBackupFile(file)).toEqual({ status: 'invalid', reason: 'tooLarge' });
    expect(file.readText).not.toHaveBeenCalled();
  });

  it('is too large when one week could not be read back on Android', async () => {
    const groceryTicks = Array.from({ length: 50_000 }, (_, index) => ({
      ...TICK,
      ingredientId: `ingredient-${index}`,
    }));
    expect(await readChangedBackup({ groceryTicks })).toMatchObject({ reason: 'tooLarge' });
  });

  it('is unreadable when reading fails', async () => {
    const file = { sizeBytes: 1, readText: () => Promise.reject(new Error('Permission denied')) };
    expect(await readBackupFile(file)).toEqual({ status: 'invalid', reason: 'unreadable' });
  });

  it.each([
    ['empty', ''],
    ['empty', '\uFEFF \r\n'],
    ['foreign', 'date;kg\n2027-01-12;82,4'],
    ['foreign', '{\\rtf1\\ansi}'],
    ['foreign', '[]'],
    ['foreign', '{"formatVersion":2}'],
    ['truncated', '{"app":"app.gramwise"}'],
    ['truncated', 'Forwarded message: {"app":"app.gramwise"}'],
    ['newerVersion', '{"app":"app.gramwise","formatVersion":2}'],
  ])('is %s for the text %j', async (reason, text) => {
    expect(await readText(text)).toEqual({ status: 'invalid', reason });
  });

  it('is truncated at every cut offset', async () => {
    for (let length = 1; length < BACKUP_TEXT.length; length += 1) {
      expect(await readText(BACKUP_TEXT.slice(0, length))).toMatchObject({ reason: 'truncated' });
    }
  });

  it.each([
    ['a goal of 900', 'settings', null, { settings: { ...backup.settings, kcalGoal: 900 } }],
    ['no favourites list', 'favourites', null, { favourites: undefined }],
    ['no plan list', 'plan', null, { planEntries: undefined }],
    [
      '9 recent meals',
      'recentQuickMeals',
      null,
      { recentQuickMeals: Array(9).fill(backup.recentQuickMeals[0]) },
    ],
    ['a scale of 101', 'plan', '2027-01-12', { planEntries: [{ ...RECIPE_ENTRY, scale: 101 }] }],
    ['a blank name', 'plan', '2027-01-11', { planEntries: [{ ...QUICK_ENTRY, name: ' ' }] }],
    [
      '7 entries a day',
      'plan',
      '2027-01-12',
      { planEntries: createCopiesWithIds(RECIPE_ENTRY, 7) },
    ],
    [
      '101 own items',
      'plan',
      '2027-01-11',
      { customGroceryItems: createCopiesWithIds(CUSTOM_ITEM, 101) },
    ],
    ['negative grams', 'plan', '2027-01-11', { groceryTicks: [{ ...TICK, grams: -1 }] }],
    ['a repeated tick', 'plan', '2027-01-11', { groceryTicks: [TICK, TICK] }],
    [
      'a Tuesday as week start',
      'plan',
      '2027-01-12',
      { groceryTicks: [{ ...TICK, weekStart: '2027-01-12' }] },
    ],
    ['825 kg', 'weights', '2027-01-05', { weights: [{ date: '2027-01-05', kg: 825 }] }],
    ['a weight as text', 'weights', '2027-01-05', { weights: [{ date: '2027-01-05', kg: '82' }] }],
    ['29 February 2027', 'weights', null, { weights: [{ date: '2027-02-29', kg: 82 }] }],
    [
      'two weights a day',
      'weights',
      '2026-12-31',
      { weights: [...backup.weights, ...backup.weights] },
    ],
    ['a day-first date', 'plan', null, { planEntries: [{ ...RECIPE_ENTRY, date: '12.01.2027' }] }],
    ['30 February', 'cookLog', null, { cookLog: [{ date: '2027-02-30', recipeId: 'bowl' }] }],
    ['a log without a date', 'cookLog', null, { cookLog: [{ recipeId: 'bowl' }] }],
    ['a log without a recipe', 'cookLog', '2027-01-05', { cookLog: [{ date: '2027-01-05' }] }],
  ])('locates %s in %s on %s', async (_, section, date, change) => {
    const expected = { status: 'invalid', reason: 'invalidValue', section, date };
    expect(await readChangedBackup(change)).toEqual(expected);
  });
});

it('either rejects a damaged file or returns data that loads as valid', async () => {
  const statuses = new Set<string>();
  await fc.assert(
    fc.asyncProperty(createDamagedTextArbitrary(JSON.stringify(backup)), async text => {
      const result = await readText(text);
      statuses.add(result.status);
      if (result.status === 'invalid') return;
      const data = { ...result.data, entitlement: null };
      const loadResult = await loadStoredData(createMemoryStorage(encodeStoredData(data)), 'en');
      expect(loadResult).toEqual({ status: 'loaded', data, hasInvalidValues: false });
    }),
    { ...PROPERTY_OPTIONS, numRuns: 2000 },
  );
  expect(statuses).toEqual(new Set(['valid', 'invalid']));
});
