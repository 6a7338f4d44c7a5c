// Piles pieces by rigid-body simulation.
import { DEGREE } from '../math';
import type { PlatingContext } from '../plating';
import { type Vector3, getLength } from '../vector';
import { type RigidPiece, simulateRigidBodies } from './physics';
import {
  type Piece,
  addPieceInstance,
  confinePose,
  getContactPoints,
  getPoseMatrix,
  getRimClearance,
  samplePose,
} from './pose';
import { type Region, getDepth, getMinorRadius, samplePoint } from './region';
import { scatterPieces } from './scatter';

const HULL_POINT_COUNT = 48;
const CANDIDATE_COUNT = 7;
/** Pieces below this radius are too numerous to simulate, and are scattered instead. */
const MINIMUM_RIGID_RADIUS = 0.5;
/** How much higher a position may be at the region's centre than at its outline. */
const DOME_HEIGHT = 0.9;

/** The hull is smaller than the mesh, so that neighbouring pieces overlap like soft food. */
function createHull(piece: Piece): Vector3[] {
  const { penetration } = piece.serving.food;
  return getContactPoints(piece)
    .slice(0, HULL_POINT_COUNT)
    .map(([x, y, z], index) => {
      const factor = Math.max(0.55, 0.94 - (penetration * 0.5) / getLength(x, y, z));
      // The alternating offset gives a flat piece a volume.
      return [x * factor, y * factor, z * factor + (index % 2 ? 0.03 : -0.03)];
    });
}

function createRigidPiece(
  { scene, random }: PlatingContext,
  piece: Piece,
  region: Region,
  yawDegrees?: number,
): RigidPiece {
  const { serving } = piece;
  const pose = samplePose(serving, region.center, random);
  if (yawDegrees !== undefined) pose.yaw = (yawDegrees + random.sampleSigned(20)) * DEGREE;
  const inset = yawDegrees === undefined ? serving.radius * 0.85 : serving.size[0] * 0.2;
  const candidates = Array.from({ length: CANDIDATE_COUNT }, () => {
    const [sampledX, sampledY] = samplePoint(region, random, inset);
    const { x, y } = confinePose(scene, piece, { ...pose, x: sampledX, y: sampledY }, 0.7);
    return { x, y, heightBias: (-DOME_HEIGHT * getDepth(region, x, y)) / getMinorRadius(region) };
  });
  return { points: createHull(piece), matrix: getPoseMatrix(pose), candidates };
}

/** `yawDegrees` aligns the pieces; without it they point in all directions. */
export function pilePieces(
  context: PlatingContext,
  pieces: Piece[],
  region: Region,
  yawDegrees?: number,
): void {
  const { scene, random } = context;
  const largePieces = pieces
    .filter(({ serving }) => serving.radius >= MINIMUM_RIGID_RADIUS)
    .map(piece => ({ piece, order: random.sampleUniform() }))
    .sort((a, b) => a.order - b.order)
    .map(({ piece }) => piece);
  const poses = simulateRigidBodies(
    scene,
    largePieces.map(piece => createRigidPiece(context, piece, region, yawDegrees)),
  );
  poses.forEach(({ matrix, translation }, index) => {
    const [x, y, z] = translation;
    const isInVessel =
      z > scene.vesselHeightField.getHeight(x, y) &&
      getRimClearance(scene, largePieces[index], matrix, x, y) > -0.1;
    if (isInVessel) addPieceInstance(context, largePieces[index], matrix, translation);
  });
  const smallServings = pieces
    .map(({ serving }) => serving)
    .filter(({ radius }) => radius < MINIMUM_RIGID_RADIUS);
  for (const serving of new Set(smallServings)) {
    const count = smallServings.filter(other => other === serving).length;
    scatterPieces(context, serving, { region, count, candidateCount: 3 });
  }
}
