import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** BCP 47 tags, most preferred first. */
  getLocaleTags(): string[];
  setKeepAwake(isEnabled: boolean): void;
}

export const NativeDevice = TurboModuleRegistry.getEnforcing<Spec>('NativeDevice');
