// Fills a region with any component, in the layout that suits it.
import { type Component, isNoodles, isPortion, isPuree } from '../dish';
import type { FoodKind } from '../food';
import { findFood } from '../foodReference';
import { clampValue } from '../math';
import type { PlatingContext } from '../plating';
import { addHeap } from './heap';
import { addPuree } from './liquid';
import { getPortionOptions, resolvePortion } from './portion';
import { type Region, getMinorRadius } from './region';
import { addCarvedRow, addSliceRows } from './row';
import { addWholePieces } from './whole';

export type ComponentKind = FoodKind | 'puree' | 'noodles' | 'mix';

export function getComponentKind(component: Component): ComponentKind {
  if (isPortion(component)) return findFood(getPortionOptions(component).food).kind;
  if (isNoodles(component)) return 'noodles';
  return isPuree(component) ? 'puree' : 'mix';
}

/** `height` is that of a mound or heap; the default suits the size of the region. */
export function addComponent(
  context: PlatingContext,
  component: Component,
  region: Region,
  height = clampValue(getMinorRadius(region) * 0.4, 0.3, 2.2),
): void {
  if (isPuree(component)) return addPuree(context, component, region, height + 0.5);
  if (isNoodles(component)) return addHeap(context, { mix: [component] }, region, height);
  if (!isPortion(component)) return addHeap(context, component, region, height);
  const serving = resolvePortion(context, component);
  switch (serving.food.kind) {
    case 'carved':
      return addCarvedRow(context, serving, region);
    case 'slice':
      return addSliceRows(context, serving, region);
    case 'whole':
      return addWholePieces(context, serving, region);
    default:
      return addHeap(context, { mix: [component] }, region, height);
  }
}
