import type { VoiceAssistant } from '../types';
import { NativeSiriIOS } from './specs/NativeSiriIOS';

/** Android has no assistant integration: its launcher shortcut opens the app, which speaks. */
export const nativeVoiceAssistant: VoiceAssistant = {
  saveAnswers: (answersByDate, defaultAnswer) =>
    NativeSiriIOS?.saveAnswers(answersByDate, defaultAnswer),
};
