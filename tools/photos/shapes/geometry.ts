import { type Vector3, addVectors, clampValue, getDistance, getLength, scaleVector } from '../math';

/** Point `index` of a Fibonacci lattice that covers the sphere from z = 1 down to z = `minimumZ`. */
export function getLatticeDirection(index: number, count: number, minimumZ: number): Vector3 {
  const z = 1 - ((index + 0.5) / count) * (1 - minimumZ),
    radius = Math.sqrt(1 - z * z),
    angle = index * 2.399963;
  return [radius * Math.cos(angle), radius * Math.sin(angle), z];
}

export function getSegmentDistance(point: Vector3, start: Vector3, end: Vector3): number {
  const axis = addVectors(end, start, -1),
    offset = addVectors(point, start, -1);
  return getDistance(
    offset,
    scaleVector(
      axis,
      clampValue(
        (offset[0] * axis[0] + offset[1] * axis[1] + offset[2] * axis[2]) / getLength(...axis) ** 2,
      ),
    ),
  );
}
