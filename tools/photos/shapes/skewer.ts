import { sampleRamp } from '../color';
import { smoothStep } from '../math';
import { buildSweptMesh } from '../mesh';
import { createRotation } from '../vector';
import type { ShapeGenerator } from './shapeGenerator';

const STICK_COLORS = ['#d8b884', '#c49c62', '#7c5430'];

/** Bamboo stick along X. `pieces` repeat in order, `spacing` centimetres apart. */
export function defineSkewer({
  pieces,
  pieceCount,
  spacing,
}: {
  pieces: ShapeGenerator[];
  pieceCount: number;
  spacing: number;
}): ShapeGenerator {
  const stickLength = pieceCount * spacing + 4.5;
  return random => {
    const mesh = buildSweptMesh(
      10,
      40,
      t => [(t - 0.55) * stickLength, 0, 0],
      t => 0.16 * smoothStep(1.02, 0.94, t),
      t => ({ color: sampleRamp(STICK_COLORS, 0.3 + 0.6 * t * t), roughness: 0.55, subsurface: 0 }),
    );
    const meshes = pieces.map(piece => piece(random, 0));
    for (let index = 0; index < pieceCount; index++) {
      const yaw = random.sampleItem([0, Math.PI]) + random.sampleSigned(0.25 / spacing);
      const roll = random.sampleSigned(0.35) + (index % 3 === 1 ? Math.PI : 0);
      mesh.appendMesh(meshes[index % meshes.length], createRotation(yaw, 0, roll), [
        (index - (pieceCount - 1) / 2) * spacing,
        random.sampleSigned(0.15),
        0,
      ]);
    }
    return mesh;
  };
}
