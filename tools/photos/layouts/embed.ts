// Spreads pieces evenly over a surface and sinks them into it.
import { findMinimum } from '../collections';
import type { Portion } from '../dish';
import type { PlatingContext } from '../plating';
import { type Vector2, getLength } from '../vector';
import { getCoveredArea, selectPieces } from './coverage';
import { resolvePortion } from './portion';
import { type Piece, addPiece, confinePose, samplePose, settlePose } from './pose';
import { type Region, getArea, samplePoint } from './region';

interface Circle {
  position: Vector2;
  radius: number;
}

const CANDIDATE_COUNT = 24;

function getGap(circles: Circle[], position: Vector2): number {
  let gap = Infinity;
  for (const circle of circles) {
    const distance = getLength(position[0] - circle.position[0], position[1] - circle.position[1]);
    gap = Math.min(gap, distance - circle.radius);
  }
  return gap;
}

/**
 * Uses best-candidate sampling, largest piece first. `sinkRange` is the fraction of a piece's
 * thickness that lies below the surface.
 */
export function embedPieces(
  context: PlatingContext,
  pieces: Piece[],
  region: Region,
  sinkRange: Vector2,
): void {
  const { scene, random } = context;
  const support = scene.heightField.createCopy(0.5);
  const circles: Circle[] = [];
  const orderedPieces = pieces
    .map(piece => ({ piece, order: piece.serving.radius * random.sampleUniform(0.7, 1.3) }))
    .sort((a, b) => b.order - a.order);
  for (const { piece } of orderedPieces) {
    const { serving } = piece;
    const candidates = Array.from({ length: CANDIDATE_COUNT }, () =>
      samplePoint(region, random, serving.radius * 0.8),
    );
    const position = findMinimum(candidates, candidate => -getGap(circles, candidate));
    const initialPose = confinePose(scene, piece, samplePose(serving, position, random));
    const { pose, height } = settlePose(
      support,
      piece,
      initialPose,
      serving.food.kind === 'piece' ? 30 : 14,
      random,
    );
    const thickness = Math.min(...serving.size);
    circles.push({ position: [pose.x, pose.y], radius: serving.radius });
    addPiece(
      context,
      piece,
      pose,
      height - thickness * random.sampleUniform(sinkRange[0], sinkRange[1]),
    );
  }
}

/** Spreads the portions over at most `coverage` of `region`; `sinkRange` is as in `embedPieces`. */
export function embedPortions(
  context: PlatingContext,
  portions: Portion[],
  region: Region,
  coverage: number,
  sinkRange: Vector2,
): void {
  if (portions.length === 0) return;
  const servings = portions.map(portion => resolvePortion(context, portion));
  const area = Math.min(getCoveredArea(servings), getArea(region) * coverage);
  embedPieces(context, selectPieces(servings, area), region, sinkRange);
}
