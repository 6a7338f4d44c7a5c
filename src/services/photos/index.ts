export { createPhotoCache } from './photoCache';
export { createPhotoFetcher } from './photoFetcher';
export type { FetchPhoto, PhotoFileSystem } from './types';
