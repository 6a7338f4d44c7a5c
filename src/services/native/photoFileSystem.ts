import {
  CachesDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { PhotoFileSystem } from '../photos';

// Hermes provides `btoa`, but React Native's types omit it.
declare function btoa(binaryText: string): string;

const PHOTO_DIRECTORY = `${CachesDirectoryPath}/photos`;

/** Spreading a whole photo into one `String.fromCharCode` call would overflow the stack. */
const CHUNK_SIZE_BYTES = 8192;

function encodeBase64(bytes: Uint8Array): string {
  let binaryText = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
    binaryText += String.fromCharCode(...bytes.subarray(offset, offset + CHUNK_SIZE_BYTES));
  }
  return btoa(binaryText);
}

function getPath(fileName: string): string {
  return `${PHOTO_DIRECTORY}/${fileName}`;
}

export const nativePhotoFileSystem: PhotoFileSystem = {
  hasFile: fileName => exists(getPath(fileName)),
  async writeFile(fileName, bytes) {
    await mkdir(PHOTO_DIRECTORY);
    await writeFile(getPath(fileName), encodeBase64(bytes), 'base64');
  },
  moveFile: (sourceName, targetName) => moveFile(getPath(sourceName), getPath(targetName)),
  async deleteFile(fileName) {
    const path = getPath(fileName);
    if (await exists(path)) await unlink(path);
  },
  getFileUri: fileName => `file://${getPath(fileName)}`,
};
