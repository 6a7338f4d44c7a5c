import { getActiveLayer, isShown, quoteText } from './elements';

export interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface LineBox extends Box {
  lastWord: string;
}

/** One shown text node. An icon is a text node too. */
export interface TextRun {
  node: Text;
  element: Element;
  isIcon: boolean;
  /** Names the run in a finding. */
  label: string;
  /** The approximate extent of the glyphs of each line. */
  lineBoxes: LineBox[];
}

export const TOLERANCE_PX = 1;

// A line's rectangle includes the font's leading, which is tall in Literata and holds no glyph.
const GLYPH_HEIGHT_EM = 0.8;

export function getRangeRects(node: Text, start: number, end: number): DOMRect[] {
  const range = new Range();
  range.setStart(node, start);
  range.setEnd(node, end);
  return [...range.getClientRects()].filter(rect => rect.width > 0);
}

/** Measures word by word, because the space at the end of a wrapped line may overhang its box. */
function measureLines(node: Text, fontSize: number): LineBox[] {
  const boxesByTop = new Map<number, LineBox>();
  const halfHeight = (fontSize * GLYPH_HEIGHT_EM) / 2;
  for (const { 0: word, index } of node.data.matchAll(/\S+/g)) {
    for (const { left, right, top, height } of getRangeRects(node, index, index + word.length)) {
      const centre = top + height / 2;
      const lineLeft = boxesByTop.get(top)?.left ?? left;
      boxesByTop.set(top, {
        lastWord: word,
        left: lineLeft,
        right,
        top: centre - halfHeight,
        bottom: centre + halfHeight,
      });
    }
  }
  return [...boxesByTop.values()];
}

export function listTextRuns(): TextRun[] {
  const textRuns: TextRun[] = [];
  const walker = document.createTreeWalker(getActiveLayer(), NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    const element = node.parentElement;
    if (!element || node.data.trim() === '' || !isShown(element)) continue;
    const { fontFamily, fontSize } = getComputedStyle(element);
    const isIcon = fontFamily.includes('Ionicons');
    const label = isIcon
      ? `an icon in ${quoteText(element.closest('[aria-label]')?.ariaLabel ?? element.parentElement?.textContent ?? '')}`
      : quoteText(node.data);
    textRuns.push({
      node,
      element,
      isIcon,
      label,
      lineBoxes: measureLines(node, parseFloat(fontSize)),
    });
  }
  return textRuns;
}
