// Drops small pieces onto the height field.
import { findMinimum } from '../collections';
import type { PlatingContext } from '../plating';
import { getLength } from '../vector';
import type { Serving } from './portion';
import { addPiece, confinePose, createPieces, samplePose, settlePose } from './pose';
import { type Region, getRegionPoint, samplePoint } from './region';

export interface ScatterOptions {
  region: Region;
  count: number;
  /** Each piece takes the deepest hollow among this many positions; 1 scatters at random. */
  candidateCount: number;
  /** Makes the density fall off from the region's centre. */
  isConcentrated?: boolean;
}

export function scatterPieces(
  context: PlatingContext,
  serving: Serving,
  { region, count, candidateCount, isConcentrated }: ScatterOptions,
): void {
  const { scene, random } = context;
  const { settleAngle = 20, penetration } = serving.food;
  const reference = scene.heightField.createCopy(0.6);
  const samplePosition = () => {
    if (!isConcentrated) return samplePoint(region, random, serving.radius * 0.5);
    const along = random.sampleNormal(0.42);
    const across = random.sampleNormal(0.42);
    const limit = Math.max(1, getLength(along, across) / 1.05);
    return getRegionPoint(
      region,
      (along / limit) * region.radii[0],
      (across / limit) * region.radii[1],
    );
  };
  for (const piece of createPieces(serving, count)) {
    const candidates = Array.from({ length: candidateCount }, () => {
      const initialPose = confinePose(scene, piece, samplePose(serving, samplePosition(), random));
      const { pose, height } = settlePose(
        scene.heightField,
        piece,
        initialPose,
        settleAngle,
        random,
      );
      return { pose, height, cost: height - reference.getHeight(pose.x, pose.y) };
    });
    const { pose, height } = findMinimum(candidates, ({ cost }) => cost);
    addPiece(context, piece, pose, height - penetration * pose.scale);
  }
}
