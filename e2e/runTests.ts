import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { openPreview, parsePositiveNumber, SHARED_OPTIONS } from './support/commandLine';
import type { TestSettings } from './support/testSetup';

const SUITE_NAMES = ['detectors', 'flows', 'states'];

/**
 * Usage: `npm run test:e2e -- [suite…] [--state pattern] [--variant pattern | --all-variants]
 * [--url page] [--workers count]`. Resolves to the exit code.
 */
async function runTests(): Promise<number> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { ...SHARED_OPTIONS, 'all-variants': { type: 'boolean' } },
  });
  const defaultSuiteNames = values.state ? ['states'] : SUITE_NAMES;
  const suiteNames = positionals.length > 0 ? positionals : defaultSuiteNames;
  const workerCount = parsePositiveNumber('workers', values.workers);

  const preview = await openPreview(values.url, 'e2e-preview');
  const settings: TestSettings = {
    previewUrl: preview.url,
    workerCount,
    statePattern: values.state,
    variantPattern: values['all-variants'] ? '.' : values.variant,
  };
  const runner = spawn(
    process.execPath,
    [
      '--import=tsx',
      '--test',
      '--test-concurrency=1',
      '--test-reporter=spec',
      ...suiteNames.map(name => path.join(__dirname, `${name}.e2e.ts`)),
    ],
    { stdio: 'inherit', env: { ...process.env, E2E_SETTINGS: JSON.stringify(settings) } },
  );
  await once(runner, 'exit');
  await preview.close();
  return runner.exitCode ?? 1;
}

void runTests().then(exitCode => process.exit(exitCode));
