// Clear liquids. They tint what lies below them instead of hiding it.
import { type Color, parseColor, raiseColor } from '../color';
import { smoothStep } from '../math';
import type { Mesh } from '../mesh';
import { sampleFractal, sampleSpecks } from '../noise';
import type { PlatingContext } from '../plating';
import { type Region, growRegion } from './region';
import { buildRegionMesh } from './regionMesh';

/** Bounded by `transparent_max_bounces` in blender/render_scene.py. */
const LAYER_COUNT = 5;
/** Light crosses each layer twice: on its way down and on its way to the camera. */
const LAYER_EXPONENT = 1 / (2 * LAYER_COUNT);
const PUDDLE_DEPTH = 0.25;

function buildSurfaceMesh(region: Region, level: number, transmittance: Color): Mesh {
  return buildRegionMesh(region, 0.05, (x, y) => {
    const droplet = sampleSpecks([x, y, 0], 1.5, 0.45, 3);
    return {
      position: [x, y, level + 0.03 * droplet + 0.04 * sampleFractal([x, y, 0], 0.35, 1, 1)],
      color: raiseColor(transmittance, 1 + 0.9 * droplet),
      roughness: 0.07,
      specular: 0.2,
    };
  });
}

/**
 * Stacks transparent layers from `bottom` to `level`, so that the tint grows with depth and reaches
 * `color` over a white floor. Returns the mesh of the top layer.
 */
export function addBroth(
  { scene }: PlatingContext,
  color: string,
  getRegion: (level: number) => Region,
  bottom: number,
  level: number,
): Mesh {
  const transmittance = raiseColor(parseColor(color), LAYER_EXPONENT);
  for (let index = 1; index < LAYER_COUNT; index++) {
    const z = bottom + ((level - bottom) * index) / LAYER_COUNT;
    const mesh = buildRegionMesh(growRegion(getRegion(z), 0.12), 0.4, (x, y) => ({
      position: [x, y, z],
      color: transmittance,
      specular: 0,
    }));
    scene.addInstance({ mesh, material: 'tint' }, false);
  }
  const surface = buildSurfaceMesh(growRegion(getRegion(level), 0.15), level, transmittance);
  scene.addInstance({ mesh: surface, material: 'syrup' }, false);
  return surface;
}

/** A shallow pool of soy sauce or juice on the floor of the vessel. `color` is seen over white. */
export function addPuddle({ scene }: PlatingContext, color: string, region: Region): void {
  const floorHeight = scene.vesselHeightField.getHeight(0, 0);
  const mesh = buildRegionMesh(
    region,
    0.06,
    (x, y, inwardFraction) => {
      const depthFraction = Math.sqrt(smoothStep(0, 0.12, inwardFraction));
      return {
        position: [x, y, floorHeight + 0.02 + PUDDLE_DEPTH * depthFraction],
        color: raiseColor(parseColor(color), 0.15 + 0.35 * depthFraction),
        roughness: 0.07,
        specular: 0.35,
      };
    },
    0.45,
  );
  scene.addInstance({ mesh, material: 'syrup' }, false);
}
