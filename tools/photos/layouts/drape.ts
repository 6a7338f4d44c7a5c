// Lays a thin, soft piece over uneven food, so that nothing below penetrates it.
import { HeightField } from '../heightField';
import { Mesh } from '../mesh';
import type { PlatingContext } from '../plating';
import { type Piece, type Pose, getPoseMatrix } from './pose';

const ITERATION_COUNT = 8;
const BLUR_RADIUS = 1.1;

/** A smooth surface that touches the peaks of `support` and spans the gaps between them. */
export function computeEnvelope(support: HeightField): HeightField {
  let envelope = support;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const { heights } = envelope.createCopy(BLUR_RADIUS);
    envelope = new HeightField(
      heights.map((height, cell) => Math.max(height, support.heights[cell])),
    );
  }
  return envelope.createCopy(BLUR_RADIUS / 2);
}

/** The underside of the piece must be the plane z = 0. */
export function drapePiece(
  { scene }: PlatingContext,
  { serving, variantIndex }: Piece,
  pose: Pose,
  envelope: HeightField,
): void {
  const mesh = new Mesh()
    .appendMesh(serving.getMesh(variantIndex), getPoseMatrix(pose), [pose.x, pose.y, 0])
    .mapPositions(([x, y, z]) => [x, y, z + envelope.getHeight(x, y) + 0.06 * variantIndex]);
  scene.addInstance({ mesh, material: serving.food.material });
}
