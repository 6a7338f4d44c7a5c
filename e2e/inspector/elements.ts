const MAX_QUOTE_LENGTH = 50;

export function quoteText(text: string): string {
  const line = text.trim().replace(/\s+/g, ' ');
  return `"${line.length > MAX_QUOTE_LENGTH ? `${line.slice(0, MAX_QUOTE_LENGTH)}…` : line}"`;
}

/** The open sheet or dialog, or else the whole page. */
export function getActiveLayer(): Element {
  return document.querySelector('[aria-modal="true"]') ?? document.body;
}

/** `element` itself, then its ancestors. */
export function listAncestors(element: Element): Element[] {
  return element.parentElement ? [element, ...listAncestors(element.parentElement)] : [element];
}

/** An inactive tab, or a sheet under a dialog, is a window-sized `aria-hidden` element. */
export function isInactiveScreen(element: Element): boolean {
  return (
    element.ariaHidden === 'true' &&
    element.clientWidth === innerWidth &&
    element.clientHeight > innerHeight / 2
  );
}

/** True also for an element that scrolling would bring into view. */
export function isShown(element: Element): boolean {
  return (
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
    !listAncestors(element).some(isInactiveScreen)
  );
}

export function listShownElements<Match extends Element>(selector: string): Match[] {
  return [...getActiveLayer().querySelectorAll<Match>(selector)].filter(isShown);
}

export function isScrollable(overflow: string): boolean {
  return overflow === 'auto' || overflow === 'scroll';
}
