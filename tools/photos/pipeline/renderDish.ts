// Renders one dish description to a JPEG file.
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { LIGHTING } from '../setting/lighting';
import { type DishInput, buildScene } from './buildScene';
import { encodePicture } from './encodePicture';
import { runBlender, runDenoiser } from './externalTools';
import { QUALITIES, type QualityName } from './quality';
import { writeSceneFiles } from './sceneFiles';

export async function renderDish(
  input: DishInput,
  qualityName: QualityName,
  outputPath: string,
  threadCount = 1,
): Promise<void> {
  const quality = QUALITIES[qualityName];
  const { scene, camera, exposure } = await buildScene(input);
  const sceneDirectory = mkdtempSync(join(tmpdir(), 'dish-scene-'));
  try {
    writeSceneFiles(
      scene,
      { camera, lighting: LIGHTING, render: { ...quality, threadCount } },
      sceneDirectory,
    );
    runBlender(sceneDirectory, threadCount);
    runDenoiser(sceneDirectory, quality.resolution, threadCount);
    const jpeg = await encodePicture(sceneDirectory, quality.outputSize, exposure);
    mkdirSync(dirname(outputPath), { recursive: true });
    writeFileSync(outputPath, jpeg);
  } finally {
    rmSync(sceneDirectory, { recursive: true });
  }
}
