import { availableParallelism } from 'node:os';
import path from 'node:path';
import { buildAndServePreview } from '../../dev/buildPreview';
import type { PreviewServer } from '../../dev/buildPreview';
import { PROJECT_DIRECTORY } from '../../dev/staticServer';

const MAX_DEFAULT_WORKER_COUNT = 4;

/** The `parseArgs` options that the tests and the screenshots share. */
export const SHARED_OPTIONS = {
  /** A regular expression for state names. */
  state: { type: 'string' },
  /** A regular expression for variant names, such as `de-320-dark-text200`. */
  variant: { type: 'string' },
  /** The URL of a running preview. When set, no preview is built. */
  url: { type: 'string' },
  /** The number of pages that are open at once. */
  workers: {
    type: 'string',
    default: String(Math.min(availableParallelism(), MAX_DEFAULT_WORKER_COUNT)),
  },
} as const;

export function parsePositiveNumber(optionName: string, text: string): number {
  if (Number(text) > 0) return Number(text);
  throw new Error(`--${optionName} is "${text}"; expected a positive number`);
}

/** Builds the preview into build/`directoryName` and serves it, unless `url` is set. */
export function openPreview(
  url: string | undefined,
  directoryName: string,
): Promise<PreviewServer> {
  if (url) return Promise.resolve({ url, close: () => Promise.resolve() });
  console.log('Building the preview…');
  return buildAndServePreview(path.join(PROJECT_DIRECTORY, 'build', directoryName));
}
