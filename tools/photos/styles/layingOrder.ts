// The order in which components are added to a vessel.
import type { Component } from '../dish';
import { getComponentKind } from '../layouts/component';

const LAYING_ORDER = [
  'puree',
  'grain',
  'noodles',
  'leaf',
  'mix',
  'piece',
  'long',
  'slice',
  'carved',
  'whole',
  'sprinkle',
];

/** Soft components come first, so that firm ones lean on them. */
export function sortByLayingOrder<Entry extends { component: Component }>(
  entries: Entry[],
): Entry[] {
  const getRank = ({ component }: Entry) => LAYING_ORDER.indexOf(getComponentKind(component));
  return [...entries].sort((a, b) => getRank(a) - getRank(b));
}
