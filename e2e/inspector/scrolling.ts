import { isScrollable, listShownElements } from './elements';

/** Scrolls the screen or sheet: `fraction` 0 is its top, and 1 the end of its mounted content. */
export function scrollToFraction(fraction: number): void {
  const scrollArea = listShownElements('div').find(element =>
    isScrollable(getComputedStyle(element).overflowY),
  );
  if (!scrollArea) throw new Error(`No scroll area is shown to scroll to fraction ${fraction}`);
  scrollArea.scrollTop = fraction * (scrollArea.scrollHeight - scrollArea.clientHeight);
}
