import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { findBundleErrors, formatMegabytes, MAX_BYTECODE_BYTES } from './checkBundle';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build', 'bundle');
const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runProgram(programPath: string, programArguments: string[]): void {
  execFileSync(programPath, programArguments, {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function getHermesCompilerPath(): string {
  const compiler = HERMES_COMPILERS[process.platform];
  if (!compiler) throw new Error(`hermes-compiler has no binary for "${process.platform}"`);
  // hermes-compiler is a dependency of react-native, which selects the matching version.
  const manifestPath = require.resolve('hermes-compiler/package.json', {
    paths: [require.resolve('react-native/package.json')],
  });
  return path.join(path.dirname(manifestPath), 'hermesc', compiler);
}

function listModulePaths(sourceMapPath: string): string[] {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  return sources.map(source =>
    path.relative(PROJECT_DIRECTORY, source).replaceAll(path.sep, path.posix.sep),
  );
}

/** Builds the release bundle of `platform`, prints its size and returns its errors. */
function buildBundle(platform: 'ios' | 'android'): string[] {
  const scriptPath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${scriptPath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  runProgram(process.execPath, [
    require.resolve('react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=true',
    `--bundle-output=${scriptPath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, `${platform}-assets`)}`,
  ]);
  runProgram(getHermesCompilerPath(), [
    '-O',
    '-w',
    // As in both native release builds, this moves the debug information out of the bytecode.
    '-output-source-map',
    '-emit-binary',
    '-out',
    bytecodePath,
    scriptPath,
  ]);

  const bytecodeBytes = statSync(bytecodePath).size;
  const modulePaths = listModulePaths(sourceMapPath);
  console.log(
    `${platform}: ${modulePaths.length} modules, ` +
      `${formatMegabytes(statSync(scriptPath).size)} of JavaScript, ` +
      `${formatMegabytes(bytecodeBytes)} of bytecode (limit ${formatMegabytes(MAX_BYTECODE_BYTES)})`,
  );
  return findBundleErrors({ bytecodeBytes, modulePaths }).map(
    error => `The ${platform} bundle ${error}`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const errors = [...buildBundle('ios'), ...buildBundle('android')];
errors.forEach(error => console.error(error));
process.exitCode = errors.length > 0 ? 1 : 0;
