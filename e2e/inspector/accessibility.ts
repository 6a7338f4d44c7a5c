import type Axe from 'axe-core';
import { getActiveLayer, isScrollable, isShown, listAncestors, quoteText } from './elements';

/** A global of the page once the test has loaded axe-core. */
declare const axe: typeof Axe;

/**
 * A Plan day column shows abbreviations and plain numbers ("Mo 11 2,090"), and its accessible name
 * spells them out intentionally. It is the only tab with a digit in its name.
 */
function isDayColumn({ role, ariaLabel }: Element): boolean {
  return role === 'tab' && /\d/.test(ariaLabel ?? '');
}

/** axe-core reads only the words in view, so it finds gaps in the text of such a control. */
function isPartlyScrolledOut(element: Element): boolean {
  const { top, bottom } = element.getBoundingClientRect();
  const area = listAncestors(element)
    .find(ancestor => isScrollable(getComputedStyle(ancestor).overflowY))
    ?.getBoundingClientRect();
  return area !== undefined && (top < area.top || bottom > area.bottom);
}

function isExempt(ruleId: string, element: Element): boolean {
  return (
    ruleId === 'label-content-name-mismatch' &&
    (isDayColumn(element) || isPartlyScrolledOut(element))
  );
}

export async function findAccessibilityFaults(): Promise<string[]> {
  const { violations } = await axe.run(getActiveLayer(), {
    resultTypes: ['violations'],
    elementRef: true,
    selectors: false,
    preload: false,
    rules: {
      // react-native-web gives every Modal the dialog role. On a phone it has no role and no name.
      'aria-dialog-name': { enabled: false },
      // Requires a DOM tab stop. A phone's ScrollView is scrolled by the system, without one.
      'scrollable-region-focusable': { enabled: false },
    },
  });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.flatMap(({ element, any, all, none }) => {
        if (!element || !isShown(element) || isExempt(id, element)) return [];
        const name = quoteText(element.ariaLabel ?? element.textContent);
        return `axe ${id}: ${name}: ${[...any, ...all, ...none][0]?.message}`;
      }),
    );
}
