import { Mesh } from '../mesh';
import { type Vector3, addVectors, createAlignment, createRotation } from '../vector';
import type { ShapeGenerator } from './shapeGenerator';

/** Scatters copies of `particle` over the faces of `body` that `isCovered` accepts, except its underside: a crust of seeds or crumbs. */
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
