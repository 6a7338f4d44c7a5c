// Large pieces such as fillets and eggs, laid one by one with their presentation side up.
import { DEGREE, clampValue } from '../math';
import type { PlatingContext } from '../plating';
import type { Random } from '../random';
import type { Scene } from '../scene';
import { type Vector2, type Vector3, getLength, scaleVector } from '../vector';
import { computeEnvelope, drapePiece } from './drape';
import { type Serving, getFootprint } from './portion';
import { type Piece, type Pose, addPiece, confinePose, createPieces, settlePose } from './pose';
import { type Region, getArea, getRegionPoint, orientRegion, samplePoint } from './region';

const MAXIMUM_COUNT = 9;
const MAXIMUM_LENGTH = 14.5;
const RIM_CLEARANCE = 0.5;

/** `count` evenly spread positions, by Lloyd's algorithm. */
function spreadPositions(region: Region, count: number, random: Random): Vector2[] {
  const samples = Array.from({ length: 600 }, () => samplePoint(region, random));
  let positions = samples.slice(0, count);
  for (let iteration = 0; iteration < 14; iteration++) {
    const clusters = positions.map(position => [position]);
    for (const sample of samples) {
      const distances = positions.map(([x, y]) => getLength(x - sample[0], y - sample[1]));
      clusters[distances.indexOf(Math.min(...distances))].push(sample);
    }
    positions = clusters.map(cluster => [
      cluster.reduce((sum, [x]) => sum + x, 0) / cluster.length,
      cluster.reduce((sum, [, y]) => sum + y, 0) / cluster.length,
    ]);
  }
  return positions;
}

/** Elongated pieces lie side by side: along the region if they fit, otherwise across it. */
function arrangeSideBySide(region: Region, count: number, [length, width]: Vector3) {
  const isLengthwise = count === 1 || length > 12 || length > region.radii[1] * 2.6;
  const spacing = clampValue((region.radii[0] * 1.8) / count, width * 0.88, width * 1.08);
  const positions = Array.from({ length: count }, (_, index) => {
    const offset = index - (count - 1) / 2;
    return isLengthwise
      ? getRegionPoint(region, offset * 0.5, offset * width * 0.95)
      : getRegionPoint(region, offset * spacing, 0);
  });
  return { positions, yawDegrees: (region.angle ?? 0) + (isLengthwise ? 0 : 78) };
}

/** Moves all poses by the largest shift that any needs, which keeps their spacing. */
function shiftIntoVessel(scene: Scene, pieces: Piece[], poses: Pose[]): Pose[] {
  const [dx, dy] = poses
    .map((pose, index): Vector2 => {
      const { x, y } = confinePose(scene, pieces[index], pose, RIM_CLEARANCE);
      return [x - pose.x, y - pose.y];
    })
    .reduce((largest, shift) => (getLength(...shift) > getLength(...largest) ? shift : largest));
  return poses.map(pose => ({ ...pose, x: pose.x + dx, y: pose.y + dy }));
}

/** `sinkDepth` is added to the food's penetration. */
export function addWholePieces(
  context: PlatingContext,
  serving: Serving,
  bounds: Region,
  sinkDepth = 0,
): void {
  const { scene, random } = context;
  const region = orientRegion(bounds);
  const count = Math.min(serving.count, MAXIMUM_COUNT);
  const idealScale = Math.sqrt((0.85 * getArea(region)) / (count * getFootprint(serving)));
  const maximumScale = Math.min(serving.radius > 3 ? 1.2 : 1, MAXIMUM_LENGTH / serving.size[0]);
  const fitScale = clampValue(idealScale, 0.8, maximumScale);
  const isElongated = serving.size[0] > serving.size[1] * 1.35 && serving.size[0] > 6;
  const { positions, yawDegrees } = isElongated
    ? arrangeSideBySide(region, count, scaleVector(serving.size, fitScale))
    : { positions: spreadPositions(region, count, random), yawDegrees: region.angle ?? 0 };
  const support = scene.heightField.createCopy(0.8);
  const pieces = createPieces(serving, count);
  const poses = positions.map(([x, y]) => {
    const yaw = (yawDegrees + random.sampleSigned(isElongated || count === 1 ? 5 : 50)) * DEGREE;
    return { x, y, yaw, pitch: 0, roll: 0, scale: serving.scale * fitScale };
  });
  if (serving.food.isDraped) {
    const envelope = computeEnvelope(scene.heightField);
    pieces.forEach((piece, index) =>
      drapePiece(context, piece, confinePose(scene, piece, poses[index], RIM_CLEARANCE), envelope),
    );
    return;
  }
  (isElongated ? shiftIntoVessel(scene, pieces, poses) : poses).forEach((initialPose, index) => {
    const piece = pieces[index];
    const { pose, height } = settlePose(
      support,
      piece,
      confinePose(scene, piece, initialPose, RIM_CLEARANCE),
      14,
      random,
    );
    // The small rise per piece keeps overlapping flat pieces from sharing a plane.
    addPiece(context, piece, pose, height - serving.food.penetration - sinkDepth + 0.06 * index);
  });
}
