/** Returns a number in [0, 1). */
export type RandomSource = () => number;

/** Mulberry32: the same `seed` gives the same sequence on every engine. */
export function createSeededRandom(seed: number): RandomSource {
  let state = seed | 0;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
}

export function pickRandomItem<Item>(
  items: readonly Item[],
  random: RandomSource,
): Item | undefined {
  return items[Math.floor(random() * items.length)];
}

/** A version 4 UUID. Ids only need to be unique on one device, so `random` need not be secure. */
export function createUuid(random: RandomSource): string {
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, placeholder => {
    const digit = placeholder === 'x' ? Math.floor(random() * 16) : 8 + Math.floor(random() * 4);
    return digit.toString(16);
  });
}
