import {
  CachesDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { PhotoFileSystem } from '../photos';
import { encodeBase64 } from './base64';

const PHOTO_DIRECTORY = `${CachesDirectoryPath}/photos`;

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
