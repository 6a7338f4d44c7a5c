// Highlights on a glass, modelled as emissive meshes.
import { DEGREE, TAU, mixValues } from '../../math';
import { Mesh, buildParametricMesh } from '../../mesh';
import { type Glass, WALL_THICKNESS, getGlassRadius } from './glass';

/** Start and end in degrees of the glints along the lip. */
const LIP_GLINTS = [
  [-172, -98],
  [-62, -22],
  [12, 84],
  [112, 168],
];

function buildGlintMesh(radius: number, z: number, [start, end]: number[]): Mesh {
  return buildParametricMesh(6, 60, true, (u, v) => {
    const angle = mixValues(start, end, v) * DEGREE;
    const thickness = 0.026 * Math.sin(v * Math.PI);
    const distance = radius + thickness * Math.sin(u * TAU);
    return {
      position: [
        distance * Math.cos(angle),
        distance * Math.sin(angle),
        z + thickness * Math.cos(u * TAU),
      ],
      color: [0.9, 0.92, 0.92],
    };
  });
}

/** The bright lines that refraction draws along the lip and the base, which a thin shell lacks. */
export function buildGlintsMesh(glass: Glass): Mesh {
  const mesh = new Mesh();
  for (const arc of LIP_GLINTS)
    mesh.appendMesh(buildGlintMesh(glass.radius + WALL_THICKNESS / 2, glass.height + 0.13, arc));
  return mesh.appendMesh(
    buildGlintMesh(getGlassRadius(glass, 0) + WALL_THICKNESS, 0.2, [-150, -50]),
  );
}
