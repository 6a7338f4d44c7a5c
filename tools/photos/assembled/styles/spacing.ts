// Lays pieces next to each other without intersections; those that do not fit are omitted.
import type { Portion } from '../../dish';
import { getCoveredArea, selectPieces } from '../../layouts/coverage';
import { resolvePortion } from '../../layouts/portion';
import { type Piece, addPiece, confinePose, samplePose, settlePose } from '../../layouts/pose';
import { type Region, getArea, samplePoint } from '../../layouts/region';
import type { PlatingContext } from '../../plating';
import { getLength } from '../../vector';

const MAXIMUM_PIECE_COUNT = 40;
const ATTEMPT_COUNT = 90;
/** Smallest distance between two pieces, divided by the sum of their radii. */
const MINIMUM_SEPARATION = 0.84;
/** A piece that would rest this much higher than the region's centre lies on an obstacle. */
const MAXIMUM_STEP = 0.35;

/** `sinkFraction` is the fraction of a piece's thickness that lies below the surface. */
function spacePieces(
  context: PlatingContext,
  pieces: Piece[],
  region: Region,
  sinkFraction: number,
): void {
  const { scene, random } = context;
  const support = scene.heightField.createCopy(0.3);
  const floorHeight = support.getHeight(...region.center);
  const circles: { x: number; y: number; radius: number }[] = [];
  const orderedPieces = [...pieces].sort(
    (first, second) => first.variantIndex - second.variantIndex,
  );
  for (const piece of orderedPieces) {
    const { serving } = piece;
    const [candidate] = Array.from({ length: ATTEMPT_COUNT }, () =>
      samplePose(serving, samplePoint(region, random, serving.radius * 0.3), random),
    )
      .map(pose => ({
        pose,
        separation: Math.min(
          9,
          ...circles.map(
            ({ x, y, radius }) => getLength(x - pose.x, y - pose.y) / (radius + serving.radius),
          ),
        ),
      }))
      .filter(({ separation }) => separation >= MINIMUM_SEPARATION)
      .sort((first, second) => (serving.radius > 0.55 ? first.separation - second.separation : 0));
    if (!candidate) continue;
    const { pose, height } = settlePose(
      support,
      piece,
      confinePose(scene, piece, candidate.pose, 0.1),
      35,
      random,
    );
    const isOnObstacle = height > floorHeight + Math.max(...serving.size) * 0.5 + MAXIMUM_STEP;
    if (isOnObstacle) continue;
    circles.push({ x: pose.x, y: pose.y, radius: serving.radius });
    addPiece(context, piece, pose, height - sinkFraction * Math.min(...serving.size));
  }
}

/** Spaces the portions over at most `coverage` of `region`. */
export function spacePortions(
  context: PlatingContext,
  portions: Portion[],
  region: Region,
  coverage: number,
  sinkFraction: number,
): void {
  if (portions.length === 0) return;
  const servings = portions.map(portion => resolvePortion(context, portion));
  const area = Math.min(getCoveredArea(servings), getArea(region) * coverage);
  spacePieces(
    context,
    selectPieces(servings, area).slice(0, MAXIMUM_PIECE_COUNT),
    region,
    sinkFraction,
  );
}
