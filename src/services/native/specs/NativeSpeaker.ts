import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Interrupts any current speech and uses the first of `localeTags` that has a voice. Resolves
   * when the utterance is queued, and rejects when none has a voice.
   */
  speak(text: string, localeTags: string[]): Promise<void>;
  stop(): void;
}

export const NativeSpeaker = TurboModuleRegistry.getEnforcing<Spec>('NativeSpeaker');
