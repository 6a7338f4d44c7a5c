// Points on the unit sphere and the unit superellipse.
import type { Vector2, Vector3 } from '../vector';

/** Point `index` of a Fibonacci lattice that covers the sphere from z = 1 down to z = `minimumZ`. */
export function getLatticeDirection(index: number, count: number, minimumZ: number): Vector3 {
  const z = 1 - ((index + 0.5) / count) * (1 - minimumZ);
  const radius = Math.sqrt(1 - z * z);
  const angle = index * 2.399963;
  return [radius * Math.cos(angle), radius * Math.sin(angle), z];
}

/** Point of the unit superellipse at `angle`. `exponent` 2 is a circle; 6 is nearly a square. */
export function getSuperellipsePoint(angle: number, exponent: number): Vector2 {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  const radius = (Math.abs(cosine) ** exponent + Math.abs(sine) ** exponent) ** (-1 / exponent);
  return [radius * cosine, radius * sine];
}
