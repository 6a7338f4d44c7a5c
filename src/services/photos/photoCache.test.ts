import { createMemoryFileSystem } from '../../../dev/memoryFileSystem';
import { createPhotoCache } from './photoCache';

const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 1, 2, 3, 0xff, 0xd9);
const SIX_KEYS = ['a', 'b', 'c', 'd', 'e', 'f'];

function flushPromises(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}

function createCache() {
  const fileSystem = createMemoryFileSystem();
  const fetchPhoto = jest.fn<Promise<Uint8Array>, [string]>().mockResolvedValue(JPEG);
  const cache = createPhotoCache({ fileSystem, fetchPhoto });
  const loadPhoto = (photoKey: string, { signal } = new AbortController()) =>
    cache.loadPhoto(photoKey, signal);
  const getFetchedKeys = () => fetchPhoto.mock.calls.map(([photoKey]) => photoKey);
  return { cache, fileSystem, fetchPhoto, loadPhoto, getFetchedKeys };
}

/** A cache with six downloads in progress. `finishDownload` completes the oldest. */
async function createSaturatedCache() {
  const context = createCache();
  const resolvers: ((bytes: Uint8Array) => void)[] = [];
  context.fetchPhoto.mockImplementation(() => new Promise(resolve => resolvers.push(resolve)));
  SIX_KEYS.forEach(photoKey => context.loadPhoto(photoKey));
  await flushPromises();

  async function finishDownload() {
    await flushPromises();
    resolvers.shift()?.(JPEG);
    await flushPromises();
  }
  return { ...context, finishDownload };
}

describe('caching', () => {
  test('stores one file per key and resolves to its URI', async () => {
    const { loadPhoto, fileSystem } = createCache();
    expect(await loadPhoto('bowl')).toBe('file:///cache/photos/bowl.jpg');
    expect([...fileSystem.files]).toEqual([['bowl.jpg', JPEG]]);
  });

  test('makes no request for a photo cached by an earlier launch', async () => {
    const { loadPhoto, fileSystem, fetchPhoto } = createCache();
    fileSystem.files.set('bowl.jpg', JPEG);
    await loadPhoto('bowl');
    expect(fetchPhoto).not.toHaveBeenCalled();
  });

  test('shares one download between simultaneous requests for a key', async () => {
    const { loadPhoto, getFetchedKeys } = createCache();
    await Promise.all([loadPhoto('bowl'), loadPhoto('bowl')]);
    expect(getFetchedKeys()).toEqual(['bowl']);
  });

  test('refills a purged cache', async () => {
    const { loadPhoto, fileSystem } = createCache();
    await loadPhoto('bowl');
    fileSystem.files.clear();
    await loadPhoto('bowl');
    expect(fileSystem.files.get('bowl.jpg')).toEqual(JPEG);
  });

  test('returns the last URI of a loaded photo', async () => {
    const { cache, loadPhoto } = createCache();
    const uri = await loadPhoto('bowl');
    expect(cache.getLastUri('bowl')).toBe(uri);
  });

  test('evicting a photo removes its file and its last URI', async () => {
    const { cache, loadPhoto, fileSystem } = createCache();
    await loadPhoto('bowl');
    await cache.evictPhoto('bowl');
    expect(fileSystem.files.size).toBe(0);
    expect(cache.getLastUri('bowl')).toBeUndefined();
  });
});

describe('faults', () => {
  test('evicting resolves when the file cannot be deleted', async () => {
    const { cache, fileSystem } = createCache();
    jest.spyOn(fileSystem, 'deleteFile').mockRejectedValue(new Error('EIO'));
    await expect(cache.evictPhoto('bowl')).resolves.toBeUndefined();
  });

  test('retries a failed download on the next request', async () => {
    const { loadPhoto, fetchPhoto } = createCache();
    fetchPhoto.mockRejectedValueOnce(new Error('offline'));
    await expect(loadPhoto('bowl')).rejects.toThrow('offline');
    await expect(loadPhoto('bowl')).resolves.toContain('bowl.jpg');
  });

  test('leaves no partial file when the disk fills during a write', async () => {
    const { loadPhoto, fileSystem } = createCache();
    jest.spyOn(fileSystem, 'writeFile').mockImplementation(async (fileName, bytes) => {
      fileSystem.files.set(fileName, bytes.slice(0, 4));
      throw new Error('ENOSPC');
    });
    await expect(loadPhoto('bowl')).rejects.toThrow('ENOSPC');
    expect(fileSystem.files.size).toBe(0);
  });

  test('caches again once a full disk has space', async () => {
    const { loadPhoto, fileSystem } = createCache();
    fileSystem.faults.isDiskFull = true;
    await Promise.allSettled(SIX_KEYS.map(photoKey => loadPhoto(photoKey)));
    fileSystem.faults.isDiskFull = false;
    await loadPhoto('a');
    expect([...fileSystem.files.keys()]).toEqual(['a.jpg']);
  });

  test('overwrites the temporary file of an interrupted launch', async () => {
    const { loadPhoto, fileSystem } = createCache();
    fileSystem.files.set('bowl.jpg.part', JPEG.slice(0, 4));
    await loadPhoto('bowl');
    expect([...fileSystem.files]).toEqual([['bowl.jpg', JPEG]]);
  });

  test('replaces a target file that exists, although iOS rejects a move onto one', async () => {
    const { loadPhoto, fileSystem, fetchPhoto } = createCache();
    fetchPhoto.mockImplementation(async () => {
      fileSystem.files.set('bowl.jpg', Uint8Array.of(0));
      return JPEG;
    });
    await loadPhoto('bowl');
    expect(fileSystem.files.get('bowl.jpg')).toEqual(JPEG);
  });
});

describe('with six downloads in progress', () => {
  test('a seventh stays queued', async () => {
    const { loadPhoto, getFetchedKeys } = await createSaturatedCache();
    loadPhoto('queued');
    await flushPromises();
    expect(getFetchedKeys()).toEqual(SIX_KEYS);
  });

  test('each finished download starts the oldest queued one', async () => {
    const { loadPhoto, finishDownload, getFetchedKeys } = await createSaturatedCache();
    loadPhoto('first');
    loadPhoto('second');
    await finishDownload();
    expect(getFetchedKeys()).toEqual([...SIX_KEYS, 'first']);
  });

  test('a cached photo resolves without waiting', async () => {
    const { loadPhoto, fileSystem } = await createSaturatedCache();
    fileSystem.files.set('cached.jpg', JPEG);
    await expect(loadPhoto('cached')).resolves.toContain('cached.jpg');
  });

  test('a queued key that is prioritised starts first', async () => {
    const { cache, loadPhoto, finishDownload, getFetchedKeys } = await createSaturatedCache();
    loadPhoto('offscreen');
    loadPhoto('visible');
    await flushPromises();
    cache.prioritizePhotos(['visible']);
    await finishDownload();
    expect(getFetchedKeys()).toEqual([...SIX_KEYS, 'visible']);
  });

  test('a key that is prioritised before its request starts first', async () => {
    const { cache, loadPhoto, finishDownload, getFetchedKeys } = await createSaturatedCache();
    cache.prioritizePhotos(['visible']);
    loadPhoto('offscreen');
    loadPhoto('visible');
    await finishDownload();
    expect(getFetchedKeys()).toEqual([...SIX_KEYS, 'visible']);
  });

  test('an aborted request is skipped', async () => {
    const { loadPhoto, finishDownload, getFetchedKeys } = await createSaturatedCache();
    const controller = new AbortController();
    const rejection = expect(loadPhoto('aborted', controller)).rejects.toThrow('was aborted');
    loadPhoto('next');
    controller.abort();
    await finishDownload();
    await rejection;
    expect(getFetchedKeys()).toEqual([...SIX_KEYS, 'next']);
  });

  test('a key stays queued while one of its requests is not aborted', async () => {
    const { loadPhoto, finishDownload, getFetchedKeys } = await createSaturatedCache();
    const controller = new AbortController();
    loadPhoto('shared', controller);
    controller.abort();
    loadPhoto('shared');
    await finishDownload();
    expect(getFetchedKeys()).toEqual([...SIX_KEYS, 'shared']);
  });
});
