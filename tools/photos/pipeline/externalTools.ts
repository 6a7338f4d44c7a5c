// Runs Blender and the denoiser.
import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { DENOISE_SCRIPT_PATH, RENDER_SCRIPT_PATH } from './paths';

const BLENDER_COMMAND = process.env.BLENDER ?? 'blender';
const DENOISER_PATH = resolve(process.env.OIDN_LIBRARY ?? '.denoiser/lib/libOpenImageDenoise.so');

const canRunCommand = (command: string) => spawnSync(command, ['--version']).status === 0;

/** One message per missing prerequisite. */
export function findMissingTools(): string[] {
  const checks: [boolean, string][] = [
    [
      canRunCommand(BLENDER_COMMAND),
      `Blender did not start as "${BLENDER_COMMAND}". Install Blender 3.4, or set BLENDER to its path.`,
    ],
    [canRunCommand('python3'), 'python3 did not start. Install Python 3.'],
    [
      existsSync(DENOISER_PATH),
      `Open Image Denoise is not at ${DENOISER_PATH}. Install version 2, and set OIDN_LIBRARY to its shared library.`,
    ],
  ];
  return checks.filter(([isPresent]) => !isPresent).map(([, message]) => message);
}

export function runBlender(sceneDirectory: string, threadCount: number): void {
  const options = [
    '--background',
    '--factory-startup',
    '--threads',
    String(threadCount),
    '--python-exit-code',
    '1',
  ];
  execFileSync(
    BLENDER_COMMAND,
    [...options, '--python', RENDER_SCRIPT_PATH, '--', sceneDirectory],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

export function runDenoiser(sceneDirectory: string, resolution: number, threadCount: number): void {
  const parameters = [sceneDirectory, String(resolution), String(threadCount), DENOISER_PATH];
  execFileSync('python3', [DENOISE_SCRIPT_PATH, ...parameters], { stdio: 'inherit' });
}
