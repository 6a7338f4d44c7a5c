import { fireEvent, screen, within } from '@testing-library/react-native';
import { Image } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { writeStoredData } from '../../dev/scenarios';
import { createFakeMediaStore, createFakeServices, JPEG_BYTES } from '../fakes';
import type { FakeMediaStore, FakeServices } from '../fakes';
import {
  buildFreeUser,
  CAESAR_SALAD,
  findAncestor,
  getHeading,
  openMeal,
  pressButton,
  pressTab,
  renderApp,
  restartApp,
  resumeApp,
  settleApp,
  TUESDAY,
} from '../support';

// Photos are decorative and have no role or text, so these tests find them by test id.

const FILE_NAME = `${CAESAR_SALAD.photoKey}.jpg`;

function findOnMealScreen(testId: string): ReactTestInstance[] {
  const mealScreen = findAncestor(getHeading(CAESAR_SALAD.titles.en), 'RNSScreen');
  if (!mealScreen) throw new Error('The meal heading has no RNSScreen ancestor');
  return within(mealScreen).queryAllByTestId(testId, { includeHiddenElements: true });
}

const findBlurhash = (): ReactTestInstance | undefined => findOnMealScreen('blurhash')[0];
const findPhoto = (): ReactTestInstance | undefined =>
  findOnMealScreen(`photo-${CAESAR_SALAD.photoKey}`)[0];

const countRequests = ({ mediaStore }: FakeServices): number =>
  mediaStore.requestedPhotoKeys.filter(key => key === CAESAR_SALAD.photoKey).length;

/** Starts on Explore with an empty cache. */
async function launchUncached(changes: Partial<FakeMediaStore> = {}): Promise<FakeServices> {
  const services = createFakeServices();
  Object.assign(services.mediaStore, changes);
  await writeStoredData(services.keyValueStorage, buildFreeUser());
  await renderApp(services);
  return services;
}

async function launchOnMeal(changes?: Partial<FakeMediaStore>): Promise<FakeServices> {
  const services = await launchUncached(changes);
  await openMeal(services, CAESAR_SALAD);
  return services;
}

async function reopenMeal(services: FakeServices): Promise<void> {
  await pressButton('Back');
  await openMeal(services, CAESAR_SALAD);
}

async function emitImageEvent(eventName: 'load' | 'error'): Promise<void> {
  const photo = findPhoto();
  if (!photo) throw new Error(`No photo is mounted for eventName "${eventName}"`);
  // As on a device, the event renders before the file system responds.
  fireEvent(photo, eventName);
  await settleApp();
}

test('a blurhash of at most 40 nodes shows while the photo loads', async () => {
  await launchOnMeal({ mode: 'hang' });

  const nodeCount = findBlurhash()?.findAll(node => typeof node.type === 'string').length;

  expect(nodeCount).toBeGreaterThan(1);
  expect(nodeCount).toBeLessThanOrEqual(40);
  expect(findPhoto()).toBeUndefined();
});

test('the blurhash is unmounted once the photo shows', async () => {
  const services = await launchOnMeal();
  expect(findBlurhash()).toBeDefined();

  await emitImageEvent('load');

  expect(findPhoto()).toHaveProp('source', { uri: services.photoFileSystem.getFileUri(FILE_NAME) });
  expect(findBlurhash()).toBeUndefined();
});

test.each<[string, Partial<FakeMediaStore>]>([
  ['a failed request', { mode: 'fail' }],
  ['an HTML response', { bytes: new TextEncoder().encode('<html></html>') }],
  ['a truncated image', { bytes: JPEG_BYTES.slice(0, -2) }],
])('after %s the blurhash stays, and the next view retries', async (_fault, changes) => {
  const services = await launchOnMeal(changes);
  expect(findBlurhash()).toBeDefined();
  expect(findPhoto()).toBeUndefined();
  expect(services.photoFileSystem.files.size).toBe(0);
  Object.assign(services.mediaStore, { mode: 'succeed', bytes: JPEG_BYTES });

  await reopenMeal(services);

  expect(findPhoto()).toBeDefined();
});

test('with a full disk the blurhash stays', async () => {
  const services = await launchUncached();
  services.photoFileSystem.faults.isDiskFull = true;

  await openMeal(services, CAESAR_SALAD);

  expect(findBlurhash()).toBeDefined();
  expect(findPhoto()).toBeUndefined();
});

test('a failed photo is retried on the return to the foreground', async () => {
  const services = await launchOnMeal({ mode: 'fail' });
  services.mediaStore.mode = 'succeed';

  await resumeApp(services, `${TUESDAY}T09:00`);

  expect(findPhoto()).toBeDefined();
});

test('a failed card is retried when its tab is viewed again', async () => {
  const services = await launchUncached({ mode: 'fail' });
  await pressTab('Favourites');
  services.mediaStore.mode = 'succeed';

  await pressTab('Explore');

  expect(screen.UNSAFE_queryAllByType(Image)).not.toEqual([]);
});

test('a cached photo shows offline after a restart, without a request', async () => {
  const { keyValueStorage, photoFileSystem } = await launchOnMeal();
  const mediaStore = createFakeMediaStore('fail');
  const services = createFakeServices({ keyValueStorage, photoFileSystem, mediaStore });

  await restartApp(services);
  await openMeal(services, CAESAR_SALAD);

  expect(findPhoto()).toBeDefined();
  expect(countRequests(services)).toBe(0);
});

test('a photo that the system purged from the cache is downloaded again', async () => {
  const services = await launchOnMeal();
  services.photoFileSystem.files.clear();
  await reopenMeal(services);

  await emitImageEvent('error');

  expect(services.photoFileSystem.files.has(FILE_NAME)).toBe(true);
  expect(findPhoto()).toBeDefined();
});

test('Explore requests at most six photos at a time', async () => {
  const { mediaStore } = await launchUncached({ mode: 'hang' });

  expect(mediaStore.requestedPhotoKeys).toHaveLength(6);
});
