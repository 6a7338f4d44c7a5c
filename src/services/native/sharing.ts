import { CachesDirectoryPath, mkdir, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { Sharing } from '../types';

/** On Android, react-native-share's file provider exposes only the cache directory. */
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

export const nativeSharing: Sharing = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  // The file is not deleted afterwards, because Android's share target reads it asynchronously.
  async shareJsonFile(fileName, contents) {
    const path = `${EXPORT_DIRECTORY}/${fileName}`;
    await mkdir(EXPORT_DIRECTORY);
    await writeFile(path, contents, 'utf8');
    const url = encodeURI(`file://${path}`);
    await Share.open({ url, type: 'application/json', failOnCancel: false });
  },
};
