import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type PickedDocument = {
  /** A file path on iOS and a `content://` URI on Android. react-native-fs reads both. */
  location: string;
  /** Absent when the document provider does not report a size. */
  sizeBytes?: number;
};

export interface Spec extends TurboModule {
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

export const NativeFilePicker = TurboModuleRegistry.getEnforcing<Spec>('NativeFilePicker');
