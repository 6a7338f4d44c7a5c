import type { FetchPhoto } from '../../src/services/photos';

/** The start and end markers of a JPEG, which is all that the photo cache checks. */
export const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0xff, 0xd9);

export interface FakeMediaStore {
  /** Mutable. `hang` never responds, which leaves every photo in its loading state. */
  mode: 'succeed' | 'fail' | 'hang';
  /** Mutable: the response body in mode `succeed`. */
  bytes: Uint8Array;
  requestedPhotoKeys: string[];
  fetchPhoto: FetchPhoto;
}

export function createFakeMediaStore(mode: FakeMediaStore['mode'] = 'succeed'): FakeMediaStore {
  const mediaStore: FakeMediaStore = {
    mode,
    bytes: JPEG_BYTES,
    requestedPhotoKeys: [],
    async fetchPhoto(photoKey) {
      mediaStore.requestedPhotoKeys.push(photoKey);
      if (mediaStore.mode === 'hang') return new Promise(() => undefined);
      if (mediaStore.mode === 'fail') throw new Error(`Injected failure for "${photoKey}"`);
      return mediaStore.bytes;
    },
  };
  return mediaStore;
}
