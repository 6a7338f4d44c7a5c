import type { DateKey } from '../../src/domain/dates';
import type { Language } from '../../src/domain/language';
import type {
  Clock,
  Device,
  FilePicker,
  Links,
  PickedFile,
  Sharing,
  Speaker,
  VoiceAssistant,
} from '../../src/services/types';

// A fake's public fields are mutable: tests set its inputs and read what it recorded.

export interface FakeClock extends Clock {
  setNow(now: Date): void;
  advanceBy(durationMs: number): void;
}

export function createFakeClock(start: Date): FakeClock {
  let nowMs = start.getTime();
  return {
    getNow: () => new Date(nowMs),
    setNow(now) {
      nowMs = now.getTime();
    },
    advanceBy(durationMs) {
      nowMs += durationMs;
    },
  };
}

export interface FakeDevice extends Device {
  localeTags: string[];
  isKeptAwake: boolean;
  vibrationCount: number;
  emitForeground(): void;
}

export function createFakeDevice(localeTags = ['en-US']): FakeDevice {
  const listeners = new Set<() => void>();
  const device: FakeDevice = {
    localeTags,
    isKeptAwake: false,
    vibrationCount: 0,
    emitForeground: () => listeners.forEach(listener => listener()),
    getLocaleTags: () => device.localeTags,
    setKeepAwake(isEnabled) {
      device.isKeptAwake = isEnabled;
    },
    setTheme: () => undefined,
    vibrate() {
      device.vibrationCount += 1;
    },
    subscribeToForeground(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return device;
}

export interface FakeLinks extends Links {
  initialUrl: string | null;
  openedUrls: string[];
  emitUrl(url: string): void;
}

export function createFakeLinks(initialUrl: string | null = null): FakeLinks {
  const listeners = new Set<(url: string) => void>();
  const links: FakeLinks = {
    initialUrl,
    openedUrls: [],
    emitUrl: url => listeners.forEach(listener => listener(url)),
    getInitialUrl: async () => links.initialUrl,
    subscribeToUrls(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async openUrl(url) {
      links.openedUrls.push(url);
    },
  };
  return links;
}

export interface FakeSpeaker extends Speaker {
  utterances: { text: string; language: Language }[];
  stopCount: number;
  shouldFail: boolean;
}

export function createFakeSpeaker(): FakeSpeaker {
  const speaker: FakeSpeaker = {
    utterances: [],
    stopCount: 0,
    shouldFail: false,
    async speak(text, language) {
      if (speaker.shouldFail) throw new Error(`No voice for language "${language}"`);
      speaker.utterances.push({ text, language });
    },
    stop() {
      speaker.stopCount += 1;
    },
  };
  return speaker;
}

export interface FakeVoiceAssistant extends VoiceAssistant {
  /** The arguments of each `saveAnswers` call, oldest first. */
  savedAnswers: { answersByDate: Record<DateKey, string>; defaultAnswer: string }[];
}

export function createFakeVoiceAssistant(): FakeVoiceAssistant {
  const savedAnswers: FakeVoiceAssistant['savedAnswers'] = [];
  return {
    savedAnswers,
    saveAnswers(answersByDate, defaultAnswer) {
      savedAnswers.push({ answersByDate, defaultAnswer });
    },
  };
}

export interface FakeSharing extends Sharing {
  sharedTexts: string[];
  sharedFiles: { fileName: string; contents: string }[];
  shouldFail: boolean;
}

export function createFakeSharing(): FakeSharing {
  const sharing: FakeSharing = {
    sharedTexts: [],
    sharedFiles: [],
    shouldFail: false,
    async shareText(text) {
      if (sharing.shouldFail) throw new Error('Injected shareText failure');
      sharing.sharedTexts.push(text);
    },
    async deleteSharedFiles() {
      sharing.sharedFiles = [];
    },
    async shareJsonFile(fileName, contents) {
      if (sharing.shouldFail) throw new Error('Injected shareJsonFile failure');
      sharing.sharedFiles.push({ fileName, contents });
    },
  };
  return sharing;
}

export interface FakeFilePicker extends FilePicker {
  /** The result of `pickFile`. Null simulates a cancelled picker. */
  file: PickedFile | null;
}

export function createFakeFilePicker(): FakeFilePicker {
  const filePicker: FakeFilePicker = {
    file: null,
    pickFile: async () => filePicker.file,
  };
  return filePicker;
}

export function createPickedFile(text: string): PickedFile {
  return { sizeBytes: Buffer.byteLength(text), readText: async () => text };
}
