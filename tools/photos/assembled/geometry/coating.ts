import { Mesh, type Surface } from '../../mesh';
import type { Vector3 } from '../../vector';

/** Copies the quads of `source` where `getCoverage` is positive and shades them as a coating. */
export function buildCoatingMesh(
  source: Mesh,
  getCoverage: (point: Vector3) => number,
  shader: (coverage: number) => Surface,
): Mesh {
  const coverages = Array.from({ length: source.vertexCount }, (_, index) =>
    getCoverage(source.getPosition(index)),
  );
  const mesh = new Mesh();
  const sourceIndices: number[] = [];
  const targetIndices = new Map<number, number>();
  const copyVertex = (sourceIndex: number) => {
    const targetIndex = targetIndices.get(sourceIndex) ?? sourceIndices.length;
    if (targetIndex === sourceIndices.length) {
      targetIndices.set(sourceIndex, targetIndex);
      sourceIndices.push(sourceIndex);
      mesh.positions.push(...source.getPosition(sourceIndex));
    }
    return targetIndex;
  };
  for (let offset = 0; offset < source.quads.length; offset += 4) {
    const corners = source.quads.slice(offset, offset + 4);
    if (corners.some(corner => coverages[corner] > 0)) mesh.quads.push(...corners.map(copyVertex));
  }
  // applyShader visits the vertices in index order.
  let index = 0;
  return mesh.applyShader(() => shader(Math.max(0, coverages[sourceIndices[index++]])));
}
