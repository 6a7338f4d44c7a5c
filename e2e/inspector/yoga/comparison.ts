import { listAncestors, quoteText } from '../elements';
import type { View } from './viewTree';

/** Relative to the parent, and without transforms and scroll offsets. */
type Frame = Record<'left' | 'top' | 'width' | 'height', number>;

interface Difference {
  view: View;
  cssFrame: Frame;
  yogaFrame: Frame;
  /** The larger of the differences in width and in height. */
  sizeDelta: number;
}

/** The browser rounds each offset and size to a whole pixel. */
const FRAME_TOLERANCE_PX = 2;
const ICON_GLYPH = /\p{Private_Use}/gu;

/**
 * Yoga adds the free space of a row to `minWidth`, and CSS adds it to the content's width. Either
 * split is valid, and a text that no longer fits shows as a difference in height.
 */
function isGrowingFromMinWidth({ node }: View): boolean {
  return node.getFlexGrow() > 0 && node.getMinWidth().value > 0;
}

function isWidthCompared(view: View): boolean {
  return !isGrowingFromMinWidth(view) && (!view.parent || isWidthCompared(view.parent));
}

function compareFrames(view: View): Difference | undefined {
  const { element, node } = view;
  // An Svg has no offsets. Its effect on its parent and its siblings is still compared.
  if (!(element instanceof HTMLElement) || !element.offsetParent) return undefined;
  const cssFrame = {
    left: element.offsetLeft + element.offsetParent.clientLeft,
    top: element.offsetTop + element.offsetParent.clientTop,
    width: element.offsetWidth,
    height: element.offsetHeight,
  };
  const yogaFrame = node.getComputedLayout();
  const getDelta = (key: keyof Frame): number => Math.abs(cssFrame[key] - yogaFrame[key]);
  const includesWidth = isWidthCompared(view);
  const sizeDelta = Math.max(getDelta('height'), includesWidth ? getDelta('width') : 0);
  const offsetDelta = Math.max(getDelta('top'), includesWidth ? getDelta('left') : 0);
  if (Math.max(sizeDelta, offsetDelta) <= FRAME_TOLERANCE_PX) return undefined;
  return { view, cssFrame, yogaFrame, sizeDelta };
}

/** The child whose size differs most. Its siblings usually differ as a result. */
function findChildDifference({ children }: View): Difference | undefined {
  return children
    .flatMap(child => compareFrames(child) ?? [])
    .sort((first, second) => second.sizeDelta - first.sizeDelta)
    .at(0);
}

function listOutermostDifferences(view: View): Difference[] {
  const difference = findChildDifference(view);
  return difference ? [difference] : view.children.flatMap(listOutermostDifferences);
}

/** Descends while sizes differ, which usually ends at or just inside the cause. */
function findInnermostDifference(difference: Difference): Difference {
  const inner = findChildDifference(difference.view);
  return inner && inner.sizeDelta > FRAME_TOLERANCE_PX
    ? findInnermostDifference(inner)
    : difference;
}

function readText(element: Element): string {
  const text = element instanceof HTMLElement ? element.innerText : '';
  return text.replace(ICON_GLYPH, '').trim() || (element.ariaLabel ?? '');
}

function getViewName({ element }: View): string {
  const namedElement = listAncestors(element).find(readText) ?? element;
  const name = quoteText(readText(namedElement));
  return namedElement === element ? name : `a view in ${name}`;
}

function formatFrame({ left, top, width, height }: Frame): string {
  return `${Math.round(width)} x ${Math.round(height)} pt at (${Math.round(left)}, ${Math.round(top)})`;
}

function formatDifference({ view, cssFrame, yogaFrame }: Difference): string {
  return `${getViewName(view)} is ${formatFrame(yogaFrame)} in Yoga and ${formatFrame(cssFrame)} in CSS`;
}

/** Describes the outermost views under `root` whose calculated Yoga frame is not the browser's. */
export function listFrameFaults(root: View): string[] {
  return listOutermostDifferences(root).map(outermost => {
    const innermost = findInnermostDifference(outermost);
    const detail = innermost === outermost ? '' : `; inside it, ${formatDifference(innermost)}`;
    return `Yoga difference: ${formatDifference(outermost)}${detail}`;
  });
}
