import { readFile } from '@dr.pogodin/react-native-fs';
import type { FilePicker } from '../types';
import { NativeFilePicker } from './specs/NativeFilePicker';

export const nativeFilePicker: FilePicker = {
  async pickFile() {
    const document = await NativeFilePicker.pickDocument();
    if (!document) return null;
    return {
      // A file of unknown size may be a valid backup, so it must pass the caller's size limit.
      sizeBytes: document.sizeBytes ?? 0,
      readText: () => readFile(document.location, 'utf8'),
    };
  },
};
