import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const UNTYPED_FILES = ['**/*.{js,mjs}', '**/*.test.{ts,tsx}', 'test/**/*.{ts,tsx}'];

// A layer may import its own directories and those of the layers below it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['store'],
  ['storage', 'data', 'services', 'i18n', 'constants'],
  ['domain'],
].map(directories => directories.map(directory => `./src/${directory}`));

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  // navigation/routes.ts holds only the route types, which screens and hooks need.
  except: ['./routes.ts'],
}));

export default defineConfig(
  { ignores: ['build', 'android', 'ios', 'coverage', '.denoiser'] },
  {
    files: ['**/*.{js,mjs,ts,tsx}'],
    extends: [js.configs.recommended, tseslint.configs.recommended],
    rules: {
      eqeqeq: 'error',
      // The root modules add over 1 MB to the bundle; import by subpath.
      'no-restricted-imports': ['error', 'date-fns', 'date-fns/locale'],
    },
  },
  {
    files: ['{src,dev,test}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: UNTYPED_FILES,
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['./tsconfig.json', './tsconfig.node.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: UNTYPED_FILES,
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: UNTYPED_FILES,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-extraneous-dependencies': ['error', { devDependencies: false }],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './src', from: ['./bench', './dev', './e2e', './test', './tools'] },
            { target: './src/domain', from: './node_modules', except: ['./date-fns'] },
          ],
        },
      ],
    },
  },
);
