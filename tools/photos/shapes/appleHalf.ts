import { parseColor } from '../color';
import { evaluateGaussian } from '../math';
import { buildSweptMesh } from '../mesh';
import { type OvoidOptions, defineOvoid } from './ovoid';
import type { ShapeGenerator } from './shapeGenerator';

/** Halved ovoid with the two dimples of an apple, and a stalk at +X. */
export function defineAppleHalf(options: OvoidOptions): ShapeGenerator {
  const buildOvoid = defineOvoid(options);
  const radius = options.length / 2;
  return random => {
    const mesh = buildOvoid(random, 0);
    const faceHeight = radius * 0.32;
    mesh.mapPositions(([x, y, z]) => {
      const dimple = evaluateGaussian(y, radius * 0.24) * (x / radius) ** 2;
      return [x * (1 - (x > 0 ? 0.26 : 0.15) * dimple), y, z];
    });
    const stalk = buildSweptMesh(
      10,
      12,
      t => [radius * (0.66 + 0.55 * t), 0.45 * t * t, faceHeight + 0.15 * t],
      t => 0.1 + 0.06 * t ** 3,
      () => ({ color: parseColor('#50301a'), roughness: 0.6, subsurface: 0 }),
    );
    return mesh.appendMesh(stalk);
  };
}
