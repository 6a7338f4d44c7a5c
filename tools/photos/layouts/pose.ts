// Positions one piece on a height field.
import type { HeightField } from '../heightField';
import { DEGREE, TAU } from '../math';
import type { PlatingContext } from '../plating';
import type { Random } from '../random';
import type { Scene } from '../scene';
import { type Matrix3, type Vector2, type Vector3, createRotation } from '../vector';
import type { Serving } from './portion';
import { getVariant } from './variants';

export interface Piece {
  serving: Serving;
  variantIndex: number;
}

/** Angles are in radians. */
export interface Pose {
  x: number;
  y: number;
  yaw: number;
  pitch: number;
  roll: number;
  scale: number;
}

const RIM_CLEARANCE = 0.35;

export const getPoseMatrix = (pose: Pose): Matrix3 =>
  createRotation(pose.yaw, pose.pitch, pose.roll, pose.scale);

export const getContactPoints = ({ serving, variantIndex }: Piece): Vector3[] =>
  getVariant(serving.food, variantIndex).contactPoints;

export const createPieces = (serving: Serving, count: number): Piece[] =>
  Array.from({ length: count }, (_, variantIndex) => ({ serving, variantIndex }));

export function samplePose({ food, scale }: Serving, [x, y]: Vector2, random: Random): Pose {
  const { scaleRange = [0.88, 1.12], tiltRange = [10, 10] } = food;
  return {
    x,
    y,
    yaw: random.sampleUniform(0, TAU),
    pitch: random.sampleSigned(tiltRange[0] * DEGREE),
    roll: random.sampleSigned(tiltRange[1] * DEGREE),
    scale: scale * random.sampleUniform(scaleRange[0], scaleRange[1]),
  };
}

/** Lowest origin height at which no contact point is below `support`. */
export function computeRestHeight(support: HeightField, piece: Piece, pose: Pose): number {
  const matrix = getPoseMatrix(pose);
  let height = -Infinity;
  for (const point of getContactPoints(piece)) {
    const x = pose.x + matrix[0] * point[0] + matrix[1] * point[1] + matrix[2] * point[2];
    const y = pose.y + matrix[3] * point[0] + matrix[4] * point[1] + matrix[5] * point[2];
    height = Math.max(
      height,
      support.getHeight(x, y) -
        (matrix[6] * point[0] + matrix[7] * point[1] + matrix[8] * point[2]),
    );
  }
  return height;
}

/** Random search over pitch and roll, within `maximumDegrees`, for the lowest rest height. */
export function settlePose(
  support: HeightField,
  piece: Piece,
  initialPose: Pose,
  maximumDegrees: number,
  random: Random,
): { pose: Pose; height: number } {
  const maximumAngle = maximumDegrees * DEGREE;
  let bestCandidate = { pose: initialPose, height: computeRestHeight(support, piece, initialPose) };
  for (let iteration = 0; maximumAngle > 0 && iteration < 16; iteration++) {
    const step = maximumAngle * (1 - iteration / 18) * 0.6;
    const pitch = bestCandidate.pose.pitch + random.sampleSigned(step);
    const roll = bestCandidate.pose.roll + random.sampleSigned(step);
    if (
      Math.max(Math.abs(pitch - initialPose.pitch), Math.abs(roll - initialPose.roll)) >
      maximumAngle
    )
      continue;
    const pose = { ...initialPose, pitch, roll };
    const height = computeRestHeight(support, piece, pose);
    if (height < bestCandidate.height) bestCandidate = { pose, height };
  }
  return bestCandidate;
}

/** Distance from the piece to the vessel's rim; negative if the piece overhangs. */
export function getRimClearance(
  scene: Scene,
  piece: Piece,
  matrix: Matrix3,
  x: number,
  y: number,
): number {
  let clearance = Infinity;
  for (const point of getContactPoints(piece)) {
    const depth = scene.getVesselDepth(
      x + matrix[0] * point[0] + matrix[1] * point[1] + matrix[2] * point[2],
      y + matrix[3] * point[0] + matrix[4] * point[1] + matrix[5] * point[2],
    );
    clearance = Math.min(clearance, depth);
  }
  return clearance;
}

/** Moves the pose towards the vessel's centre until the piece is inside the rim. */
export function confinePose(
  scene: Scene,
  piece: Piece,
  pose: Pose,
  clearance = RIM_CLEARANCE,
): Pose {
  const matrix = getPoseMatrix(pose);
  let { x, y } = pose;
  for (let step = 0; step < 40 && getRimClearance(scene, piece, matrix, x, y) < clearance; step++) {
    x *= 0.96;
    y *= 0.96;
  }
  return { ...pose, x, y };
}

export function addPieceInstance(
  { scene, random }: PlatingContext,
  { serving, variantIndex }: Piece,
  matrix: Matrix3,
  translation: Vector3,
): void {
  const { material, tintVariation = 0.06 } = serving.food;
  const brightness = 1 + random.sampleSigned(tintVariation);
  const warmth = random.sampleSigned(tintVariation * 0.6);
  scene.addInstance({
    mesh: serving.getMesh(variantIndex),
    material,
    matrix,
    translation,
    tint: [brightness, brightness * (1 - warmth * 0.5), brightness * (1 - warmth)],
  });
}

/** Adds the piece with its origin at `height`, or higher if it would enter the vessel. */
export function addPiece(context: PlatingContext, piece: Piece, pose: Pose, height: number): void {
  const minimumHeight = computeRestHeight(context.scene.vesselHeightField, piece, pose) - 0.1;
  addPieceInstance(context, piece, getPoseMatrix(pose), [
    pose.x,
    pose.y,
    Math.max(height, minimumHeight),
  ]);
}
