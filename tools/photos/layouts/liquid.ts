// Liquids as a level filling, as a mound, and as sauce between the pieces of a heap.
import { parseColor } from '../color';
import type { Liquid } from '../dish';
import { HeightField } from '../heightField';
import type { MaterialName } from '../materials';
import { smoothStep } from '../math';
import type { Mesh } from '../mesh';
import { sampleFractal } from '../noise';
import { type PlatingContext, sampleSeed } from '../plating';
import { sampleLiquid } from './liquidSurface';
import { type Region, getMinorRadius, growRegion } from './region';
import { buildRegionMesh, getDomeHeight } from './regionMesh';

const VERTEX_SPACING = 0.04;
const MENISCUS_HEIGHT = 0.22;

const getMaterial = ({ texture }: Liquid): MaterialName =>
  texture === 'whipped' || texture === 'porridge' || texture === 'mash' ? 'dairy' : 'sauce';

/** Fills the vessel to `level`. `region` is the vessel's cross-section at that height. */
export function addFilling(
  context: PlatingContext,
  liquid: Liquid,
  region: Region,
  level: number,
): Mesh {
  const { scene, random } = context;
  const seed = sampleSeed(context);
  const [spiralX, spiralY] = [random.sampleSigned(1.5), random.sampleUniform(-2.2, -0.5)];
  const mesh = buildRegionMesh(growRegion(region, 0.15), VERTEX_SPACING, (x, y, inwardFraction) => {
    const surface = sampleLiquid(liquid, x - spiralX, y - spiralY, seed);
    return {
      ...surface,
      position: [x, y, level + surface.height * smoothStep(-0.04, 0.1, inwardFraction)],
    };
  });
  scene.addInstance({ mesh, material: getMaterial(liquid) });
  return mesh;
}

/** Raises a filling around the pieces that were added to it. */
export function addMeniscus({ scene }: PlatingContext, filling: Mesh): void {
  const surface = new HeightField();
  surface.rasterizeMesh(filling);
  const isCovered = surface.heights.map((height, cell) =>
    height > 0 && scene.heightField.heights[cell] > height + 0.12 ? 1 : 0,
  );
  const coverage = new HeightField(isCovered).createCopy(0.35);
  filling.mapPositions(([x, y, z]) => [
    x,
    y,
    z + MENISCUS_HEIGHT * smoothStep(0, 0.8, coverage.getHeight(x, y)),
  ]);
  scene.heightField.rasterizeMesh(filling);
}

/** A soft mound on the height field in `region`: mash, hummus or a spoonful of yoghurt. */
export function addPuree(
  context: PlatingContext,
  liquid: Liquid,
  region: Region,
  height: number,
): void {
  const { scene } = context;
  const seed = sampleSeed(context);
  const support = scene.heightField.createCopy(1.2);
  const [centerX, centerY] = region.center;
  const radius = getMinorRadius(region);
  const detailScale = radius < 2.6 ? 1.7 : 1;
  const mesh = buildRegionMesh(
    region,
    VERTEX_SPACING,
    (regularX, regularY, inwardFraction) => {
      const radialNoise = 1 + 0.07 * sampleFractal([regularX, regularY, seed], 0.9 / radius, 1, 2);
      const x = centerX + (regularX - centerX) * radialNoise;
      const y = centerY + (regularY - centerY) * radialNoise;
      const surface = sampleLiquid(
        liquid,
        (x - centerX) * detailScale,
        (y - centerY) * detailScale,
        seed,
      );
      const relief = (surface.height / detailScale) * smoothStep(0, 0.2, inwardFraction);
      const elevation =
        (height + 0.3) * getDomeHeight(inwardFraction) ** (height < 0.5 ? 0.3 : 0.6) - 0.3 + relief;
      return { ...surface, position: [x, y, support.getHeight(x, y) + elevation] };
    },
    0.4,
  );
  scene.addInstance({ mesh, material: getMaterial(liquid) });
}

/** Sauce that collects in the hollows of the heap in `region`, most of all at its centre. */
export function addPooledSauce(context: PlatingContext, color: string, region: Region): void {
  const { scene } = context;
  const seed = sampleSeed(context);
  const support = scene.heightField.createCopy(0.7);
  const [red, , blue] = parseColor(color);
  const isPale = blue > 0.15 && red > 0.45;
  const liquid: Liquid = { color, texture: isPale ? 'creamy' : 'chunky', flecks: ['#3a3414'] };
  const mesh = buildRegionMesh(region, 0.05, (x, y, inwardFraction) => {
    const surface = sampleLiquid(liquid, x, y, seed);
    const depth = 0.14 + 0.9 * smoothStep(0.45, 0, inwardFraction);
    const height = Math.max(
      support.getHeight(x, y) + surface.height * 0.8 - depth,
      scene.vesselHeightField.getHeight(x, y) - 0.1,
    );
    return { ...surface, position: [x, y, height] };
  });
  scene.addInstance({ mesh, material: 'sauce' });
}
