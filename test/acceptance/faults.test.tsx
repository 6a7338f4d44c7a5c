import { screen } from '@testing-library/react-native';
import { writeStoredData } from '../../dev/scenarios';
import { createFakeLinks, createFakeServices } from '../fakes';
import type { FakeServices } from '../fakes';
import {
  advanceTime,
  buildEntry,
  buildFreeUser,
  buildSubscriber,
  buildWeights,
  findOpenModal,
  getHeading,
  launchApp,
  launchOnTab,
  listPlanEntries,
  MONDAY,
  openEntry,
  openMeal,
  pressButton,
  pressSwitch,
  pressTab,
  readEntries,
  readStorage,
  readWeights,
  renderApp,
  restartApp,
  resumeApp,
  RICE_BOWL,
  SOUVLAKI,
  drainConsoleErrors,
  TUESDAY,
  typeText,
} from '../support';

const WRITE_FAILED_MESSAGE = 'Your latest changes aren’t saved yet. Check your phone’s free space.';
const DAMAGED_TITLE = 'Some data was damaged';
const CORRUPT_JSON = '{"entries":[{"ki';
const ENTRY = buildEntry(RICE_BOWL);
const WEIGHTS = buildWeights({ 1: 80 });

/** Services whose storage holds a value in every section. The app has not started yet. */
async function createSeededServices(): Promise<FakeServices> {
  const services = createFakeServices();
  const data = buildSubscriber({
    entries: [ENTRY],
    weights: WEIGHTS,
    favourites: [SOUVLAKI],
    cookLogs: [{ date: MONDAY, recipeId: SOUVLAKI.id }],
  });
  await writeStoredData(services.keyValueStorage, data);
  return services;
}

describe('a failed read', () => {
  test('shows an error, writes nothing, and Retry opens the data', async () => {
    const services = await createSeededServices();
    const storage = readStorage(services);
    services.keyValueStorage.faults.failReads = true;
    await renderApp(services);
    expect(getHeading('Your data can’t be opened')).toBeOnTheScreen();
    expect(readStorage(services)).toEqual(storage);
    services.keyValueStorage.faults.failReads = false;

    await pressButton('Retry');
    await pressTab('Plan');

    expect(listPlanEntries()).toHaveLength(1);
  });
});

test('data of a newer version asks for an update and is not modified', async () => {
  const services = await createSeededServices();
  services.keyValueStorage.entries.set('formatVersion', '2');
  const storage = readStorage(services);

  await renderApp(services);

  expect(getHeading('Please update Gramwise')).toBeOnTheScreen();
  expect(readStorage(services)).toEqual(storage);
});

describe('a damaged value', () => {
  async function createCorruptServices(key: string): Promise<FakeServices> {
    const services = await createSeededServices();
    services.keyValueStorage.entries.set(key, CORRUPT_JSON);
    return services;
  }

  test.each(['settings', 'favourites', 'plan/2027-01-11', 'weights/2027-01', 'cookLog/2027-01'])(
    'in %s is reported and kept, and the other keys stay',
    async key => {
      const services = await createCorruptServices(key);
      const otherEntries = Object.entries(readStorage(services)).filter(([name]) => name !== key);

      await renderApp(services);

      expect(getHeading(DAMAGED_TITLE)).toBeOnTheScreen();
      expect(Object.values(readStorage(services))).toContain(CORRUPT_JSON);
      expect(readStorage(services)).toMatchObject(Object.fromEntries(otherEntries));
    },
  );

  test('leaves the rest usable', async () => {
    await renderApp(await createCorruptServices('favourites'));

    await pressButton('OK');
    await pressTab('Plan');

    expect(listPlanEntries()).toHaveLength(1);
  });

  test('is reported on one launch only', async () => {
    const services = await createCorruptServices('favourites');
    await renderApp(services);

    await restartApp(services);

    expect(findOpenModal()).toBeUndefined();
  });

  test.each(['gramwise://today', `gramwise://meal/${RICE_BOWL.id}`])(
    'is also reported when %s launches the app',
    async url => {
      const services = await createCorruptServices('favourites');
      services.links.initialUrl = url;

      await renderApp(services);

      expect(screen.getByText(DAMAGED_TITLE)).toBeOnTheScreen();
    },
  );
});

describe('a failed write', () => {
  const newWeights = [...WEIGHTS, { date: TUESDAY, kg: 81 }];

  /** Saves a weight while writes fail, then lets later writes succeed. */
  async function failOneSave(): Promise<FakeServices> {
    const services = await launchOnTab('Me', buildFreeUser({ weights: WEIGHTS }));
    services.keyValueStorage.faults.failWrites = true;
    await typeText('Today’s weight', '81');
    await pressButton('Save');
    services.keyValueStorage.faults.failWrites = false;
    return services;
  }

  test('is shown, and the change stays on the screen', async () => {
    await failOneSave();

    expect(screen.getByText(WRITE_FAILED_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText('81.0 kg')).toBeOnTheScreen();
  });

  test.each<[string, (services: FakeServices) => Promise<void>]>([
    ['Retry', () => pressButton('Retry')],
    ['the automatic retry', services => advanceTime(services, 30_000)],
    ['the return to the foreground', services => resumeApp(services, `${TUESDAY}T09:00`)],
  ])('is saved by %s', async (_trigger, triggerRetry) => {
    const services = await failOneSave();

    await triggerRetry(services);

    expect(readWeights(services)).toEqual(newWeights);
    expect(screen.queryByText(WRITE_FAILED_MESSAGE)).not.toBeOnTheScreen();
  });

  test('followed by a restart loses nothing that was saved before', async () => {
    const services = await failOneSave();

    await restartApp(services);
    await pressTab('Me');

    expect(screen.getByText('80.0 kg')).toBeOnTheScreen();
  });
});

test('an entry whose recipe the catalogue lacks is kept and crashes no screen', async () => {
  const entry = { ...ENTRY, recipeId: 'retired-recipe' };
  const favourites = [{ ...RICE_BOWL, id: 'retired-recipe' }];
  const services = await launchApp(buildSubscriber({ entries: [entry], favourites }));

  for (const tab of ['Favourites', 'Grocery', 'Plan']) await pressTab(tab);
  await pressSwitch('High day +20%');
  await openEntry('Lunch');

  expect(getHeading('Unavailable meal')).toBeOnTheScreen();
  expect(readEntries(services)).toEqual([entry]);
});

describe('an error during rendering', () => {
  async function crashApp(services: FakeServices): Promise<void> {
    const getLastUri = jest.spyOn(services.photoCache, 'getLastUri').mockImplementation(() => {
      throw new Error('Injected render failure');
    });
    await openMeal(services, RICE_BOWL);
    getLastUri.mockRestore();
    expect(drainConsoleErrors()).toEqual([expect.stringContaining('Injected render failure')]);
  }

  test('offers a restart, which opens the data again', async () => {
    await crashApp(await launchApp(buildSubscriber({ entries: [ENTRY] })));
    expect(getHeading('Something went wrong')).toBeOnTheScreen();

    await pressButton('Restart');
    await pressTab('Plan');

    expect(listPlanEntries()).toHaveLength(1);
  });

  test('does not reopen the link that launched the app', async () => {
    const links = createFakeLinks(`gramwise://meal/${SOUVLAKI.id}`);
    await crashApp(await launchApp(buildFreeUser(), createFakeServices({ links })));

    await pressButton('Restart');

    expect(getHeading('Explore')).toBeOnTheScreen();
  });
});
