// An outline extruded upwards with rounded edges: the body of most baked and spread food.
import { type Mesh, type Surface, buildParametricMesh } from '../../mesh';
import { type Vector3, getLength } from '../../vector';
import { type Outline, getPerimeter, resampleOutline } from './outlines';

export interface SlabShape {
  outline: Outline;
  thickness: number;
  /** Radius of the upper and lower edges; at most half of `thickness`. */
  edgeRadius: number;
  /** Distance between vertices. */
  spacing?: number;
  /** Height added to the top face; `inset` is the radial distance from the outline. */
  getRelief?: (x: number, y: number, inset: number) => number;
}

export interface SlabSample {
  point: Vector3;
  normal: Vector3;
  /** Radial distance from the outline. */
  inset: number;
  /** 0 at the bottom face and 1 at the top face. */
  heightFraction: number;
}

export type SlabShader = (sample: SlabSample) => Surface;

interface ProfileRow {
  /** Fraction of the outline's radius, before `edgeInset` is subtracted. */
  scale: number;
  edgeInset: number;
  z: number;
}

/** Rows from the lower edge, up the side and over the top face to its centre. */
function createProfile(shape: SlabShape, spacing: number): ProfileRow[] {
  const { outline, thickness, edgeRadius } = shape;
  const rows: ProfileRow[] = [];
  const addRows = (length: number, getRow: (t: number) => ProfileRow) => {
    const count = Math.ceil(length / spacing);
    for (let index = 0; index < count; index++) rows.push(getRow(index / count));
  };
  const quarterTurn = Math.PI / 2;
  addRows(edgeRadius * quarterTurn, t => ({
    scale: 1,
    edgeInset: edgeRadius * (1 - Math.sin(t * quarterTurn)),
    z: edgeRadius * (1 - Math.cos(t * quarterTurn)),
  }));
  const sideHeight = thickness - 2 * edgeRadius;
  addRows(sideHeight, t => ({ scale: 1, edgeInset: 0, z: edgeRadius + t * sideHeight }));
  addRows(edgeRadius * quarterTurn, t => ({
    scale: 1,
    edgeInset: edgeRadius * (1 - Math.cos(t * quarterTurn)),
    z: thickness - edgeRadius * (1 - Math.sin(t * quarterTurn)),
  }));
  const meanRadius = outline.reduce((sum, [x, y]) => sum + getLength(x, y), 0) / outline.length;
  addRows(meanRadius, t => ({ scale: 1 - t, edgeInset: edgeRadius, z: thickness }));
  return [...rows, { scale: 0.001, edgeInset: edgeRadius, z: thickness }];
}

export function buildSlabMesh(shape: SlabShape, shader: SlabShader): Mesh {
  const { spacing = 0.045, thickness, getRelief } = shape;
  const outline = resampleOutline(shape.outline, Math.ceil(getPerimeter(shape.outline) / spacing));
  const profile = createProfile(shape, spacing);
  const insets: number[] = [];
  const mesh = buildParametricMesh(outline.length, profile.length - 1, true, (u, v) => {
    const [edgeX, edgeY] = outline[Math.round(u * outline.length)];
    const { scale, edgeInset, z } = profile[Math.round(v * (profile.length - 1))];
    const radius = getLength(edgeX, edgeY);
    const factor = scale * (1 - edgeInset / radius);
    const inset = radius * (1 - factor);
    const [x, y] = [edgeX * factor, edgeY * factor];
    insets.push(inset);
    const relief = getRelief ? (getRelief(x, y, inset) * z) / thickness : 0;
    return { position: [x, y, z + relief], color: [0, 0, 0] };
  });
  // applyShader visits the vertices in index order.
  let index = 0;
  return mesh.applyShader((point, normal) => {
    const heightFraction = profile[Math.floor(index / outline.length)].z / thickness;
    return shader({ point, normal, inset: insets[index++], heightFraction });
  });
}

/** A parabolic relief that is 1 at the origin and 0 on the outline. */
export const getDomeRelief = (x: number, y: number, inset: number): number =>
  1 - (getLength(x, y) / (getLength(x, y) + inset)) ** 2;
