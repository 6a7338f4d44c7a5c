import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import type { Page } from 'playwright-core';
import type { AppState } from './states/types';
import { collectConsoleErrors } from './support/browser';
import { findAccessibilityFaults, findLayoutFaults, findYogaFaults } from './support/inspection';
import { selectStates, selectVariants } from './support/selection';
import { readTestSettings, setUpBrowser } from './support/testSetup';
import { getVariantName } from './support/variants';
import { visitState } from './support/visitState';

/** German has the longest words. One language takes one page load, which is most of the cost. */
const DEFAULT_VARIANT_NAMES = [
  'de-320-dark-text200',
  'de-320-light-text100',
  'de-390-light-text100',
  'de-820-light-text100',
];

const { previewUrl, workerCount, statePattern, variantPattern } = readTestSettings();
const variants = selectVariants(variantPattern ?? DEFAULT_VARIANT_NAMES.join('|'));

/** Returns each fault once, with the first variant that has it. */
async function findFaults(page: Page, state: AppState): Promise<string[]> {
  const consoleErrors = collectConsoleErrors(page);
  const variantNamesByFault = new Map<string, string>();
  const auditedKeys = new Set<string>();

  // Photos change no layout, and decoding them takes a third of the time. The flows load them.
  const offlineState = { ...state, parameters: { ...state.parameters, photos: 'offline' } };

  for await (const { variant, scrollFraction } of visitState(
    page,
    previewUrl,
    offlineState,
    variants,
  )) {
    const faults = [...(await findLayoutFaults(page)), ...(await findYogaFaults(page))];
    // axe-core is slow, and its findings depend on the texts and colours in view, not on sizes.
    const auditKey = `${variant.language}-${variant.theme}-${scrollFraction}`;
    if (!auditedKeys.has(auditKey)) faults.push(...(await findAccessibilityFaults(page)));
    auditedKeys.add(auditKey);
    faults.push(...consoleErrors.filter(error => !state.expectedConsoleError?.test(error)));

    for (const fault of faults) {
      if (!variantNamesByFault.has(fault)) variantNamesByFault.set(fault, getVariantName(variant));
    }
  }
  return [...variantNamesByFault].map(([fault, variantName]) => `[${variantName}] ${fault}`);
}

void describe('states', { concurrency: workerCount }, () => {
  const openTestPage = setUpBrowser();

  for (const state of selectStates(statePattern)) {
    void it(`${state.name} has no fault`, async context => {
      const faults = await findFaults(await openTestPage(context), state);
      assert.ok(faults.length === 0, faults.map(fault => `${state.name} ${fault}`).join('\n'));
    });
  }
});
