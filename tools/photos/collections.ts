export const sumValues = (values: number[]): number =>
  values.reduce((sum, value) => sum + value, 0);

/** The first of `items` with the lowest cost. `items` must not be empty. */
export function findMinimum<Item>(items: Item[], getCost: (item: Item) => number): Item {
  const costs = items.map(getCost);
  return items[costs.indexOf(Math.min(...costs))];
}
