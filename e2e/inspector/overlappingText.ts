import { isScrollable, listAncestors } from './elements';
import { TOLERANCE_PX } from './textRuns';
import type { Box, TextRun } from './textRuns';

function isToast(element: Element): boolean {
  const { role, parentElement } = element;
  return (
    role === 'alert' &&
    parentElement !== null &&
    getComputedStyle(parentElement).position === 'absolute'
  );
}

/** Scrolled content passes under bars, and a toast covers the screen, so each is its own layer. */
function findStackingLayer(element: Element): Element | undefined {
  return listAncestors(element).find(
    ancestor => isScrollable(getComputedStyle(ancestor).overflowY) || isToast(ancestor),
  );
}

function areIntersecting(first: Box, second: Box): boolean {
  const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
  return width > TOLERANCE_PX && height > TOLERANCE_PX;
}

export function findOverlappingText(textRuns: TextRun[]): string[] {
  const runs = textRuns.map(run => ({ ...run, stackingLayer: findStackingLayer(run.element) }));
  return runs.flatMap((first, index) =>
    runs
      .slice(index + 1)
      .filter(second => second.stackingLayer === first.stackingLayer)
      .filter(second =>
        first.lineBoxes.some(box => second.lineBoxes.some(other => areIntersecting(box, other))),
      )
      .map(second => `overlapping text: ${first.label} and ${second.label}`),
  );
}
