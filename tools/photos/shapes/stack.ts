import { type Vector3, addVectors, createAlignment, createRotation } from '../vector';
import { Mesh } from '../mesh';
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

/** Scatters copies of `particle` over the upward and sideways faces of `body`: a crust of seeds or crumbs. */
export function defineCrustedBody({
  body,
  particle,
  particleCount,
  isCovered,
}: {
  body: ShapeGenerator;
  particle: ShapeGenerator;
  particleCount: number;
  isCovered: (normal: Vector3) => boolean;
}): ShapeGenerator {
  return (random, variantIndex) => {
    const mesh = body(random, variantIndex);
    const sites: { point: Vector3; normal: Vector3 }[] = [];
    // A copy is shaded only to obtain the vertex normals.
    new Mesh().appendMesh(mesh).applyShader((point, normal) => {
      if (normal[2] > -0.3 && isCovered(normal)) sites.push({ point, normal });
      return { color: [0, 0, 0] };
    });
    const particles = Array.from({ length: 6 }, () => particle(random, 0));
    for (let index = 0; index < particleCount; index++) {
      const { point, normal } = random.sampleItem(sites);
      const rotatedParticle = new Mesh().appendMesh(
        random.sampleItem(particles),
        createRotation(random.sampleSigned(Math.PI), 0, random.sampleSigned(0.3)),
      );
      mesh.appendMesh(rotatedParticle, createAlignment(normal), addVectors(point, normal, 0.03));
    }
    return mesh;
  };
}
