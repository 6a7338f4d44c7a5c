import { type Vector3, createRotation } from '../vector';
import type { ShapeGenerator } from './shapeGenerator';

export interface StackPart {
  shape: ShapeGenerator;
  /** One copy is added at each position. */
  positions: Vector3[];
  /** Largest random rotation of a copy about Z, in radians. */
  maximumYaw?: number;
}

/** Rigid assembly of shapes: a filled egg, a canapé, a stuffed leaf. The base keeps its yaw. */
export function defineStack(base: ShapeGenerator, parts: StackPart[]): ShapeGenerator {
  return random => {
    const mesh = base(random, 0);
    for (const { shape, positions, maximumYaw = Math.PI } of parts) {
      const part = shape(random, 0);
      for (const position of positions)
        mesh.appendMesh(
          part,
          createRotation(random.sampleSigned(maximumYaw), 0, random.sampleSigned(0.12)),
          position,
        );
    }
    return mesh;
  };
}
