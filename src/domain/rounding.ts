const FLOAT_PRECISION = 1e9;

/** Maps values such as 0.30000000000000004 to 0.3, so that float error decides no comparison. */
export function removeFloatError(value: number): number {
  return Math.round(value * FLOAT_PRECISION) / FLOAT_PRECISION;
}

/** Rounds ties up, and never returns -0. */
export function roundNumber(value: number, decimalCount = 0): number {
  const factor = 10 ** decimalCount;
  const rounded = Math.round(removeFloatError(value * factor)) / factor;
  return rounded === 0 ? 0 : rounded;
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
