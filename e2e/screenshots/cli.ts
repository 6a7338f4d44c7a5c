import { rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { PROJECT_DIRECTORY } from '../../dev/staticServer';
import type { AppState } from '../states/types';
import { launchBrowser } from '../support/browser';
import { openPreview, parsePositiveNumber, SHARED_OPTIONS } from '../support/commandLine';
import { selectStates, selectVariants } from '../support/selection';
import { captureState } from './captureState';
import type { CaptureOptions, Screenshot } from './captureState';
import { writeContactSheets } from './contactSheets';
import { runWorkers } from './runWorkers';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build', 'screenshots');
const SHEET_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'contact-sheets');

/** Returns the screenshots in the order of `states`. A state that fails sets the exit code. */
async function captureStates(
  states: AppState[],
  workerCount: number,
  options: CaptureOptions,
): Promise<Screenshot[]> {
  const browser = await launchBrowser();
  const screenshotsByIndex: Screenshot[][] = [];
  await runWorkers(states, workerCount, async (state, index) => {
    try {
      screenshotsByIndex[index] = await captureState(browser, state, options);
      console.log(`${index + 1}/${states.length} ${state.name}`);
    } catch (error) {
      console.error(`State "${state.name}" failed: ${String(error)}`);
      process.exitCode = 1;
    }
  });
  await browser.close();
  return screenshotsByIndex.flat();
}

/**
 * Usage: `npm run screenshots -- [--state pattern] [--variant pattern] [--group-by-state]
 * [--pixel-ratio number] [--url page] [--workers count]`
 */
async function runCommand(): Promise<void> {
  const { values } = parseArgs({
    options: {
      ...SHARED_OPTIONS,
      'group-by-state': { type: 'boolean' },
      'pixel-ratio': { type: 'string', default: '1' },
    },
  });
  const states = selectStates(values.state);
  const variants = selectVariants(values.variant);
  const workerCount = parsePositiveNumber('workers', values.workers);
  const pixelRatio = parsePositiveNumber('pixel-ratio', values['pixel-ratio']);

  const preview = await openPreview(values.url, 'screenshot-preview');
  const screenshots = await captureStates(states, workerCount, {
    previewUrl: preview.url,
    variants,
    outputDirectory: OUTPUT_DIRECTORY,
    pixelRatio,
  });
  await preview.close();

  await rm(SHEET_DIRECTORY, { recursive: true, force: true });
  const grouping = values['group-by-state'] ? 'state' : 'variant';
  const sheetCount = await writeContactSheets(screenshots, grouping, SHEET_DIRECTORY, workerCount);
  console.log(
    `Wrote ${screenshots.length} screenshots and ${sheetCount} contact sheets to ${OUTPUT_DIRECTORY}`,
  );
}

void runCommand();
