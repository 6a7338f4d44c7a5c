// Meshes from implicit surfaces.
import { Mesh } from './mesh';
import type { Vector3 } from './vector';

/** Surface nets over a scalar grid (negative inside; X varies fastest). */
export function extractIsosurface(
  field: Float32Array,
  [sizeX, sizeY, sizeZ]: Vector3,
  origin: Vector3,
  cellSize: number,
): Mesh {
  const mesh = new Mesh(),
    vertexIndices = new Int32Array(field.length),
    strides = [1, sizeX, sizeX * sizeY];
  const cornerOffsets = Array.from(
    { length: 8 },
    (_, corner) => (corner & 1) + ((corner >> 1) & 1) * strides[1] + (corner >> 2) * strides[2],
  );
  for (let z = 0; z < sizeZ - 1; z++)
    for (let y = 0; y < sizeY - 1; y++)
      for (let x = 0; x < sizeX - 1; x++) {
        const index = x + y * strides[1] + z * strides[2];
        let mask = 0;
        for (let corner = 0; corner < 8; corner++)
          if (field[index + cornerOffsets[corner]] < 0) mask |= 1 << corner;
        if (mask === 0 || mask === 255) continue;
        const sum = [0, 0, 0],
          cell = [x, y, z];
        let crossingCount = 0;
        for (let corner = 0; corner < 8; corner++)
          for (let axis = 0; axis < 3; axis++) {
            const neighbor = corner | (1 << axis);
            if (((mask >> corner) & 1) === ((mask >> neighbor) & 1)) continue;
            const a = field[index + cornerOffsets[corner]],
              b = field[index + cornerOffsets[neighbor]];
            for (let component = 0; component < 3; component++)
              sum[component] += component === axis ? a / (a - b) : (corner >> component) & 1;
            crossingCount++;
          }
        vertexIndices[index] = mesh.vertexCount;
        for (let axis = 0; axis < 3; axis++)
          mesh.positions.push(origin[axis] + (cell[axis] + sum[axis] / crossingCount) * cellSize);
        for (let axis = 0; axis < 3; axis++) {
          const u = (axis + 1) % 3,
            v = (axis + 2) % 3;
          if ((mask & 1) === ((mask >> (1 << axis)) & 1) || cell[u] === 0 || cell[v] === 0)
            continue;
          const [first, second] = mask & 1 ? [strides[u], strides[v]] : [strides[v], strides[u]];
          mesh.quads.push(
            vertexIndices[index],
            vertexIndices[index - first],
            vertexIndices[index - first - second],
            vertexIndices[index - second],
          );
        }
      }
  return mesh;
}

/** Meshes an approximate signed distance function; blocks far from the surface are evaluated once. */
export function buildImplicitMesh(
  minimum: Vector3,
  maximum: Vector3,
  cellSize: number,
  getSignedDistance: (point: Vector3) => number,
): Mesh {
  const blockSize = 4;
  const size = minimum.map(
    (value, axis) => Math.ceil((maximum[axis] - value) / cellSize / blockSize) * blockSize,
  ) as Vector3;
  const field = new Float32Array(size[0] * size[1] * size[2]);
  const evaluateCell = (x: number, y: number, z: number) =>
    getSignedDistance([
      minimum[0] + x * cellSize,
      minimum[1] + y * cellSize,
      minimum[2] + z * cellSize,
    ]);
  for (let z = 0; z < size[2]; z += blockSize)
    for (let y = 0; y < size[1]; y += blockSize)
      for (let x = 0; x < size[0]; x += blockSize) {
        const centerDistance = evaluateCell(x + 1.5, y + 1.5, z + 1.5),
          isFar = Math.abs(centerDistance) > cellSize * 6.5;
        for (let k = z; k < z + blockSize; k++)
          for (let j = y; j < y + blockSize; j++)
            for (let i = x; i < x + blockSize; i++) {
              field[i + size[0] * (j + size[1] * k)] = isFar
                ? centerDistance
                : evaluateCell(i, j, k);
            }
      }
  return extractIsosurface(field, size, minimum, cellSize);
}
