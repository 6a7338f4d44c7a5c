// The height of the highest surface above each point of the table, on a regular grid.
import { clampValue, mixValues } from './math';
import { IDENTITY, type Matrix3, type Vector3 } from './vector';
import { blurGrid } from './isosurface';
import { Mesh } from './mesh';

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
      h = this.heights;
    return mixValues(
      mixValues(h[index], h[index + 1], u % 1),
      mixValues(h[index + HeightField.SIZE], h[index + HeightField.SIZE + 1], u % 1),
      v % 1,
    );
  }
  /** Raises every cell in the bounding box of each quad to that quad's mean height. */
  rasterizeMesh(mesh: Mesh, m: Matrix3 = IDENTITY, translation: Vector3 = [0, 0, 0]): void {
    const p = mesh.positions;
    for (let offset = 0; offset < mesh.quads.length; offset += 4) {
      let minimumU = Infinity,
        maximumU = 0,
        minimumV = Infinity,
        maximumV = 0,
        height = translation[2];
      for (let corner = 0; corner < 4; corner++) {
        const index = mesh.quads[offset + corner] * 3,
          x = p[index],
          y = p[index + 1],
          z = p[index + 2];
        const u = HeightField.convertToCell(m[0] * x + m[1] * y + m[2] * z + translation[0]),
          v = HeightField.convertToCell(m[3] * x + m[4] * y + m[5] * z + translation[1]);
        minimumU = Math.min(minimumU, u);
        maximumU = Math.max(maximumU, u);
        minimumV = Math.min(minimumV, v);
        maximumV = Math.max(maximumV, v);
        height += (m[6] * x + m[7] * y + m[8] * z) / 4;
      }
      for (let v = Math.ceil(minimumV); v <= maximumV; v++)
        for (let u = Math.ceil(minimumU); u <= maximumU; u++) {
          if (height > this.heights[u + v * HeightField.SIZE])
            this.heights[u + v * HeightField.SIZE] = height;
        }
    }
  }
}
