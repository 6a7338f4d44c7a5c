// Rigid-body piling with Rapier. Pieces are convex hulls; the existing scene is a static triangle mesh.
import RAPIER from '@dimforge/rapier3d-compat';
import { findMinimum } from '../collections';
import type { Scene } from '../scene';
import { type Matrix3, type Vector3, transformVector } from '../vector';

export interface RigidPiece {
  /** Hull points in local coordinates. */
  points: Vector3[];
  /** Initial rotation and scale. */
  matrix: Matrix3;
  /** Candidate XY positions; the piece is released above the lowest one. */
  candidates: { x: number; y: number; heightBias: number }[];
}

const GRAVITY = 120;
const STEPS_PER_PIECE = 4;
const FINAL_STEP_COUNT = 50;
const RELEASE_HEIGHT = 30;
const GROUND_SPACING = 0.5;
const LINEAR_DAMPING = 9;
const ANGULAR_DAMPING = 18;

/** Loads the WebAssembly module; await it once before the first simulation. */
export const initializePhysics = (): Promise<void> => RAPIER.init();

function createGroundCollider(scene: Scene) {
  const ground = scene.heightField.createCopy(0.2);
  const extent = scene.vesselRadius * 1.3 + 1;
  const count = Math.ceil((2 * extent) / GROUND_SPACING) + 1;
  const vertices: number[] = [];
  const indices: number[] = [];
  for (let row = 0; row < count; row++)
    for (let column = 0; column < count; column++) {
      const x = column * GROUND_SPACING - extent;
      const y = row * GROUND_SPACING - extent;
      const index = row * count + column;
      // The ground rises outside the rim, which keeps pieces inside the vessel.
      vertices.push(x, y, scene.getVesselDepth(x, y) < 0 ? 14 : ground.getHeight(x, y));
      if (row < count - 1 && column < count - 1)
        indices.push(index, index + 1, index + count + 1, index, index + count + 1, index + count);
    }
  return RAPIER.ColliderDesc.trimesh(
    new Float32Array(vertices),
    new Uint32Array(indices),
  ).setFriction(1.2);
}

function releasePiece(world: RAPIER.World, { points, matrix, candidates }: RigidPiece) {
  const hull = RAPIER.ColliderDesc.convexHull(
    new Float32Array(points.flatMap(point => transformVector(matrix, point))),
  );
  if (!hull) throw new Error(`The ${points.length} hull points of a piece enclose no volume`);
  const releases = candidates.map(({ x, y, heightBias }) => {
    const hit = world.castShape(
      { x, y, z: RELEASE_HEIGHT },
      { x: 0, y: 0, z: 0, w: 1 },
      { x: 0, y: 0, z: -1 },
      hull.shape,
      0,
      2 * RELEASE_HEIGHT,
      true,
    );
    const z = RELEASE_HEIGHT - (hit?.time_of_impact ?? RELEASE_HEIGHT - 8);
    return { x, y, z, cost: z + heightBias };
  });
  const { x, y, z } = findMinimum(releases, ({ cost }) => cost);
  const body = world.createRigidBody(
    RAPIER.RigidBodyDesc.dynamic()
      .setTranslation(x, y, z + 0.05)
      .setLinearDamping(LINEAR_DAMPING)
      .setAngularDamping(ANGULAR_DAMPING),
  );
  world.createCollider(hull.setFriction(0.9), body);
  return body;
}

/** Returns the rotation of the quaternion applied after `initialMatrix`. */
function rotateMatrix({ x, y, z, w }: RAPIER.Rotation, initialMatrix: Matrix3): Matrix3 {
  const rotation = [
    [1 - 2 * (y * y + z * z), 2 * (x * y - z * w), 2 * (x * z + y * w)],
    [2 * (x * y + z * w), 1 - 2 * (x * x + z * z), 2 * (y * z - x * w)],
    [2 * (x * z - y * w), 2 * (y * z + x * w), 1 - 2 * (x * x + y * y)],
  ];
  return rotation.flatMap(row =>
    [0, 1, 2].map(
      column =>
        row[0] * initialMatrix[column] +
        row[1] * initialMatrix[column + 3] +
        row[2] * initialMatrix[column + 6],
    ),
  );
}

export function simulateRigidBodies(
  scene: Scene,
  pieces: RigidPiece[],
): { matrix: Matrix3; translation: Vector3 }[] {
  const world = new RAPIER.World({ x: 0, y: 0, z: -GRAVITY });
  world.createCollider(createGroundCollider(scene));
  world.step();
  const bodies = pieces.map(piece => {
    const body = releasePiece(world, piece);
    for (let step = 0; step < STEPS_PER_PIECE; step++) world.step();
    return body;
  });
  for (let step = 0; step < FINAL_STEP_COUNT; step++) world.step();
  const poses = bodies.map((body, index) => {
    const { x, y, z } = body.translation();
    return {
      matrix: rotateMatrix(body.rotation(), pieces[index].matrix),
      translation: [x, y, z] as Vector3,
    };
  });
  world.free();
  return poses;
}
