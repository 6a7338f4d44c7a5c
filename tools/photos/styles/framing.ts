// The camera framing that the plating styles share.
import type { Framing, PlatingContext } from '../plating';
import type { Vessel } from '../setting/vessel';

export function frameVessel({ scene, random }: PlatingContext, vessel: Vessel): Framing {
  return {
    target: [0, -0.45, vessel.height],
    frameWidth:
      scene.vesselRadius * (vessel.aspectRatio ? 1.9 : random.sampleItem([1.86, 1.94, 2.12])),
    elevation: 62,
    focusOffset: 0.9,
  };
}
