import fc from 'fast-check';
import { createMemoryStorage } from '../../dev/memoryStorage';
import type { MemoryStorage } from '../../dev/memoryStorage';
import { buildScenario } from '../../dev/scenarios';
import { PROPERTY_OPTIONS, storedDataArbitrary } from '../../test/arbitraries';
import { FORMAT_1_STORED_DATA } from '../../test/fixtures/format1/expectedData';
import { MAX_NAME_LENGTH } from '../domain/nameInput';
import { getPeriod } from '../domain/periodMap';
import { createEmptyUserData, MAX_CUSTOM_ITEMS_PER_WEEK } from '../domain/userData';
import type { StoredData, Week } from '../domain/userData';
import { createDataWriter } from './createDataWriter';
import { loadStoredData } from './loadStoredData';
import { encodeStoredData } from './storageFormat';

const WEEK_START = '2027-01-11';
const EMPTY_DATA: StoredData = { ...createEmptyUserData('en'), entitlement: null };
const DATA = FORMAT_1_STORED_DATA;

function createWriter(data: StoredData, storage = createMemoryStorage(encodeStoredData(data))) {
  const onFailureChange = jest.fn();
  return { storage, onFailureChange, writer: createDataWriter(storage, data, onFailureChange) };
}

function changeWeek(data: StoredData, change: Partial<Week>): StoredData {
  const week = { ...getPeriod(data.plan, WEEK_START)!, ...change };
  return { ...data, plan: { ...data.plan, 2027: { ...data.plan[2027], [WEEK_START]: week } } };
}

/** Loads a copy of `storage`, as the next launch would. */
async function loadAfterRestart(storage: MemoryStorage): Promise<StoredData> {
  const result = await loadStoredData(
    createMemoryStorage(Object.fromEntries(storage.entries)),
    'en',
  );
  if (result.status !== 'loaded' || result.hasInvalidValues) throw new Error('Expected valid data');
  return result.data;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('saving', () => {
  it('loads exactly the last state saved on a new install', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(storedDataArbitrary, { minLength: 1, maxLength: 3 }),
        async states => {
          const { storage, writer } = createWriter(EMPTY_DATA, createMemoryStorage());
          states.forEach(state => writer.saveData(state));
          await writer.flushWrites();
          expect(await loadAfterRestart(storage)).toStrictEqual(states.at(-1));
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('saves the version and the unchanged settings with the first change', async () => {
    const { storage, writer } = createWriter(EMPTY_DATA, createMemoryStorage());
    writer.saveData({ ...EMPTY_DATA, favourites: DATA.favourites });
    await writer.flushWrites();
    expect([...storage.entries.keys()].sort()).toEqual(['favourites', 'formatVersion', 'settings']);
  });

  it('writes nothing when only an unstored property changes', async () => {
    const { storage, writer } = createWriter(DATA);
    writer.saveData({ ...DATA, selectedWeek: WEEK_START } as StoredData);
    await writer.flushWrites();
    expect(storage.writtenBatches).toEqual([]);
  });

  it('writes without a call to flushWrites', async () => {
    const { storage, writer } = createWriter(DATA);
    writer.saveData({ ...DATA, favourites: [] });
    await jest.advanceTimersByTimeAsync(0);
    expect(storage.entries.get('favourites')).toBe('[]');
  });

  it('writes only the changed week of ten years', async () => {
    const tenYears = buildScenario('ten-years', new Date(2027, 0, 12));
    const { storage, writer } = createWriter(tenYears);
    writer.saveData(changeWeek(tenYears, { highDays: [] }));
    await writer.flushWrites();
    writer.saveData(changeWeek(tenYears, { highDays: [WEEK_START] }));
    await writer.flushWrites();
    expect(Object.keys(storage.writtenBatches[1]!)).toEqual([`plan/${WEEK_START}`]);
  });

  it('writes under 40 kB for a week with 42 entries and 100 own items of 80 accented letters', async () => {
    const tenYears = buildScenario('ten-years', new Date(2027, 0, 12));
    const { storage, writer } = createWriter(tenYears);
    const customItems = Array.from({ length: MAX_CUSTOM_ITEMS_PER_WEEK }, (_, index) => ({
      id: String(index).padStart(36, '0'),
      name: 'é'.repeat(MAX_NAME_LENGTH),
      aisle: 'condiments' as const,
      ticked: false,
    }));
    writer.saveData(changeWeek(tenYears, { customItems }));
    await writer.flushWrites();
    const writtenText = Object.entries(storage.writtenBatches[0]!).flat().join('');
    expect(Buffer.byteLength(writtenText)).toBeLessThan(40_000);
  });

  it('starts no write before the previous one has finished', async () => {
    const { storage, writer } = createWriter(DATA);
    const { setMany } = storage;
    jest.spyOn(storage, 'setMany').mockImplementationOnce(async batch => {
      await new Promise<void>(resolve => setTimeout(resolve, 500));
      await setMany(batch);
    });
    writer.saveData({ ...DATA, favourites: [] });
    await jest.advanceTimersByTimeAsync(0);
    writer.saveData(DATA);
    await jest.advanceTimersByTimeAsync(500);
    expect(await loadAfterRestart(storage)).toEqual(DATA);
  });
});

describe('deleting', () => {
  it('leaves no key of the deleted data', async () => {
    const { storage, writer } = createWriter(DATA);
    writer.saveData(EMPTY_DATA);
    await writer.flushWrites();
    expect(Object.fromEntries(storage.entries)).toEqual(encodeStoredData(EMPTY_DATA));
  });

  it('keeps a week that is restored while its key is being removed', async () => {
    const { storage, writer } = createWriter(DATA);
    const { removeMany } = storage;
    jest.spyOn(storage, 'removeMany').mockImplementationOnce(async keys => {
      writer.saveData(DATA);
      await new Promise<void>(resolve => setTimeout(resolve, 500));
      await removeMany(keys);
    });
    writer.saveData({ ...DATA, plan: {} });
    await jest.advanceTimersByTimeAsync(500);
    expect(await loadAfterRestart(storage)).toEqual(DATA);
  });

  it('deletes the copies of invalid values, and nothing else', async () => {
    const { storage, writer } = createWriter(DATA);
    storage.entries.set('invalid/weights/2027-01/1', '[{');
    await writer.deleteInvalidValues();
    expect(Object.fromEntries(storage.entries)).toEqual(encodeStoredData(DATA));
  });

  it('retries a failed deletion of those copies', async () => {
    const { storage, writer } = createWriter(DATA);
    storage.entries.set('invalid/settings/1', '{');
    storage.faults.failWrites = true;
    await writer.deleteInvalidValues();
    storage.faults.failWrites = false;
    await jest.advanceTimersByTimeAsync(1000);
    expect(storage.entries.has('invalid/settings/1')).toBe(false);
  });
});

describe('faults', () => {
  it('holds one whole saved state when the process stops between any two writes', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(storedDataArbitrary, { minLength: 3, maxLength: 3 }),
        async states => {
          // Each change takes at most two writes: the batch, and the removal of its tombstones.
          for (let writeCount = 0; writeCount <= states.length * 2; writeCount += 1) {
            const { storage, writer } = createWriter(DATA);
            storage.faults.remainingWriteCount = writeCount;
            let lastSavedState = DATA;
            for (const state of states) {
              writer.saveData(state);
              if (await writer.flushWrites()) lastSavedState = state;
            }
            expect(await loadAfterRestart(storage)).toEqual(lastSavedState);
          }
        },
      ),
      { ...PROPERTY_OPTIONS, numRuns: 20 },
    );
  });

  it('reports repeated failures once, then the recovery', async () => {
    const { storage, writer, onFailureChange } = createWriter(DATA);
    storage.faults.failWrites = true;
    writer.saveData(EMPTY_DATA);
    await jest.advanceTimersByTimeAsync(10_000);
    storage.faults.failWrites = false;
    await jest.advanceTimersByTimeAsync(10_000);
    expect(onFailureChange.mock.calls).toEqual([[true], [false]]);
  });

  it('doubles the retry delay from 1 s up to 30 s', async () => {
    const { storage, writer } = createWriter(DATA);
    const startMs = Date.now();
    const attemptSeconds: number[] = [];
    jest.spyOn(storage, 'setMany').mockImplementation(async () => {
      attemptSeconds.push((Date.now() - startMs) / 1000);
      throw new Error('Disk full');
    });
    writer.saveData(EMPTY_DATA);
    await jest.advanceTimersByTimeAsync(100_000);
    expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
  });

  it('resolves flushWrites to false until the change is saved', async () => {
    const { storage, writer } = createWriter(DATA);
    storage.faults.failWrites = true;
    writer.saveData(EMPTY_DATA);
    expect(await writer.flushWrites()).toBe(false);
    storage.faults.failWrites = false;
    expect(await writer.flushWrites()).toBe(true);
  });

  it('saves a failed change together with a later one', async () => {
    const { storage, writer } = createWriter(DATA);
    storage.faults.failWrites = true;
    writer.saveData({ ...DATA, favourites: [] });
    await writer.flushWrites();
    storage.faults.failWrites = false;
    writer.saveData({ ...DATA, favourites: [], weights: {} });
    await writer.flushWrites();
    expect(await loadAfterRestart(storage)).toEqual({ ...DATA, favourites: [], weights: {} });
  });

  it('prefers a change made during a failing write to the failed one', async () => {
    const { storage, writer } = createWriter(DATA);
    jest.spyOn(storage, 'setMany').mockImplementationOnce(async () => {
      writer.saveData(DATA);
      throw new Error('Disk full');
    });
    writer.saveData(EMPTY_DATA);
    await jest.advanceTimersByTimeAsync(1000);
    expect(await loadAfterRestart(storage)).toEqual(DATA);
  });
});
