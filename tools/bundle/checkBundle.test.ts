import { findBundleErrors, MAX_BYTECODE_BYTES } from './checkBundle';

it('accepts app and library modules up to the size limit', () => {
  const modulePaths = ['index.js', 'src/App.tsx', 'node_modules/a-library/dev/index.js'];
  expect(findBundleErrors({ bytecodeBytes: MAX_BYTECODE_BYTES, modulePaths })).toEqual([]);
});

it.each([
  'dev/billing.fake.ts',
  'test/fakes/index.ts',
  'tools/photos/cli.ts',
  'node_modules/react-native-web/dist/index.js',
])('rejects a bundle that holds %s', modulePath => {
  const errors = findBundleErrors({ bytecodeBytes: 1, modulePaths: [modulePath] });
  expect(errors).toEqual([expect.stringContaining(modulePath)]);
});

it('rejects bytecode over the size limit', () => {
  const errors = findBundleErrors({ bytecodeBytes: MAX_BYTECODE_BYTES + 1, modulePaths: [] });
  expect(errors).toEqual([expect.stringContaining('limit')]);
});
