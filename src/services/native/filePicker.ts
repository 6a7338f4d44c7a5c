import { MAX_BACKUP_BYTES } from '../../storage/backup';
import type { FilePicker } from '../types';
import { NativeFilePicker } from './specs/NativeFilePicker';

export const nativeFilePicker: FilePicker = {
  async pickFile() {
    const document = await NativeFilePicker.pickDocument(MAX_BACKUP_BYTES);
    if (!document) return null;
    return {
      sizeBytes: document.sizeBytes,
      readText: () => NativeFilePicker.readDocument(document.location),
    };
  },
};
