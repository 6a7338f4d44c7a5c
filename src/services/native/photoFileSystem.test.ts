import { exists, mkdir, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { nativePhotoFileSystem } from './photoFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('writes every byte of a 1 MB photo as base64', async () => {
  const bytes = Uint8Array.from({ length: 1_000_001 }, (_, index) => index % 256);
  await nativePhotoFileSystem.writeFile('bowl.jpg', bytes);
  const expectedBase64 = Buffer.from(bytes).toString('base64');
  expect(writeFile).toHaveBeenCalledWith('/cache/photos/bowl.jpg', expectedBase64, 'base64');
});

test('creates the directory on every write, because the system may purge it', async () => {
  await nativePhotoFileSystem.writeFile('first.jpg', Uint8Array.of(1));
  await nativePhotoFileSystem.writeFile('second.jpg', Uint8Array.of(2));
  expect(jest.mocked(mkdir).mock.calls).toEqual([['/cache/photos'], ['/cache/photos']]);
});

test.each([
  ['an existing file', true, [['/cache/photos/bowl.jpg']]],
  ['no missing file', false, []],
])('unlinks %s', async (_, isPresent, expectedCalls) => {
  jest.mocked(exists).mockResolvedValue(isPresent);
  await nativePhotoFileSystem.deleteFile('bowl.jpg');
  expect(jest.mocked(unlink).mock.calls).toEqual(expectedCalls);
});

test('gives Image a file URI', () => {
  expect(nativePhotoFileSystem.getFileUri('bowl.jpg')).toBe('file:///cache/photos/bowl.jpg');
});
