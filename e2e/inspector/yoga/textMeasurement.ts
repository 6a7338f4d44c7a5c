import { Align, Edge, MeasureMode } from 'yoga-layout/load';
import type { MeasureFunction } from 'yoga-layout/load';
import type { NodeFactory, View } from './viewTree';

/** Leaves the font and the content of a copy. Yoga adds padding and borders, and applies limits. */
const COPY_STYLE = `
  position: absolute; inset: auto; margin: 0; padding: 0; border: 0; transform: none;
  width: max-content; height: auto; min-width: 0; min-height: 0; max-height: none;`;

/** A hidden element to measure in. Its containment keeps each reflow away from the app. */
export function createMeasurementArea(): HTMLElement {
  const area = document.createElement('div');
  area.style.cssText = 'position: fixed; visibility: hidden; contain: strict';
  return document.body.appendChild(area);
}

function createCopy(element: Element): HTMLElement {
  const copy = element.cloneNode(true) as HTMLElement;
  copy.style.cssText += COPY_STYLE;
  return copy;
}

/** Measures as both platforms do: a text that wraps takes all of the available width. */
function createMeasureFunction(element: Element, area: HTMLElement): MeasureFunction {
  const copy = createCopy(element);
  return (width, widthMode, height, heightMode) => {
    copy.style.maxWidth = widthMode === MeasureMode.Undefined ? 'none' : `${width}px`;
    area.replaceChildren(copy);
    const size = copy.getBoundingClientRect();
    return {
      width: size.width,
      height: heightMode === MeasureMode.Undefined ? size.height : Math.min(size.height, height),
    };
  };
}

/** The distance from the top of the first line to its baseline. */
function measureBaseline(element: Element, area: HTMLElement): number {
  // An empty inline block is placed on the baseline.
  const marker = document.createElement('span');
  marker.style.display = 'inline-block';
  const copy = createCopy(element);
  copy.prepend(marker);
  area.replaceChildren(copy);
  return marker.offsetTop;
}

function isInBaselineLayout({ node, parent }: View): boolean {
  return (
    [node.getAlignItems(), node.getAlignSelf()].includes(Align.Baseline) ||
    (parent !== undefined && isInBaselineLayout(parent))
  );
}

/** Makes Yoga measure the leaf `view` with the browser. Call it after the styles are applied. */
export function setUpMeasurement(view: View, area: HTMLElement, createNode: NodeFactory): void {
  const measureContent = createMeasureFunction(view.element, area);
  if (!isInBaselineLayout(view)) return view.node.setMeasureFunc(measureContent);

  // yoga-layout accepts no baseline function, and uses the bottom edge of a node's first child.
  // The text therefore follows a child that ends at its baseline and takes no space.
  const baseline = measureBaseline(view.element, area);
  const baselineNode = createNode();
  baselineNode.setHeight(baseline);
  baselineNode.setMargin(Edge.Bottom, -baseline);
  const contentNode = createNode();
  contentNode.setMeasureFunc(measureContent);
  view.node.insertChild(baselineNode, 0);
  view.node.insertChild(contentNode, 1);
}
