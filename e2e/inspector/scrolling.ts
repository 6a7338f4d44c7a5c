import { isScrollable, listShownElements } from './elements';

/**
 * Scrolls the screen or sheet: `fraction` 0 is its top, and 1 the end of its mounted content.
 * Returns false when the position stays the same.
 */
export function scrollToFraction(fraction: number): boolean {
  const scrollArea = listShownElements('div').find(element =>
    isScrollable(getComputedStyle(element).overflowY),
  );
  if (!scrollArea) throw new Error(`No scroll area is shown to scroll to fraction ${fraction}`);
  const previousOffset = scrollArea.scrollTop;
  scrollArea.scrollTop = fraction * (scrollArea.scrollHeight - scrollArea.clientHeight);
  return scrollArea.scrollTop !== previousOffset;
}
