import type Axe from 'axe-core';
import { getActiveLayer, isShown, quoteText } from './elements';

/** A global of the page once the test has loaded axe-core. */
declare const axe: typeof Axe;

export async function findAccessibilityFaults(): Promise<string[]> {
  const { violations } = await axe.run(getActiveLayer(), {
    resultTypes: ['violations'],
    elementRef: true,
    selectors: false,
    preload: false,
    // react-native-web gives every Modal the dialog role. On a phone it has no role and no name.
    rules: { 'aria-dialog-name': { enabled: false } },
  });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.flatMap(({ element, any, all, none }) => {
        if (!element || !isShown(element)) return [];
        const name = quoteText(element.ariaLabel ?? element.textContent);
        return `axe ${id}: ${name}: ${[...any, ...all, ...none][0]?.message}`;
      }),
    );
}
