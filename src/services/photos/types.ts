/** One flat cache directory, which the operating system may purge at any time. */
export interface PhotoFileSystem {
  hasFile(fileName: string): Promise<boolean>;
  /** Creates the directory when it is missing, and overwrites an existing file. */
  writeFile(fileName: string, bytes: Uint8Array): Promise<void>;
  /** Rejects when `targetName` exists, as iOS does. */
  moveFile(sourceName: string, targetName: string): Promise<void>;
  /** Resolves when the file is already missing. */
  deleteFile(fileName: string): Promise<void>;
  /** A URI that `Image` can display. Called only for a file that exists. */
  getFileUri(fileName: string): string;
}

/** Resolves to the response body, which may be anything; the cache validates it. */
export type FetchPhoto = (photoKey: string) => Promise<Uint8Array>;
