import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type PickedDocument = {
  /** A file path on iOS and a `content://` URI on Android. */
  location: string;
  /** Exact up to `maxBytes`. For a larger file, some value above `maxBytes`. */
  sizeBytes: number;
};

export interface Spec extends TurboModule {
  /**
   * Resolves to null when the user cancels. When an Android provider reports no size, the module
   * counts the bytes and stops once they exceed `maxBytes`.
   */
  pickDocument(maxBytes: number): Promise<PickedDocument | null>;
  /** Decodes the file at `location` as UTF-8, with U+FFFD for each invalid sequence. */
  readDocument(location: string): Promise<string>;
}

export const NativeFilePicker = TurboModuleRegistry.getEnforcing<Spec>('NativeFilePicker');
