import { createFakeBilling } from '../../dev/billing.fake';
import type { FakeBilling } from '../../dev/billing.fake';
import { createMemoryFileSystem } from '../../dev/memoryFileSystem';
import type { MemoryFileSystem } from '../../dev/memoryFileSystem';
import { createMemoryStorage } from '../../dev/memoryStorage';
import type { MemoryStorage } from '../../dev/memoryStorage';
import { createSeededRandom } from '../../src/domain/random';
import { createPhotoCache } from '../../src/services/photos/photoCache';
import type { Services } from '../../src/services/types';
import { createFakeMediaStore } from './fakeMediaStore';
import type { FakeMediaStore } from './fakeMediaStore';
import {
  createFakeClock,
  createFakeDevice,
  createFakeFilePicker,
  createFakeLinks,
  createFakeSharing,
  createFakeSpeaker,
  createFakeVoiceAssistant,
} from './platformFakes';
import type {
  FakeClock,
  FakeDevice,
  FakeFilePicker,
  FakeLinks,
  FakeSharing,
  FakeSpeaker,
  FakeVoiceAssistant,
} from './platformFakes';

export * from './fakeMediaStore';
export * from './platformFakes';

/** Tuesday 12 January 2027, 08:00 local time. */
export const DEFAULT_NOW = new Date(2027, 0, 12, 8);

export interface FakeServices extends Services {
  billing: FakeBilling;
  clock: FakeClock;
  device: FakeDevice;
  filePicker: FakeFilePicker;
  keyValueStorage: MemoryStorage;
  links: FakeLinks;
  sharing: FakeSharing;
  speaker: FakeSpeaker;
  voiceAssistant: FakeVoiceAssistant;
  /** The two fakes under `photoCache`, which is the real implementation. */
  mediaStore: FakeMediaStore;
  photoFileSystem: MemoryFileSystem;
}

/** To simulate a restart, pass the same object again: a new one would repeat the random ids. */
export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  const {
    clock = createFakeClock(DEFAULT_NOW),
    mediaStore = createFakeMediaStore(),
    photoFileSystem = createMemoryFileSystem(),
  } = overrides;
  return {
    billing: createFakeBilling(clock),
    clock,
    device: createFakeDevice(),
    filePicker: createFakeFilePicker(),
    getRandomNumber: createSeededRandom(1),
    keyValueStorage: createMemoryStorage(),
    links: createFakeLinks(),
    mediaStore,
    photoCache: createPhotoCache({
      fileSystem: photoFileSystem,
      fetchPhoto: mediaStore.fetchPhoto,
    }),
    photoFileSystem,
    sharing: createFakeSharing(),
    speaker: createFakeSpeaker(),
    voiceAssistant: createFakeVoiceAssistant(),
    ...overrides,
  };
}
