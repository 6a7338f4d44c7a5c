import type { Language } from '../../domain/language';
import type { Speaker } from '../types';
import { NativeDevice } from './specs/NativeDevice';
import { NativeSpeaker } from './specs/NativeSpeaker';

const DEFAULT_VOICE_TAGS: Record<Language, string> = {
  en: 'en-US',
  fr: 'fr-FR',
  es: 'es-ES',
  de: 'de-DE',
};

/** The user's regional variants of `language` (`fr-CA`), then its default voice. */
function getVoiceTags(language: Language): string[] {
  const regionalTags = NativeDevice.getLocaleTags().filter(tag => tag.startsWith(`${language}-`));
  return [...regionalTags, DEFAULT_VOICE_TAGS[language]];
}

export const nativeSpeaker: Speaker = {
  speak: (text, language) => NativeSpeaker.speak(text, getVoiceTags(language)),
  stop: () => NativeSpeaker.stop(),
};
