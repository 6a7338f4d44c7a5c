import { createPhotoCache, createPhotoFetcher } from '../../src/services/photos';
import type { FetchPhoto } from '../../src/services/photos';
import type { FilePicker, PhotoCache } from '../../src/services/types';
import { createMemoryFileSystem } from '../memoryFileSystem';

const fetchPhotoOffline: FetchPhoto = photoKey =>
  Promise.reject(new Error(`Request for photoKey "${photoKey}" failed: photos=offline`));

/** The app's real cache, over files that are held in memory and shown through object URLs. */
export function createBrowserPhotoCache(mediaBaseUrl: string, isOffline: boolean): PhotoCache {
  const fileSystem = createMemoryFileSystem();
  const objectUrls = new WeakMap<Uint8Array, string>();

  function getFileUri(fileName: string): string {
    const bytes = fileSystem.files.get(fileName);
    if (!bytes) throw new Error(`File "${fileName}" does not exist`);
    const objectUrl =
      objectUrls.get(bytes) ??
      URL.createObjectURL(new Blob([bytes.slice()], { type: 'image/jpeg' }));
    objectUrls.set(bytes, objectUrl);
    return objectUrl;
  }

  return createPhotoCache({
    fileSystem: { ...fileSystem, getFileUri },
    fetchPhoto: isOffline ? fetchPhotoOffline : createPhotoFetcher(mediaBaseUrl),
  });
}

export const browserFilePicker: FilePicker = {
  pickFile: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
      });
      input.click();
    }),
};

export function downloadJsonFile(fileName: string, contents: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new File([contents], fileName, { type: 'application/json' }));
  link.download = fileName;
  link.click();
}
