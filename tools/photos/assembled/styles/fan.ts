import type { Serving } from '../../layouts/portion';
import { addPiece, createPieces } from '../../layouts/pose';
import type { Region } from '../../layouts/region';
import { DEGREE, clampValue, mixValues } from '../../math';
import type { PlatingContext } from '../../plating';

const PITCH = 34 * DEGREE;

/** A wedge of apple or peach, with its skin on the positive X side. */
export const isWedge = ({ food, size }: Serving): boolean =>
  food.kind === 'slice' && size[1] > size[0] * 1.8;

/** A few slices that lean on each other. Round ones show the camera their face, wedges their skin. */
export function addSliceFan(context: PlatingContext, serving: Serving, region: Region): void {
  const { scene, random } = context;
  const support = scene.heightField.createCopy(1.2);
  const [length] = serving.size;
  const spacing = length * (isWedge(serving) ? 0.52 : 0.44);
  const count = clampValue(Math.round((2 * region.radii[0] - length) / spacing) + 1, 2, 8);
  const angle = region.angle ?? 0;
  const yawDegrees = isWedge(serving)
    ? mixValues((angle + 720) % 180, 90, 0.3) + 180
    : 0.9 * angle - 48;
  createPieces(serving, count).forEach((piece, index) => {
    const along = (index - (count - 1) / 2) * spacing;
    const x = region.center[0] + along * Math.cos(angle * DEGREE);
    const y = region.center[1] + along * Math.sin(angle * DEGREE);
    const yaw = yawDegrees * DEGREE + random.sampleSigned(0.1);
    const scale = serving.scale * random.sampleUniform(0.92, 1.02);
    const height = support.getHeight(x, y) + 0.42 * length * Math.sin(PITCH);
    addPiece(
      context,
      piece,
      { x, y, yaw, pitch: isWedge(serving) ? -PITCH : PITCH, roll: 0, scale },
      height,
    );
  });
}
