// A heap of one or several foods. Grains, noodles or leaves form its body when there are any.
import { type Color, mixColors } from '../color';
import { type Mix, isNoodles, isPortion } from '../dish';
import type { FoodKind } from '../food';
import { clampValue } from '../math';
import type { PlatingContext } from '../plating';
import { addVectors, scaleVector } from '../vector';
import { getCoveredArea, selectPieces } from './coverage';
import { embedPieces } from './embed';
import { addFiller } from './filler';
import { addGrainMound } from './grains';
import { addLeafBed } from './leaves';
import { addPooledSauce } from './liquid';
import { addNoodleNest, addStrands } from './noodles';
import { pilePieces } from './pile';
import { type Serving, resolvePortion } from './portion';
import { type Region, getArea, getMinorRadius, growRegion } from './region';
import { scatterPieces } from './scatter';

const sumGrams = (servings: Serving[]) => servings.reduce((sum, { grams }) => sum + grams, 0);

function getMeanColor(servings: Serving[]): Color {
  return servings.reduce<Color>(
    (sum, { meanColor, grams }) => addVectors(sum, meanColor, grams / sumGrams(servings)),
    [0, 0, 0],
  );
}

/** A lower layer that hides a filler, and a simulated layer on top of it. */
function addPieceHeap(
  context: PlatingContext,
  servings: Serving[],
  region: Region,
  height: number,
  sauce?: string,
) {
  const area = getArea(region);
  if (servings.every(({ food }) => food.kind === 'long')) {
    const coverage = clampValue(getCoveredArea(servings) / area, 1.2, 1.7);
    pilePieces(context, selectPieces(servings, area * coverage), region, region.angle ?? 0);
    return;
  }
  const pieceRadius = Math.max(...servings.map(({ radius }) => radius));
  const inset = Math.min(pieceRadius, 1.3);
  const canFitFiller = getMinorRadius(region) > pieceRadius * 2.2;
  if (canFitFiller) {
    const color = scaleVector(
      mixColors(getMeanColor(servings), sauce ?? getMeanColor(servings), 0.7),
      0.5,
    );
    addFiller(
      context,
      growRegion(region, -inset),
      Math.max(0.1, height - pieceRadius * 0.5),
      color,
    );
  }
  embedPieces(
    context,
    selectPieces(servings, area * (canFitFiller ? 1.25 : 1)),
    region,
    [0.2, 0.45],
  );
  // A second layer of large pieces would show far more of them than the recipe makes.
  if (!canFitFiller && pieceRadius > 1.3 && getCoveredArea(servings) < area * 1.2) return;
  const topRegion = growRegion(region, -inset * 0.4);
  pilePieces(
    context,
    selectPieces(servings, getArea(topRegion) * (canFitFiller ? 0.8 : 0.5)),
    topRegion,
  );
}

/** Pieces mixed into a body of grains, noodles or leaves. */
function addInclusions(
  context: PlatingContext,
  servings: Serving[],
  region: Region,
  maximumCoverage: number,
) {
  if (servings.length === 0) return;
  const area = clampValue(
    getCoveredArea(servings) * 0.85,
    getArea(region) * 0.3,
    getArea(region) * maximumCoverage,
  );
  embedPieces(context, selectPieces(servings, area), region, [0.15, 0.48]);
}

/** `height` is that of the heap's body at its centre. */
export function addHeap(
  context: PlatingContext,
  { mix, sauce, isSaucy }: Mix,
  region: Region,
  height: number,
): void {
  const noodles = mix.filter(isNoodles).map(item => ({ coating: sauce, ...item }))[0];
  const servings = mix.filter(isPortion).map(portion => resolvePortion(context, portion, sauce));
  const selectKinds = (...kinds: FoodKind[]) =>
    servings.filter(({ food }) => kinds.includes(food.kind));
  const [grain, ...otherGrains] = selectKinds('grain').sort((a, b) => b.grams - a.grams);
  const leaves = selectKinds('leaf');
  const pieces = selectKinds('piece', 'long', 'slice', 'carved', 'whole');
  const isSalad =
    leaves.length > 0 && !isSaucy && getCoveredArea(leaves) > getCoveredArea(pieces) * 0.5;
  if (noodles) {
    addNoodleNest(context, noodles, region, height);
    // Large pieces need more coverage than small ones to look as plentiful.
    const hasLargePieces = pieces.some(({ radius }) => radius > 1.4);
    addInclusions(
      context,
      [...pieces, ...leaves],
      growRegion(region, -0.6),
      hasLargePieces ? 0.8 : 0.46,
    );
    if (pieces.length + leaves.length > 0) addStrands(context, noodles, region, 0.07);
  } else if (grain) {
    addGrainMound(context, grain, region, height);
    addInclusions(context, [...pieces, ...leaves], growRegion(region, -0.6), 0.7);
  } else if (isSalad) {
    addLeafBed(context, leaves, region, height * 0.6);
    addInclusions(context, pieces, growRegion(region, -0.5), 0.85);
  } else if (pieces.length > 0) {
    addPieceHeap(context, pieces, region, height, sauce);
    if (leaves.length > 0)
      embedPieces(
        context,
        selectPieces(leaves, getArea(region) * 0.16),
        growRegion(region, -0.5),
        [0.2, 0.6],
      );
  } else if (leaves.length > 0) {
    addLeafBed(context, leaves, region, height * 0.6);
  }
  if (sauce && isSaucy) addPooledSauce(context, sauce, growRegion(region, -0.4));
  const looseGrains = noodles && grain ? [grain, ...otherGrains] : otherGrains;
  for (const serving of [...looseGrains, ...selectKinds('sprinkle')]) {
    const count = selectPieces(
      [serving],
      Math.min(getCoveredArea([serving]), getArea(region) * (servings.length > 1 ? 0.12 : 1)),
    ).length;
    scatterPieces(context, serving, { region, count, candidateCount: 2 });
  }
}
