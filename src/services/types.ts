import type { DateKey } from '../domain/dates';
import type { Language } from '../domain/language';
import type { ThemeSetting } from '../domain/settings';
import type { Billing } from './billing';

export type Unsubscribe = () => void;

export interface Speaker {
  /** Interrupts any current speech. Rejects when the device cannot speak `language`. */
  speak(text: string, language: Language): Promise<void>;
  stop(): void;
}

export interface VoiceAssistant {
  /** Replaces the precomputed sentences that Siri reads without starting JavaScript. */
  saveAnswers(answersByDate: Record<DateKey, string>, defaultAnswer: string): void;
}

/** The subset of AsyncStorage 3 that the app uses. Each call is atomic; two calls are not. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface PhotoCache {
  /**
   * Resolves to the URI of the cached file, downloading it first when it is missing. Aborting
   * `signal` cancels a request that is still queued.
   */
  loadPhoto(photoKey: string, signal: AbortSignal): Promise<string>;
  /** The URI that `loadPhoto` last resolved to since launch. The file may have been purged. */
  getLastUri(photoKey: string): string | undefined;
  /** Serves requests for `photoKeys`, queued or future, before all others. */
  prioritizePhotos(photoKeys: readonly string[]): void;
  /** Deletes a cached file that could not be displayed. Never rejects. */
  evictPhoto(photoKey: string): Promise<void>;
}

/** Sharing resolves also when the user closes the share sheet without sharing. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareJsonFile(fileName: string, contents: string): Promise<void>;
  /** Deletes the app's own copies of shared files. */
  deleteSharedFiles(): Promise<void>;
}

export interface PickedFile {
  sizeBytes: number;
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface Clock {
  getNow(): Date;
}

export interface Device {
  /** The user's languages, most preferred first, such as `fr-CA`. */
  getLocaleTags(): string[];
  setKeepAwake(isEnabled: boolean): void;
  /** Makes the system's own views, such as the share sheet, follow `theme`. */
  setTheme(theme: ThemeSetting): void;
  vibrate(): void;
  /** Calls `listener` each time the app returns to the foreground. */
  subscribeToForeground(listener: () => void): Unsubscribe;
}

export interface Links {
  getInitialUrl(): Promise<string | null>;
  subscribeToUrls(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
}

/** Everything that touches the platform. Each entry point passes its own set to `App`. */
export interface Services {
  billing: Billing;
  clock: Clock;
  device: Device;
  filePicker: FilePicker;
  keyValueStorage: KeyValueStorage;
  links: Links;
  photoCache: PhotoCache;
  sharing: Sharing;
  speaker: Speaker;
  voiceAssistant: VoiceAssistant;
  /** Returns a number in [0, 1), for ids, Random and planner seeds. */
  getRandomNumber: () => number;
}
