// Writes scene.json and geometry.bin, the inputs of blender/render_scene.py.
import { appendFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { MATERIALS } from '../materials';
import type { Mesh } from '../mesh';
import type { Scene } from '../scene';

export function writeSceneFiles(scene: Scene, settings: object, outputDirectory: string): void {
  const geometryPath = join(outputDirectory, 'geometry.bin');
  const meshIndices = new Map<Mesh, number>();
  const meshes: object[] = [];
  const instances = scene.instances.map(({ mesh, material, matrix, translation, tint }) => {
    if (!meshIndices.has(mesh)) {
      meshIndices.set(mesh, meshes.length);
      meshes.push({ material, vertexCount: mesh.vertexCount, quadCount: mesh.quads.length / 4 });
      appendFileSync(geometryPath, new Uint8Array(new Float32Array(mesh.positions).buffer));
      appendFileSync(geometryPath, new Uint8Array(new Float32Array(mesh.attributes).buffer));
      appendFileSync(geometryPath, new Uint8Array(new Int32Array(mesh.quads).buffer));
    }
    return { meshIndex: meshIndices.get(mesh), matrix, translation, tint };
  });
  const materials = Object.fromEntries(
    scene.instances.map(({ material }) => [material, MATERIALS[material]]),
  );
  writeFileSync(
    join(outputDirectory, 'scene.json'),
    JSON.stringify({ ...settings, materials, meshes, instances }),
  );
}
