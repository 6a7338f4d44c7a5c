import { MeasureMode } from 'yoga-layout/load';
import type { MeasureFunction } from 'yoga-layout/load';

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

/** Measures as both platforms do: a text that wraps takes all of the available width. */
export function createMeasureFunction(element: Element, area: HTMLElement): MeasureFunction {
  const copy = element.cloneNode(true) as HTMLElement;
  copy.style.cssText += COPY_STYLE;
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
