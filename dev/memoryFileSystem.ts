import type { PhotoFileSystem } from '../src/services/photos';

export interface MemoryFileSystem extends PhotoFileSystem {
  /** By file name. Clearing it simulates the operating system purging the cache. */
  files: Map<string, Uint8Array>;
  /** Mutable: makes `writeFile` reject. */
  faults: { isDiskFull: boolean };
}

export function createMemoryFileSystem(): MemoryFileSystem {
  const files = new Map<string, Uint8Array>();
  const faults = { isDiskFull: false };
  return {
    files,
    faults,
    hasFile: fileName => Promise.resolve(files.has(fileName)),
    writeFile(fileName, bytes) {
      if (faults.isDiskFull) return Promise.reject(new Error(`No space left for "${fileName}"`));
      files.set(fileName, bytes);
      return Promise.resolve();
    },
    moveFile(sourceName, targetName) {
      const bytes = files.get(sourceName);
      if (!bytes) return Promise.reject(new Error(`Source "${sourceName}" does not exist`));
      if (files.has(targetName)) return Promise.reject(new Error(`Target "${targetName}" exists`));
      files.delete(sourceName);
      files.set(targetName, bytes);
      return Promise.resolve();
    },
    deleteFile(fileName) {
      files.delete(fileName);
      return Promise.resolve();
    },
    getFileUri: fileName => `file:///cache/photos/${fileName}`,
  };
}
