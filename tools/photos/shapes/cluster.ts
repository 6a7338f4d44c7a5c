import { Mesh } from '../mesh';
import { createRotation, scaleVector } from '../vector';
import type { ShapeGenerator } from './shapeGenerator';

/** A core with smaller pieces embedded in its surface: granola. */
export function defineCluster({
  core,
  pieces,
  radius,
  pieceCount,
}: {
  core: ShapeGenerator;
  pieces: ShapeGenerator[];
  radius: number;
  pieceCount: number;
}): ShapeGenerator {
  return random => {
    const mesh = core(random, 0);
    for (let index = 0; index < pieceCount; index++) {
      const direction = random.sampleDirection();
      const rotation = createRotation(
        Math.atan2(direction[1], direction[0]) + random.sampleSigned(0.7),
        Math.acos(direction[2]) + random.sampleSigned(0.5),
        random.sampleSigned(0.6),
        random.sampleUniform(0.6, 1),
      );
      mesh.appendMesh(
        random.sampleItem(pieces)(random, 0),
        rotation,
        scaleVector(
          [direction[0], direction[1] * 0.85, direction[2] * 0.7],
          radius * random.sampleUniform(0.75, 1.1),
        ),
      );
    }
    return mesh;
  };
}

/** Grains that stick together around a common centre: cooked rice, couscous. */
export function defineClump({
  piece,
  radius,
  pieceCount,
}: {
  piece: ShapeGenerator;
  radius: number;
  pieceCount: number;
}): ShapeGenerator {
  return random => {
    const mesh = new Mesh();
    for (let index = 0; index < pieceCount; index++) {
      const [x, y, z] = scaleVector(
        random.sampleDirection(),
        radius * random.sampleUniform(0.15, 1) ** 0.4,
      );
      mesh.appendMesh(
        piece(random, 0),
        createRotation(
          random.sampleNormal(0.8),
          random.sampleNormal(0.4),
          random.sampleSigned(3),
          random.sampleUniform(0.85, 1.1),
        ),
        [x, y, z * 0.62],
      );
    }
    return mesh;
  };
}
