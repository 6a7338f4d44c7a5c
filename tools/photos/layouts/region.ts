// Areas of the table plane that a layout fills.
import { DEGREE, clampValue } from '../math';
import type { Random } from '../random';
import { type Vector2, getLength } from '../vector';

/** An ellipse, or any star-shaped area with the ellipse that approximates it. */
export interface Region {
  center: Vector2;
  radii: Vector2;
  /** Direction of the first radius in degrees. */
  angle?: number;
  /** Distance to the outline, negative outside. Omitted for an ellipse. */
  getDepth?: (x: number, y: number) => number;
}

export function createEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY = radiusX,
  angle = 0,
): Region {
  return { center: [x, y], radii: [radiusX, radiusY], angle };
}

export const getArea = ({ radii }: Region): number => Math.PI * radii[0] * radii[1];
export const getMinorRadius = ({ radii }: Region): number => Math.min(radii[0], radii[1]);

export function getDepth(region: Region, x: number, y: number): number {
  if (region.getDepth) return region.getDepth(x, y);
  const { center, radii, angle = 0 } = region;
  const cosine = Math.cos(angle * DEGREE);
  const sine = Math.sin(angle * DEGREE);
  const dx = x - center[0];
  const dy = y - center[1];
  const distance = getLength(
    (dx * cosine + dy * sine) / radii[0],
    (dy * cosine - dx * sine) / radii[1],
  );
  return (1 - distance) * getMinorRadius(region);
}

/** Converts distances along the region's first and second radius to table coordinates. */
export function getRegionPoint(
  { center, angle = 0 }: Region,
  along: number,
  across: number,
): Vector2 {
  const cosine = Math.cos(angle * DEGREE);
  const sine = Math.sin(angle * DEGREE);
  return [center[0] + along * cosine - across * sine, center[1] + along * sine + across * cosine];
}

/** Builds the region where `getOutlineDepth` is positive; its ellipse has the same second moments. */
export function createRegion(getOutlineDepth: (x: number, y: number) => number): Region {
  const points: Vector2[] = [];
  for (let y = -18; y <= 18; y += 0.2)
    for (let x = -18; x <= 18; x += 0.2) if (getOutlineDepth(x, y) > 0) points.push([x, y]);
  if (points.length === 0)
    throw new Error('getOutlineDepth(x, y) <= 0 for every point within 18 cm of the origin');
  const getMean = (getValue: (point: Vector2) => number) =>
    points.reduce((sum, point) => sum + getValue(point), 0) / points.length;
  const center: Vector2 = [getMean(([x]) => x), getMean(([, y]) => y)];
  const xx = getMean(([x]) => (x - center[0]) ** 2);
  const yy = getMean(([, y]) => (y - center[1]) ** 2);
  const xy = getMean(([x, y]) => (x - center[0]) * (y - center[1]));
  const spread = getLength((xx - yy) / 2, xy);
  return {
    center,
    radii: [2 * Math.sqrt((xx + yy) / 2 + spread), 2 * Math.sqrt((xx + yy) / 2 - spread)],
    angle: Math.atan2(2 * xy, xx - yy) / 2 / DEGREE,
    getDepth: getOutlineDepth,
  };
}

/** Moves the outline outwards by `margin`, or inwards if it is negative. */
export function growRegion(region: Region, margin: number): Region {
  return {
    ...region,
    radii: [region.radii[0] + margin, region.radii[1] + margin],
    getDepth: (x, y) => getDepth(region, x, y) + margin,
  };
}

/** The part of `parent` within `span` degrees around the direction `angle`, seen from `apex`. */
export function createSector(
  parent: Region,
  angle: number,
  span: number,
  apex: Vector2 = [0, 0],
): Region {
  return createRegion((x, y) => {
    const direction = Math.atan2(y - apex[1], x - apex[0]) / DEGREE;
    const deviation = Math.abs(((((direction - angle) % 360) + 540) % 360) - 180);
    const sideDepth =
      getLength(x - apex[0], y - apex[1]) *
      Math.sin(clampValue(span / 2 - deviation, -90, 90) * DEGREE);
    return Math.min(getDepth(parent, x, y), sideDepth);
  });
}

/** A uniformly distributed point at least `inset` inside the outline, as far as the region allows. */
export function samplePoint(region: Region, random: Random, inset = 0): Vector2 {
  const minimumDepth = Math.min(inset, getMinorRadius(region) * 0.6);
  for (let attempt = 0; attempt < 200; attempt++) {
    const point = getRegionPoint(
      region,
      random.sampleSigned(region.radii[0] * 1.5),
      random.sampleSigned(region.radii[1] * 1.5),
    );
    if (getDepth(region, point[0], point[1]) >= minimumDepth) return point;
  }
  return region.center;
}

/** Distance from the region's centre to its outline in the direction `angle`, in radians. */
export function getOutlineDistance(region: Region, angle: number): number {
  let inside = 0;
  let outside = 2.5 * Math.max(...region.radii);
  for (let iteration = 0; iteration < 16; iteration++) {
    const distance = (inside + outside) / 2;
    const depth = getDepth(
      region,
      region.center[0] + distance * Math.cos(angle),
      region.center[1] + distance * Math.sin(angle),
    );
    if (depth > 0) inside = distance;
    else outside = distance;
  }
  return inside;
}

/** Turns the region so that its first radius is the longer one and points away from the camera. */
export function orientRegion(region: Region): Region {
  const isTransposed = region.radii[1] > region.radii[0];
  const angle = (region.angle ?? 0) + (isTransposed ? 90 : 0);
  return {
    ...region,
    radii: isTransposed ? [region.radii[1], region.radii[0]] : region.radii,
    angle: Math.sin(angle * DEGREE) < 0 ? angle + 180 : angle,
  };
}
