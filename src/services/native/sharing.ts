import { CachesDirectoryPath, exists, mkdir, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { Sharing } from '../types';
import { encodeTextAsBase64 } from './base64';

/** On Android, react-native-share's file provider exposes only the cache directory. */
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

async function deleteSharedFiles(): Promise<void> {
  if (await exists(EXPORT_DIRECTORY)) await unlink(EXPORT_DIRECTORY);
}

export const nativeSharing: Sharing = {
  deleteSharedFiles,

  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  // The file stays until the next export, because Android's share target reads it asynchronously.
  async shareJsonFile(fileName, contents) {
    const path = `${EXPORT_DIRECTORY}/${fileName}`;
    await deleteSharedFiles();
    await mkdir(EXPORT_DIRECTORY);
    await writeFile(path, encodeTextAsBase64(contents), 'base64');
    const url = encodeURI(`file://${path}`);
    await Share.open({ url, type: 'application/json', failOnCancel: false });
  },
};
