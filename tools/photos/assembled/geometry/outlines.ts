// Closed, counter-clockwise outlines that are star-shaped about the origin.
import { TAU, mixValues } from '../../math';
import { sampleFractal } from '../../noise';
import { type Vector2, getLength } from '../../vector';

export type Outline = Vector2[];

const POINT_COUNT = 240;

function createPolarOutline(getRadius: (angle: number) => number): Outline {
  return Array.from({ length: POINT_COUNT }, (_, index) => {
    const angle = (index / POINT_COUNT) * TAU;
    return [getRadius(angle) * Math.cos(angle), getRadius(angle) * Math.sin(angle)];
  });
}

/** An `exponent` of 2 gives an ellipse; larger values approach a rectangle. */
export function createSuperellipse(radiusX: number, radiusY = radiusX, exponent = 2): Outline {
  return createPolarOutline(
    angle =>
      (Math.abs(Math.cos(angle) / radiusX) ** exponent +
        Math.abs(Math.sin(angle) / radiusY) ** exponent) **
      (-1 / exponent),
  );
}

export function getPerimeter(outline: Outline): number {
  return outline.reduce((sum, [x, y], index) => {
    const [nextX, nextY] = outline[(index + 1) % outline.length];
    return sum + getLength(nextX - x, nextY - y);
  }, 0);
}

/** Returns `pointCount` points at equal arc lengths. */
export function resampleOutline(outline: Outline, pointCount: number): Outline {
  const step = getPerimeter(outline) / pointCount;
  const points: Outline = [];
  let offset = 0;
  outline.forEach(([x, y], index) => {
    const [nextX, nextY] = outline[(index + 1) % outline.length];
    const length = getLength(nextX - x, nextY - y);
    for (; offset < length && points.length < pointCount; offset += step) {
      points.push([mixValues(x, nextX, offset / length), mixValues(y, nextY, offset / length)]);
    }
    offset -= length;
  });
  return points;
}

/** Polygon whose corners are rounded by `passCount` passes of Laplacian smoothing. */
export function createRoundedPolygon(corners: Outline, passCount: number): Outline {
  let points = resampleOutline(corners, POINT_COUNT);
  for (let pass = 0; pass < passCount; pass++) {
    points = points.map(([x, y], index, all) => {
      const previous = all[(index + all.length - 1) % all.length];
      const next = all[(index + 1) % all.length];
      return [(previous[0] + x + next[0]) / 3, (previous[1] + y + next[1]) / 3];
    });
  }
  return points;
}

/** Circular arc about `center`; angles in radians. */
export function createArc(center: Vector2, radius: number, start: number, end: number): Outline {
  return Array.from({ length: 41 }, (_, index) => {
    const angle = mixValues(start, end, index / 40);
    return [center[0] + radius * Math.cos(angle), center[1] + radius * Math.sin(angle)];
  });
}

/** Fraction of a wedge's radius between its tip and the origin. */
export const WEDGE_TIP_FRACTION = 0.62;

/** Circular sector of `span` radians with its tip on the negative X axis. */
export function createWedge(radius: number, span: number): Outline {
  const tip: Vector2 = [-radius * WEDGE_TIP_FRACTION, 0];
  return createRoundedPolygon([tip, ...createArc(tip, radius, -span / 2, span / 2)], 4);
}

/** Moves each point radially by noise of `amplitude` centimetres. */
export function perturbOutline(
  outline: Outline,
  amplitude: number,
  frequency: number,
  seed: number,
): Outline {
  return outline.map(([x, y]) => {
    const offset = amplitude * sampleFractal([x, y, 0], frequency, seed, 3, 0.45);
    const factor = 1 + offset / getLength(x, y);
    return [x * factor, y * factor];
  });
}

export function scaleOutline(outline: Outline, factor: number): Outline {
  return outline.map(([x, y]) => [x * factor, y * factor]);
}
