import { mixColors } from '../../color';
import { mixValues } from '../../math';
import type { Surface } from '../../mesh';

export function mixSurfaces(from: Surface, to: Surface, weight: number): Surface {
  return {
    color: mixColors(from.color, to.color, weight),
    roughness: mixValues(from.roughness ?? 0.4, to.roughness ?? 0.4, weight),
    specular: mixValues(from.specular ?? 0.5, to.specular ?? 0.5, weight),
    subsurface: mixValues(from.subsurface ?? 1, to.subsurface ?? 1, weight),
    height: mixValues(from.height ?? 0, to.height ?? 0, weight),
  };
}

/** Like `mixSurfaces`, but evaluates only the surfaces that have a non-zero weight. */
export function selectSurface(
  getFrom: () => Surface,
  getTo: () => Surface,
  weight: number,
): Surface {
  if (weight <= 0) return getFrom();
  if (weight >= 1) return getTo();
  return mixSurfaces(getFrom(), getTo(), weight);
}
