import fc from 'fast-check';
import { createMemoryStorage } from '../../dev/memoryStorage';
import { buildHistory } from '../../dev/scenarios';
import { createDamagedTextArbitrary, PROPERTY_OPTIONS } from '../../test/arbitraries';
import { FORMAT_1_STORED_DATA } from '../../test/fixtures/format1/expectedData';
import storedKeys from '../../test/fixtures/format1/storedKeys.json';
import { getPeriod } from '../domain/periodMap';
import { createEmptyUserData } from '../domain/userData';
import type { KeyValueStorage } from '../services/types';
import { loadStoredData } from './loadStoredData';
import { encodeStoredData, TOMBSTONE } from './storageFormat';

const STORED_KEYS: Record<string, string> = storedKeys;
const WEEK_KEY = 'plan/2027-01-11';
const WEEK = getPeriod(FORMAT_1_STORED_DATA.plan, '2027-01-11')!;

function createStorage(changedEntries: Record<string, string> = {}) {
  return createMemoryStorage({ ...STORED_KEYS, ...changedEntries });
}

async function loadSuccessfully(storage: KeyValueStorage) {
  const result = await loadStoredData(storage, 'fr');
  if (result.status !== 'loaded') throw new Error(`Expected "loaded", got "${result.status}"`);
  return result;
}

describe('valid data', () => {
  it('starts a new install in the default language', async () => {
    expect(await loadStoredData(createMemoryStorage(), 'fr')).toEqual({
      status: 'loaded',
      data: { ...createEmptyUserData('fr'), entitlement: null },
      hasInvalidValues: false,
    });
  });

  it('opens format version 1, including ids that the catalogue lacks', async () => {
    expect(await loadStoredData(createStorage(), 'fr')).toStrictEqual({
      status: 'loaded',
      data: FORMAT_1_STORED_DATA,
      hasInvalidValues: false,
    });
  });

  it('loads without writing', async () => {
    const storage = createStorage();
    await loadStoredData(storage, 'fr');
    expect(storage.writtenBatches).toEqual([]);
  });

  it('preserves a key of no known section', async () => {
    const storage = createStorage({ 'another-library': '<xml>' });
    expect((await loadSuccessfully(storage)).hasInvalidValues).toBe(false);
    expect(storage.entries.get('another-library')).toBe('<xml>');
  });

  it('reads a leftover tombstone as a missing key, and removes it', async () => {
    const storage = createStorage({ 'plan/2027-02-01': TOMBSTONE });
    expect((await loadSuccessfully(storage)).data).toEqual(FORMAT_1_STORED_DATA);
    expect(Object.fromEntries(storage.entries)).toEqual(STORED_KEYS);
  });

  it('reads fifteen years within the 999 parameters of an SQLite statement', async () => {
    const storage = createMemoryStorage(encodeStoredData(buildHistory(new Date(2027, 0, 12), 780)));
    const getMany = jest.spyOn(storage, 'getMany');
    await loadSuccessfully(storage);
    const keyCounts = getMany.mock.calls.map(([keys]) => keys.length);
    expect(keyCounts.reduce((sum, count) => sum + count)).toBeGreaterThan(999);
    expect(Math.max(...keyCounts)).toBeLessThanOrEqual(999);
  });
});

describe('data that must not be modified', () => {
  it.each(['getAllKeys', 'getMany'] as const)('is unreadable when %s fails', async method => {
    const storage = createStorage({ favourites: '[' });
    jest.spyOn(storage, method).mockRejectedValue(new Error('I/O error'));
    expect(await loadStoredData(storage, 'fr')).toEqual({ status: 'unreadable' });
    expect(storage.writtenBatches).toEqual([]);
  });

  it('is unreadable when only the last of several reads fails', async () => {
    const storage = createMemoryStorage(encodeStoredData(buildHistory(new Date(2027, 0, 12), 520)));
    const { getMany } = storage;
    jest
      .spyOn(storage, 'getMany')
      .mockImplementationOnce(getMany)
      .mockRejectedValue(new Error('I/O error'));
    expect(await loadStoredData(storage, 'fr')).toEqual({ status: 'unreadable' });
  });

  it('loads everything on a retry after a failed read', async () => {
    const storage = createStorage();
    storage.faults.failReads = true;
    await loadStoredData(storage, 'fr');
    storage.faults.failReads = false;
    expect((await loadSuccessfully(storage)).data).toEqual(FORMAT_1_STORED_DATA);
  });

  it('changes nothing in a newer format version', async () => {
    const newerEntries = { formatVersion: '2', settings: '[2]', favourites: TOMBSTONE };
    const storage = createStorage(newerEntries);
    expect(await loadStoredData(storage, 'fr')).toEqual({ status: 'newerVersion' });
    expect(Object.fromEntries(storage.entries)).toEqual({ ...STORED_KEYS, ...newerEntries });
  });

  it('is unreadable when an invalid value cannot be copied', async () => {
    const storage = createStorage({ favourites: '[' });
    storage.faults.failWrites = true;
    expect(await loadStoredData(storage, 'fr')).toEqual({ status: 'unreadable' });
  });
});

describe.each(Object.keys(STORED_KEYS))('a corrupt value under %s', key => {
  it.each(['{"trunc', '', 'null', '-7'])('is copied and reported: %p', async text => {
    const storage = createStorage({ [key]: text });
    expect((await loadSuccessfully(storage)).hasInvalidValues).toBe(true);
    expect(storage.entries.get(`invalid/${key}/1`)).toBe(text);
  });

  it('does not affect the other keys', async () => {
    const { data } = await loadSuccessfully(createStorage({ [key]: '{"trunc' }));
    expect({ ...encodeStoredData(data), [key]: STORED_KEYS[key] }).toEqual(STORED_KEYS);
  });

  // A repair takes at most two writes: the batch, and the removal of its tombstones.
  it.each([0, 1])('is copied once when the process stops after %d writes', async writeCount => {
    const storage = createStorage({ [key]: '{"trunc' });
    storage.faults.remainingWriteCount = writeCount;
    await loadStoredData(storage, 'fr');
    storage.faults.remainingWriteCount = Infinity;
    await loadSuccessfully(storage);
    const copies = [...storage.entries].filter(([name]) => name.startsWith('invalid/'));
    expect(copies).toEqual([[`invalid/${key}/1`, '{"trunc']]);
  });

  it('is reported once, and leaves the same data on every load', async () => {
    await fc.assert(
      fc.asyncProperty(createDamagedTextArbitrary(STORED_KEYS[key]!), async text => {
        const storage = createStorage({ [key]: text });
        const firstResult = await loadStoredData(storage, 'fr');
        fc.pre(firstResult.status !== 'newerVersion');
        expect(await loadSuccessfully(storage)).toEqual({
          ...firstResult,
          hasInvalidValues: false,
        });
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('partly invalid data', () => {
  it('loses nothing to a corrupt version key', async () => {
    const { data } = await loadSuccessfully(createStorage({ formatVersion: '\0' }));
    expect(data).toEqual(FORMAT_1_STORED_DATA);
  });

  it.each([
    ['a scale of 0', { scale: 0 }],
    ['a date in another week', { date: '2027-01-18' }],
    ['an unknown slot', { slot: 'brunch' }],
    ['a repeated id', { id: WEEK.entries[0]!.id }],
  ])('keeps the rest of a week that has an entry with %s', async (_, change) => {
    const entries = [...WEEK.entries, { ...WEEK.entries[0], id: 'added', ...change }];
    const storage = createStorage({ [WEEK_KEY]: JSON.stringify({ ...WEEK, entries }) });
    expect(await loadSuccessfully(storage)).toMatchObject({
      data: FORMAT_1_STORED_DATA,
      hasInvalidValues: true,
    });
  });

  it('keeps the valid fields of the settings', async () => {
    const { settings } = FORMAT_1_STORED_DATA;
    const storage = createStorage({ settings: JSON.stringify({ ...settings, kcalGoal: 'many' }) });
    expect((await loadSuccessfully(storage)).data.settings).toEqual({
      ...settings,
      kcalGoal: 2000,
    });
  });

  it('keeps the first copy when the same key is corrupted again', async () => {
    const storage = createStorage({ favourites: 'first' });
    await loadSuccessfully(storage);
    storage.entries.set('favourites', 'second');
    await loadSuccessfully(storage);
    expect(storage.entries.get('invalid/favourites/1')).toBe('first');
    expect(storage.entries.get('invalid/favourites/2')).toBe('second');
  });

  it('does not restart onboarding over a history whose settings are corrupt', async () => {
    const { data } = await loadSuccessfully(createStorage({ settings: '{' }));
    expect(data.settings.onboarded).toBe(true);
  });

  it('reports missing settings beside a history, and does not restart onboarding', async () => {
    const storage = createStorage();
    storage.entries.delete('settings');
    expect(await loadSuccessfully(storage)).toMatchObject({
      data: { settings: { onboarded: true }, weights: FORMAT_1_STORED_DATA.weights },
      hasInvalidValues: true,
    });
  });
});
