import { mixColors, sampleRamp } from '../color';
import { buildImplicitMesh } from '../isosurface';
import { smoothMaximum, smoothMinimum, smoothStep } from '../math';
import { Mesh, buildSphericalMesh } from '../mesh';
import { sampleFractal } from '../noise';
import {
  type Vector3,
  addVectors,
  createAlignment,
  getDistance,
  mixVectors,
  normalizeVector,
  scaleVector,
} from '../vector';
import { getLatticeDirection } from './geometry';
import type { ShapeGenerator } from './shapeGenerator';
import { getSegmentDistance } from './signedDistance';

/** Branching stalk with lobes of individual buds: broccoli. */
export function defineFloret({
  radius,
  budRadius,
  budColors,
  stalkColors,
  browning,
}: {
  radius: number;
  budRadius: number;
  budColors: string[];
  stalkColors: string[];
  browning: number;
}): ShapeGenerator {
  const bud = buildSphericalMesh(5, 3, ([x, y, z]) => ({
    position: [x, y, z * 1.35],
    color: mixVectors([1.8, 1.5, 0.9], [0.95, 0.95, 1], (z + 1) / 2),
    roughness: 0.3,
    specular: 0.45,
  }));
  return random => {
    const mesh = new Mesh();
    const seed = random.sampleUniform(0, 99);
    const lobeCount = Math.round(random.sampleUniform(12, 16));
    const stretch = random.sampleUniform(1, 1.25);
    const junction: Vector3 = [0, 0, -radius * 0.6];
    const stalkEnd: Vector3 = [random.sampleSigned(0.3), random.sampleSigned(0.3), -radius * 1.25];
    const branches = [{ start: stalkEnd, end: junction, radius: radius * 0.22 }];
    const spheres: { center: Vector3; radius: number; tone: number }[] = [];
    for (let lobeIndex = 0; lobeIndex < lobeCount; lobeIndex++) {
      const direction = normalizeVector(
        addVectors(getLatticeDirection(lobeIndex, lobeCount, 0.15), random.sampleDirection(), 0.13),
      );
      const center = scaleVector(
        [direction[0] * stretch, direction[1] / stretch, direction[2] * 0.72],
        radius * random.sampleUniform(0.66, 0.78),
      );
      const lobeRadius = radius * random.sampleUniform(0.23, 0.33);
      const tone = random.sampleSigned(0.16);
      branches.push({
        start: addVectors(junction, [direction[0], direction[1], -1], radius * 0.1),
        end: center,
        radius: radius * random.sampleUniform(0.07, 0.11),
      });
      for (let index = 0; index < 7; index++) {
        const offset = random.sampleDirection();
        spheres.push({
          center: addVectors(
            center,
            normalizeVector(addVectors(offset, direction, 0.35)),
            index ? lobeRadius * 0.62 : 0,
          ),
          radius: lobeRadius * (index ? random.sampleUniform(0.42, 0.6) : 0.85),
          tone: tone + random.sampleSigned(0.1),
        });
      }
    }
    mesh.appendMesh(
      buildImplicitMesh(
        [-radius * 1.2, -radius * 1.2, -radius * 1.4],
        [radius * 1.2, radius * 1.2, radius],
        0.055,
        point => {
          const distance = branches.reduce(
            (minimum, branch) =>
              smoothMinimum(
                minimum,
                getSegmentDistance(point, branch.start, branch.end) - branch.radius,
                0.11,
              ),
            9,
          );
          return smoothMaximum(
            distance + 0.03 * sampleFractal([point[0], point[1], point[2] * 0.3], 1.6, seed, 2),
            stalkEnd[2] + 0.05 - point[2] + 0.35 * point[0],
            0.05,
          );
        },
      ).applyShader(point => ({
        color: sampleRamp(
          stalkColors,
          0.85 +
            (0.55 * point[2]) / radius +
            0.22 * sampleFractal([point[0], point[1], point[2] * 0.15], 3, seed),
        ),
        roughness: 0.25,
      })),
    );
    for (const sphere of spheres) {
      mesh.appendMesh(
        buildSphericalMesh(8, 6, direction => ({
          position: addVectors(sphere.center, direction, sphere.radius - budRadius * 0.6),
          color: sampleRamp(budColors, direction[2] < -0.3 ? 0.05 : 0.55),
          specular: 0.1,
        })),
      );
      const budCount = Math.round(3.6 * (sphere.radius / budRadius) ** 2);
      for (let index = 0; index < budCount; index++) {
        const direction = normalizeVector(
          addVectors(getLatticeDirection(index, budCount, -0.75), random.sampleDirection(), 0.09),
        );
        const position = addVectors(
          sphere.center,
          direction,
          sphere.radius + random.sampleNormal(budRadius * 0.6),
        );
        if (
          spheres.some(
            other =>
              other !== sphere &&
              getDistance(position, other.center) < other.radius - budRadius * 0.3,
          )
        )
          continue;
        const outward = normalizeVector(addVectors(position, junction, -1));
        const exposure =
          direction[0] * outward[0] + direction[1] * outward[1] + direction[2] * outward[2];
        let color = sampleRamp(
          budColors,
          0.2 + 0.55 * exposure + sphere.tone * 1.3 + random.sampleNormal(0.1),
        );
        color = mixColors(
          color,
          '#43300f',
          browning *
            smoothStep(0.55, 1, sampleFractal(position, 0.7, seed)) *
            smoothStep(0.4, 0.9, exposure),
        );
        mesh.appendMesh(
          bud,
          createAlignment(
            normalizeVector(addVectors(direction, outward, 0.7)),
            budRadius * random.sampleUniform(0.7, 1.2),
          ),
          position,
          color,
        );
      }
    }
    return mesh;
  };
}
