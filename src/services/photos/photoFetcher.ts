import axios from 'axios';
import type { FetchPhoto } from './types';

const DEFAULT_TIMEOUT_MS = 20_000;

/** Fetches `<baseUrl>/<photoKey>.jpg`. */
export function createPhotoFetcher(baseUrl: string, timeoutMs = DEFAULT_TIMEOUT_MS): FetchPhoto {
  const client = axios.create({
    baseURL: baseUrl,
    headers: { Accept: 'image/jpeg' },
    responseType: 'arraybuffer',
    timeout: timeoutMs,
  });

  return async photoKey => {
    const response = await client.get<ArrayBuffer>(`${photoKey}.jpg`);
    return new Uint8Array(response.data);
  };
}
