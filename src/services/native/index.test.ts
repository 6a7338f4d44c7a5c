import * as fileSystem from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform, Vibration } from 'react-native';
import Share from 'react-native-share';
import { createNativeServices } from '.';
import { MAX_BACKUP_BYTES } from '../../storage/backup';
import { NativeDevice } from './specs/NativeDevice';
import { NativeFilePicker, type PickedDocument } from './specs/NativeFilePicker';
import { NativeSiriIOS } from './specs/NativeSiriIOS';
import { NativeSpeaker } from './specs/NativeSpeaker';

/** The stand-in for a module that only `platform` registers. */
function mockPlatformModule(platform: string, module: object): object | null {
  return require('react-native').Platform.OS === platform ? module : null;
}

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('./specs/NativeBillingAndroid', () => ({
  NativeBillingAndroid: mockPlatformModule('android', {}),
}));
jest.mock('./specs/NativeBillingIOS', () => ({ NativeBillingIOS: mockPlatformModule('ios', {}) }));
jest.mock('./specs/NativeDevice', () => ({
  NativeDevice: { getLocaleTags: () => ['fr-CA', 'en-GB'], setKeepAwake: jest.fn() },
}));
jest.mock('./specs/NativeFilePicker', () => ({
  NativeFilePicker: { pickDocument: jest.fn(), readDocument: jest.fn() },
}));
jest.mock('./specs/NativeSiriIOS', () => ({
  NativeSiriIOS: mockPlatformModule('ios', { saveAnswers: jest.fn() }),
}));
jest.mock('./specs/NativeSpeaker', () => ({ NativeSpeaker: { speak: jest.fn() } }));

const createServices = () => createNativeServices({ mediaBaseUrl: 'https://media.invalid' });

beforeEach(() => jest.clearAllMocks());

test("billing uses the platform's own store", () => {
  const expectedHost = Platform.OS === 'ios' ? 'apps.apple.com' : 'play.google.com';
  expect(createServices().billing.getManagementUrl('product')).toContain(expectedHost);
});

test('storage opens the database that released versions wrote', () => {
  createServices();
  expect(createAsyncStorage).toHaveBeenCalledWith('gramwise');
});

describe('speaker', () => {
  test.each([
    ['fr', ['fr-CA', 'fr-FR']],
    ['de', ['de-DE']],
  ] as const)('speaks %s with the voices %j, in order', async (language, expectedTags) => {
    await createServices().speaker.speak('text', language);
    expect(NativeSpeaker.speak).toHaveBeenCalledWith('text', expectedTags);
  });

  test('rejects when the device has no voice', async () => {
    jest.mocked(NativeSpeaker.speak).mockRejectedValueOnce(new Error('No voice'));
    await expect(createServices().speaker.speak('text', 'es')).rejects.toThrow('No voice');
  });
});

describe('device', () => {
  test('keeps the screen awake on request', () => {
    createServices().device.setKeepAwake(true);
    expect(NativeDevice.setKeepAwake).toHaveBeenCalledWith(true);
  });

  test('vibrates on request', () => {
    const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();
    createServices().device.vibrate();
    expect(vibrate).toHaveBeenCalledTimes(1);
  });
});

describe('voice assistant', () => {
  const answers = { '2027-01-12': 'Lunch: chicken bowl.' };
  const saveAnswers = () => createServices().voiceAssistant.saveAnswers(answers, 'Nothing');

  if (Platform.OS === 'ios') {
    test('passes the answers to Siri', () => {
      saveAnswers();
      expect(NativeSiriIOS?.saveAnswers).toHaveBeenCalledWith(answers, 'Nothing');
    });
  } else {
    test('accepts answers without a Siri module', () => {
      expect(saveAnswers).not.toThrow();
    });
  }
});

describe('sharing', () => {
  test('shares text without treating a closed sheet as an error', async () => {
    await createServices().sharing.shareText('Eggs');
    expect(Share.open).toHaveBeenCalledWith({ message: 'Eggs', failOnCancel: false });
  });

  test('writes a JSON file as UTF-8', async () => {
    const contents = '{"name":"Käse 🧀"}';
    await createServices().sharing.shareJsonFile('my backup.json', contents);
    expect(fileSystem.writeFile).toHaveBeenCalledWith(
      '/cache/exports/my backup.json',
      Buffer.from(contents, 'utf8').toString('base64'),
      'base64',
    );
  });

  test('shares a JSON file from the cache directory', async () => {
    await createServices().sharing.shareJsonFile('my backup.json', '{}');
    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///cache/exports/my%20backup.json',
      type: 'application/json',
      failOnCancel: false,
    });
  });

  test('deletes the copies of shared files', async () => {
    jest.mocked(fileSystem.exists).mockResolvedValueOnce(true);
    await createServices().sharing.deleteSharedFiles();
    expect(fileSystem.unlink).toHaveBeenCalledWith('/cache/exports');
  });

  test('opens no sheet when the file cannot be written', async () => {
    jest.mocked(fileSystem.writeFile).mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(createServices().sharing.shareJsonFile('a.json', '{}')).rejects.toThrow('ENOSPC');
    expect(Share.open).not.toHaveBeenCalled();
  });
});

describe('file picker', () => {
  function pickFile(document: PickedDocument | null) {
    jest.mocked(NativeFilePicker.pickDocument).mockResolvedValue(document);
    return createServices().filePicker.pickFile();
  }

  test('resolves to null when the user cancels', async () => {
    expect(await pickFile(null)).toBeNull();
  });

  test('reports the size without reading the file', async () => {
    const file = await pickFile({ location: 'content://video', sizeBytes: 4e9 });
    expect(file?.sizeBytes).toBe(4e9);
    expect(NativeFilePicker.readDocument).not.toHaveBeenCalled();
  });

  test('measures a file of unknown size up to the import limit', async () => {
    await pickFile(null);
    expect(NativeFilePicker.pickDocument).toHaveBeenCalledWith(MAX_BACKUP_BYTES);
  });

  test('reads the text at the picked location', async () => {
    const file = await pickFile({ location: 'content://backup', sizeBytes: 2 });
    jest.mocked(NativeFilePicker.readDocument).mockResolvedValue('{}');
    expect(await file?.readText()).toBe('{}');
    expect(NativeFilePicker.readDocument).toHaveBeenCalledWith('content://backup');
  });
});
