// Overlapping slices in slightly curved rows.
import type { HeightField } from '../heightField';
import { DEGREE, clampValue } from '../math';
import type { PlatingContext } from '../plating';
import type { Serving } from './portion';
import { type Pose, addPiece, computeRestHeight, confinePose } from './pose';
import { type Region, getRegionPoint, orientRegion } from './region';

interface Row {
  count: number;
  spacing: number;
  /** Distance from the region's major axis. */
  offset: number;
  scale: number;
  pitchDegrees: number;
}

function addRow(
  context: PlatingContext,
  serving: Serving,
  region: Region,
  support: HeightField,
  row: Row,
) {
  const { scene, random } = context;
  const angle = (region.angle ?? 0) * DEGREE;
  // The row bends around the vessel's centre.
  const centerSide = region.center[0] * Math.sin(angle) - region.center[1] * Math.cos(angle);
  const curvature = clampValue(centerSide * 0.03, -0.11, 0.11);
  for (let variantIndex = 0; variantIndex < row.count; variantIndex++) {
    const along = (variantIndex - (row.count - 1) / 2) * row.spacing;
    const across = row.offset + (curvature * (along * along - 4)) / 2 + random.sampleSigned(0.16);
    const [x, y] = getRegionPoint(region, along, across);
    const piece = { serving, variantIndex };
    const initialPose: Pose = {
      x,
      y,
      yaw: angle + Math.atan(curvature * along) + random.sampleSigned(0.08),
      pitch: (row.pitchDegrees + random.sampleSigned(3)) * DEGREE,
      roll: random.sampleSigned(0.05),
      scale: row.scale * random.sampleUniform(0.97, 1.03),
    };
    const pose = confinePose(scene, piece, initialPose, 0.6);
    addPiece(
      context,
      piece,
      pose,
      computeRestHeight(support, piece, pose) - serving.food.penetration,
    );
  }
}

/** All slices of one carved body, in order. */
export function addCarvedRow(context: PlatingContext, serving: Serving, bounds: Region): void {
  const region = orientRegion(bounds);
  const { variantCount, rowPitch = 25 } = serving.food;
  const fitScale = clampValue((region.radii[1] * 2) / serving.size[1], 0.85, 1.12);
  const spacing = clampValue(
    (region.radii[0] * 1.75 - 2) / (variantCount - 1),
    1.1 * fitScale,
    1.4 * fitScale,
  );
  const row = {
    count: variantCount,
    spacing,
    offset: 0,
    scale: serving.scale * fitScale,
    pitchDegrees: rowPitch,
  };
  addRow(context, serving, region, context.scene.heightField.createCopy(0.7), row);
}

/** As many rows of flat slices as fill the region. */
export function addSliceRows(context: PlatingContext, serving: Serving, bounds: Region): void {
  const region = orientRegion(bounds);
  const [length, width, thickness] = serving.size;
  const { rowPitch = 16 } = serving.food;
  const spacing = clampValue(
    (0.8 * thickness) / Math.sin(Math.max(rowPitch, 8) * DEGREE),
    length * 0.38,
    length * 0.7,
  );
  const rowCount = clampValue(Math.round((region.radii[1] * 2) / width), 1, 4);
  const support = context.scene.heightField.createCopy(0.7);
  // Slices intersect a taller neighbour instead of resting on it.
  const maximumHeight = support.getHeight(...region.center) + 0.8;
  support.heights.set(support.heights.map(height => Math.min(height, maximumHeight)));
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    const offset = (rowIndex - (rowCount - 1) / 2) * width * 0.86;
    const chord =
      2 * region.radii[0] * Math.sqrt(Math.max(0.2, 1 - (offset / region.radii[1]) ** 2));
    const count = clampValue(Math.round((chord - length) / spacing) + 1, 2, 12);
    addRow(context, serving, region, support, {
      count,
      spacing,
      offset,
      scale: serving.scale,
      pitchDegrees: rowPitch,
    });
  }
}
