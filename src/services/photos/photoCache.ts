import type { PhotoCache } from '../types';
import { isCompleteJpeg } from './jpeg';
import { createPrioritySemaphore } from './prioritySemaphore';
import type { FetchPhoto, PhotoFileSystem } from './types';

const MAX_CONCURRENT_DOWNLOADS = 6;

interface PhotoCacheOptions {
  fileSystem: PhotoFileSystem;
  fetchPhoto: FetchPhoto;
}

/** One load of a key, shared by every caller that requests the key before it settles. */
interface PendingLoad {
  signals: AbortSignal[];
  uri: Promise<string>;
}

function getFileName(photoKey: string): string {
  return `${photoKey}.jpg`;
}

export function createPhotoCache({ fileSystem, fetchPhoto }: PhotoCacheOptions): PhotoCache {
  const semaphore = createPrioritySemaphore(MAX_CONCURRENT_DOWNLOADS);
  const pendingLoads = new Map<string, PendingLoad>();
  const lastUris = new Map<string, string>();

  /** A file that cannot be deleted is harmless: the next download of its key overwrites it. */
  function tryDeleteFile(fileName: string): Promise<void> {
    return fileSystem.deleteFile(fileName).catch(() => undefined);
  }

  /** Writes under a temporary name first, so that `fileName` never holds a partial file. */
  async function writeAtomically(fileName: string, bytes: Uint8Array): Promise<void> {
    const temporaryName = `${fileName}.part`;
    try {
      await fileSystem.writeFile(temporaryName, bytes);
      await fileSystem.deleteFile(fileName);
      await fileSystem.moveFile(temporaryName, fileName);
    } catch (error) {
      await tryDeleteFile(temporaryName);
      throw error;
    }
  }

  async function downloadPhoto(photoKey: string): Promise<void> {
    const bytes = await fetchPhoto(photoKey);
    if (!isCompleteJpeg(bytes)) {
      throw new Error(`Response for photoKey "${photoKey}" is not a complete JPEG`);
    }
    await writeAtomically(getFileName(photoKey), bytes);
  }

  async function runLoad(photoKey: string, signals: readonly AbortSignal[]): Promise<string> {
    const fileName = getFileName(photoKey);
    let hasPermit = false;
    try {
      if (!(await fileSystem.hasFile(fileName))) {
        lastUris.delete(photoKey);
        await semaphore.acquire(photoKey);
        hasPermit = true;
        if (signals.every(signal => signal.aborted)) {
          throw new Error(`Every request for photoKey "${photoKey}" was aborted`);
        }
        await downloadPhoto(photoKey);
      }
      const uri = fileSystem.getFileUri(fileName);
      lastUris.set(photoKey, uri);
      return uri;
    } finally {
      pendingLoads.delete(photoKey);
      if (hasPermit) semaphore.release();
    }
  }

  return {
    loadPhoto(photoKey, signal) {
      const pendingLoad = pendingLoads.get(photoKey);
      if (pendingLoad) {
        pendingLoad.signals.push(signal);
        return pendingLoad.uri;
      }
      const signals = [signal];
      const uri = runLoad(photoKey, signals);
      pendingLoads.set(photoKey, { signals, uri });
      return uri;
    },
    getLastUri: photoKey => lastUris.get(photoKey),
    prioritizePhotos: photoKeys => semaphore.setPriorityKeys(photoKeys),
    evictPhoto(photoKey) {
      lastUris.delete(photoKey);
      return tryDeleteFile(getFileName(photoKey));
    },
  };
}
