// The height of the highest surface above each point of the table, on a regular grid.
import { blurGrid } from './blur';
import { clampValue, mixValues } from './math';
import type { Mesh } from './mesh';
import { IDENTITY, type Matrix3, type Vector3 } from './vector';

export class HeightField {
  static readonly SIZE = 800;
  static readonly CELL_SIZE = 0.05;
  constructor(readonly heights: Float32Array = new Float32Array(HeightField.SIZE ** 2)) {}

  static convertToCell(coordinate: number): number {
    return clampValue(
      coordinate / HeightField.CELL_SIZE + HeightField.SIZE / 2,
      0,
      HeightField.SIZE - 1.001,
    );
  }
  static convertToCoordinate(cell: number): number {
    return (cell - HeightField.SIZE / 2) * HeightField.CELL_SIZE;
  }
  /** Returns a copy, blurred over about `blurRadius` centimetres. */
  createCopy(blurRadius = 0): HeightField {
    const { SIZE, CELL_SIZE } = HeightField;
    const heights = this.heights.slice();
    if (blurRadius > 0) blurGrid(heights, [SIZE, SIZE], Math.ceil(blurRadius / CELL_SIZE / 2));
    return new HeightField(heights);
  }
  getHeight(x: number, y: number): number {
    const u = HeightField.convertToCell(x),
      v = HeightField.convertToCell(y),
      index = (u | 0) + (v | 0) * HeightField.SIZE,
      { heights } = this;
    return mixValues(
      mixValues(heights[index], heights[index + 1], u % 1),
      mixValues(heights[index + HeightField.SIZE], heights[index + HeightField.SIZE + 1], u % 1),
      v % 1,
    );
  }
  /** Raises every cell in the bounding box of each quad to that quad's mean height. */
  rasterizeMesh(mesh: Mesh, matrix: Matrix3 = IDENTITY, translation: Vector3 = [0, 0, 0]): void {
    const { positions } = mesh;
    for (let offset = 0; offset < mesh.quads.length; offset += 4) {
      let minimumU = Infinity,
        maximumU = 0,
        minimumV = Infinity,
        maximumV = 0,
        height = translation[2];
      for (let corner = 0; corner < 4; corner++) {
        const index = mesh.quads[offset + corner] * 3,
          x = positions[index],
          y = positions[index + 1],
          z = positions[index + 2];
        const u = HeightField.convertToCell(
            matrix[0] * x + matrix[1] * y + matrix[2] * z + translation[0],
          ),
          v = HeightField.convertToCell(
            matrix[3] * x + matrix[4] * y + matrix[5] * z + translation[1],
          );
        minimumU = Math.min(minimumU, u);
        maximumU = Math.max(maximumU, u);
        minimumV = Math.min(minimumV, v);
        maximumV = Math.max(maximumV, v);
        height += (matrix[6] * x + matrix[7] * y + matrix[8] * z) / 4;
      }
      for (let v = Math.ceil(minimumV); v <= maximumV; v++)
        for (let u = Math.ceil(minimumU); u <= maximumU; u++) {
          if (height > this.heights[u + v * HeightField.SIZE])
            this.heights[u + v * HeightField.SIZE] = height;
        }
    }
  }
}
