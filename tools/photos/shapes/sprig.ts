import { sampleRamp } from '../color';
import { Mesh, buildSweptMesh } from '../mesh';
import { type Vector3, addVectors } from '../vector';
import type { ShapeGenerator } from './shapeGenerator';

/** Recursively branching filaments: dill, fennel fronds. */
export function defineSprig({
  length,
  colors,
}: {
  length: number;
  colors: string[];
}): ShapeGenerator {
  return random => {
    const mesh = new Mesh();
    const addBranch = (start: Vector3, heading: number, branchLength: number, depth: number) => {
      const curvature = random.sampleSigned(0.35);
      const slope = random.sampleSigned(0.14);
      const color = sampleRamp(colors, random.sampleUniform());
      const getCenter = (t: number) =>
        addVectors(
          start,
          [Math.cos(heading + curvature * t), Math.sin(heading + curvature * t), slope * t],
          branchLength * t,
        );
      mesh.appendMesh(
        buildSweptMesh(
          5,
          6,
          getCenter,
          t => (depth ? 0.026 : 0.036) * (1 - 0.55 * t * t),
          () => ({ color, specular: 0.3 }),
        ),
      );
      const childCount = [7, 3, 0][depth];
      for (let index = 0; index < childCount; index++) {
        const t = 0.22 + (0.62 * index) / childCount;
        addBranch(
          getCenter(t),
          heading + curvature * t * 2 + (index % 2 ? 1 : -1) * random.sampleUniform(0.35, 0.7),
          branchLength * (0.62 - 0.36 * t) * random.sampleUniform(0.8, 1.2),
          depth + 1,
        );
      }
    };
    addBranch([-length / 2, 0, 0], 0, length, 0);
    return mesh;
  };
}
