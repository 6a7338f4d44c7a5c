import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { writeStoredData } from '../../dev/scenarios';
import { RecipePhoto } from '../../src/components/meals/RecipePhoto';
import { catalogue } from '../../src/data/catalogue';
import type { StoredData } from '../../src/domain/userData';
import { BulkBanner } from '../../src/screens/Explore/BulkBanner';
import { createPhotoCache } from '../../src/services/photos/photoCache';
import { createFakeServices, JPEG_BYTES } from '../fakes';
import type { FakeServices } from '../fakes';
import { launchApp, renderApp, runAndSettle } from '../support';
import { HISTORIES } from './histories';

// The geometry of a phone of 390 by 844 points. Jest computes no layout, so the test reports it.
const WIDTH = 390;
const VIEWPORT_HEIGHT = 600;
const ROW_HEIGHT = 250;
const COLUMN_COUNT = 2;
const SCROLL_MS_PER_ROW = 50;
const ROW_COUNT = Math.ceil(catalogue.recipes.length / COLUMN_COUNT);
const VISIBLE_CARD_COUNT = Math.ceil(VIEWPORT_HEIGHT / ROW_HEIGHT) * COLUMN_COUNT;

const MAX_MOUNTED_CARD_COUNT = 40;

function getScrollView(): ReactTestInstance {
  return screen.UNSAFE_getByType(FlatList).find(node => String(node.type) === 'RCTScrollView');
}

function listMountedRows(): ReactTestInstance[] {
  return getScrollView().findAll(node => 'onCellLayout' in node.props, { deep: false });
}

function reportLayout(node: ReactTestInstance, y: number, height: number): void {
  fireEvent(node, 'layout', { nativeEvent: { layout: { x: 0, y, width: WIDTH, height } } });
}

/** Scrolls `rowIndex` to the top, and lays out rows until the list mounts no more. */
async function scrollToRow(rowIndex: number): Promise<void> {
  const contentSize = { width: WIDTH, height: ROW_COUNT * ROW_HEIGHT };
  await runAndSettle(() => {
    reportLayout(getScrollView(), 0, VIEWPORT_HEIGHT);
    fireEvent(getScrollView(), 'contentSizeChange', contentSize.width, contentSize.height);
    fireEvent.scroll(getScrollView(), {
      timeStamp: rowIndex * SCROLL_MS_PER_ROW,
      nativeEvent: {
        contentOffset: { x: 0, y: rowIndex * ROW_HEIGHT },
        contentSize,
        layoutMeasurement: { width: WIDTH, height: VIEWPORT_HEIGHT },
      },
    });
  });

  const measuredRows = new Set<ReactTestInstance>();
  let newRows = listMountedRows();
  while (newRows.length > 0) {
    await runAndSettle(() => {
      for (const row of newRows) {
        const view = row.find(node => String(node.type) === 'View');
        reportLayout(view, row.props.index * ROW_HEIGHT, ROW_HEIGHT);
        measuredRows.add(row);
      }
    });
    newRows = listMountedRows().filter(row => !measuredRows.has(row));
  }
}

function listVisiblePhotoKeys(rowIndex: number): string[] {
  const firstIndex = rowIndex * COLUMN_COUNT;
  return catalogue.recipes
    .slice(firstIndex, firstIndex + VISIBLE_CARD_COUNT)
    .map(recipe => recipe.photoKey);
}

function listBannerPhotoKeys(): string[] {
  const photos = screen.UNSAFE_getByType(BulkBanner).findAllByType(RecipePhoto);
  return photos.map(photo => photo.props.recipe.photoKey);
}

/** Starts the app over the photo files of `services`, with downloads that wait for the test. */
async function launchWithManualDownloads(
  data: StoredData,
  services: FakeServices = createFakeServices(),
) {
  const requestedKeys: string[] = [];
  const pendingResponses: (() => void)[] = [];
  services.photoCache = createPhotoCache({
    fileSystem: services.photoFileSystem,
    fetchPhoto(photoKey) {
      requestedKeys.push(photoKey);
      return new Promise(resolve => pendingResponses.push(() => resolve(JPEG_BYTES)));
    },
  });
  await writeStoredData(services.keyValueStorage, data);
  await renderApp(services);
  await scrollToRow(0);

  /** Resolves every running download until none starts. Returns how many ran in each round. */
  async function finishDownloads(): Promise<number[]> {
    const downloadCounts: number[] = [];
    while (pendingResponses.length > 0) {
      downloadCounts.push(pendingResponses.length);
      await runAndSettle(() => pendingResponses.splice(0).forEach(respond => respond()));
    }
    return downloadCounts;
  }
  return { requestedKeys, finishDownloads };
}

describe.each(HISTORIES)('with $history', ({ buildData }) => {
  test(`Explore mounts at most ${MAX_MOUNTED_CARD_COUNT} cards from its first row to its last`, async () => {
    await launchApp(buildData());

    const cardCounts: number[] = [];
    for (let rowIndex = 0; rowIndex < ROW_COUNT; rowIndex += 7) {
      await scrollToRow(rowIndex);
      cardCounts.push(listMountedRows().length * COLUMN_COUNT);
    }

    expect(listMountedRows().at(-1)?.props.index).toBe(ROW_COUNT - 1);
    expect(Math.max(...cardCounts)).toBeLessThanOrEqual(MAX_MOUNTED_CARD_COUNT);
  });

  test('Explore requests the visible photos first at launch', async () => {
    const { requestedKeys, finishDownloads } = await launchWithManualDownloads(buildData());
    const visibleKeys = new Set([...listBannerPhotoKeys(), ...listVisiblePhotoKeys(0)]);

    await finishDownloads();

    expect(new Set(requestedKeys.slice(0, visibleKeys.size))).toEqual(visibleKeys);
  });

  test('Explore requests the visible photos next after a scroll', async () => {
    const { requestedKeys, finishDownloads } = await launchWithManualDownloads(buildData());
    await scrollToRow(6);
    const earlierKeys = requestedKeys.splice(0);
    const visibleKeys = listVisiblePhotoKeys(6).filter(key => !earlierKeys.includes(key));

    await finishDownloads();

    expect(visibleKeys).not.toEqual([]);
    expect(requestedKeys.slice(0, visibleKeys.length)).toEqual(visibleKeys);
  });

  test('Explore downloads at most 6 photos at a time', async () => {
    const { finishDownloads } = await launchWithManualDownloads(buildData());
    await scrollToRow(6);

    const downloadCounts = await finishDownloads();

    expect(Math.max(...downloadCounts)).toBe(6);
  });

  test('Explore requests no cached photo after a restart', async () => {
    const services = createFakeServices();
    const cachedKeys = listVisiblePhotoKeys(0);
    const { signal } = new AbortController();
    await Promise.all(cachedKeys.map(key => services.photoCache.loadPhoto(key, signal)));
    const { requestedKeys, finishDownloads } = await launchWithManualDownloads(
      buildData(),
      services,
    );

    await finishDownloads();

    expect(requestedKeys).not.toEqual([]);
    expect(requestedKeys.filter(key => cachedKeys.includes(key))).toEqual([]);
  });
});
