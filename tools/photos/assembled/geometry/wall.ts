// A vertical profile swept along an outline: the walls of containers and their contents.
import { mixValues } from '../../math';
import { type Mesh, type Shader, buildParametricMesh } from '../../mesh';
import { type Vector2, getLength } from '../../vector';
import { type Outline, getPerimeter, resampleOutline } from './outlines';

/** Points of [radial offset from the outline, height], from the bottom of the outer face. */
export type WallProfile = Vector2[];

function subdivideProfile(profile: WallProfile, spacing: number): WallProfile {
  const points = profile.slice(1).flatMap(([offset, z], index) => {
    const [startOffset, startZ] = profile[index];
    const count = Math.ceil(getLength(offset - startOffset, z - startZ) / spacing);
    return Array.from({ length: count }, (_, step): Vector2 => [
      mixValues(startOffset, offset, step / count),
      mixValues(startZ, z, step / count),
    ]);
  });
  return [...points, profile[profile.length - 1]];
}

export function buildWallMesh(
  outline: Outline,
  profile: WallProfile,
  spacing: number,
  shader: Shader,
): Mesh {
  const columns = resampleOutline(outline, Math.ceil(getPerimeter(outline) / spacing));
  const rows = subdivideProfile(profile, spacing);
  return buildParametricMesh(columns.length, rows.length - 1, true, (u, v) => {
    const [x, y] = columns[Math.round(u * columns.length)];
    const [offset, z] = rows[Math.round(v * (rows.length - 1))];
    const factor = 1 + offset / getLength(x, y);
    return { position: [x * factor, y * factor, z], color: [0, 0, 0] };
  }).applyShader(shader);
}
