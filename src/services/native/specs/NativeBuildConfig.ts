import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** The `MEDIA_BASE_URL` build setting. Release builds fail unless it is an HTTPS URL. */
  getMediaBaseUrl(): string;
}

export const NativeBuildConfig = TurboModuleRegistry.getEnforcing<Spec>('NativeBuildConfig');
