import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createPhotoCache, createPhotoFetcher } from '../photos';
import { systemClock, systemLinks } from '../system';
import type { Services } from '../types';
import { createNativeBilling } from './billing';
import { nativeDevice } from './device';
import { nativeFilePicker } from './filePicker';
import { nativePhotoFileSystem } from './photoFileSystem';
import { nativeSharing } from './sharing';
import { nativeSpeaker } from './speaker';
import { nativeVoiceAssistant } from './voiceAssistant';

/** Names the SQLite database that holds the user's data. Changing it orphans that data. */
const DATABASE_NAME = 'gramwise';

export function createNativeServices({ mediaBaseUrl }: { mediaBaseUrl: string }): Services {
  return {
    billing: createNativeBilling(systemClock),
    clock: systemClock,
    device: nativeDevice,
    filePicker: nativeFilePicker,
    keyValueStorage: createAsyncStorage(DATABASE_NAME),
    links: systemLinks,
    photoCache: createPhotoCache({
      fileSystem: nativePhotoFileSystem,
      fetchPhoto: createPhotoFetcher(mediaBaseUrl),
    }),
    sharing: nativeSharing,
    speaker: nativeSpeaker,
    voiceAssistant: nativeVoiceAssistant,
    getRandomNumber: Math.random,
  };
}
