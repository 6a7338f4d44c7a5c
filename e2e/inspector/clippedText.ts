import { isScrollable, listAncestors, listShownElements, quoteText } from './elements';
import { TOLERANCE_PX } from './textRuns';
import type { Box, TextRun } from './textRuns';

const AXES = [
  { overflow: 'overflowX', start: 'left', end: 'right', scrollOffset: 'scrollLeft' },
  { overflow: 'overflowY', start: 'top', end: 'bottom', scrollOffset: 'scrollTop' },
] as const;
type Axis = (typeof AXES)[number];

/** Two touch targets. A shorter scroll area shows too little of its content to be used. */
const MIN_SCROLL_AREA_HEIGHT = 88;

function hasBackgroundOrBorder(style: CSSStyleDeclaration): boolean {
  return style.backgroundColor !== 'rgba(0, 0, 0, 0)' || parseFloat(style.borderLeftWidth) > 0;
}

function isOutside(box: Box, bounds: Box, { start, end }: Axis): boolean {
  return box[start] < bounds[start] - TOLERANCE_PX || box[end] > bounds[end] + TOLERANCE_PX;
}

/** True when `box` leaves an ancestor that clips it or is drawn around it, or leaves the window. */
function isClipped(element: Element, box: Box, axis: Axis): boolean {
  for (const ancestor of listAncestors(element)) {
    const style = getComputedStyle(ancestor);
    const bounds = ancestor.getBoundingClientRect();
    if (isScrollable(style[axis.overflow])) {
      const contentStart = bounds[axis.start] - ancestor[axis.scrollOffset];
      // Scrolling reaches everything after the start of the content.
      if (box[axis.start] < contentStart - TOLERANCE_PX) return true;
      return ancestor.parentElement !== null && isClipped(ancestor.parentElement, bounds, axis);
    }
    const isBoundary = style[axis.overflow] !== 'visible' || hasBackgroundOrBorder(style);
    if (isBoundary && isOutside(box, bounds, axis)) return true;
  }
  return isOutside(box, new DOMRect(0, 0, innerWidth, innerHeight), axis);
}

/** Free text may scroll inside its field, but a number and a placeholder must fit. */
function getFixedText(input: HTMLInputElement): string {
  if (input.value === '') return input.placeholder;
  return ['numeric', 'decimal'].includes(input.inputMode) ? input.value : '';
}

function isInputClipped(input: HTMLInputElement): boolean {
  const { fontSize, fontFamily, paddingLeft, paddingRight } = getComputedStyle(input);
  const context = new OffscreenCanvas(1, 1).getContext('2d')!;
  context.font = `${fontSize} ${fontFamily}`;
  const availableWidth = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
  return context.measureText(getFixedText(input)).width > availableWidth + TOLERANCE_PX;
}

function isInCollapsedScrollArea(element: Element): boolean {
  return listAncestors(element).some(
    ancestor =>
      isScrollable(getComputedStyle(ancestor).overflowY) &&
      ancestor.clientHeight <
        Math.min(MIN_SCROLL_AREA_HEIGHT, ancestor.scrollHeight - TOLERANCE_PX),
  );
}

export function findClippedText(textRuns: TextRun[]): string[] {
  const clippedLines = textRuns.flatMap(({ element, isIcon, label, lineBoxes }) => {
    const line = lineBoxes.find(box => AXES.some(axis => isClipped(element, box, axis)));
    if (!line) return [];
    return isIcon ? label : `${quoteText(line.lastWord)} in ${label}`;
  });
  const clippedInputs = listShownElements<HTMLInputElement>('input').filter(isInputClipped);
  const collapsedRun = textRuns.find(({ element }) => isInCollapsedScrollArea(element));
  return [
    ...clippedLines.map(label => `clipped text: ${label}`),
    ...clippedInputs.map(input => `clipped text: ${quoteText(getFixedText(input))} in a field`),
    ...(collapsedRun
      ? [
          `clipped text: ${collapsedRun.label} is in a scroll area under ${MIN_SCROLL_AREA_HEIGHT} pt high`,
        ]
      : []),
  ];
}
