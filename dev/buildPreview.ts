import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { loadConfig, runBuild } from 'metro';
import { PHOTO_DIRECTORY, PROJECT_DIRECTORY, startStaticServer } from './staticServer';

const DEFAULT_OUTPUT_DIRECTORY = 'build/preview';

export interface PreviewServer {
  /** The page's URL, to which a query string can be appended. */
  url: string;
  close(): Promise<void>;
}

/** Copies the project file that Metro serves at `/assets/<projectPath>` to the same URL path. */
async function copyAsset(projectPath: string, outputDirectory: string): Promise<void> {
  const targetPath = path.join(outputDirectory, 'assets', projectPath);
  await mkdir(path.dirname(targetPath), { recursive: true });
  await copyFile(path.join(PROJECT_DIRECTORY, projectPath), targetPath);
}

/** Writes a minified production build of the preview, as static files, into `outputDirectory`. */
export async function buildPreview(outputDirectory: string): Promise<void> {
  const config = await loadConfig({ cwd: PROJECT_DIRECTORY });
  const { code, assets = [] } = await runBuild(
    { ...config, reporter: { update: () => undefined } },
    { entry: 'dev/preview.tsx', platform: 'web', dev: false, minify: true, assets: true },
  );
  const devPage = await readFile(path.join(__dirname, 'index.html'), 'utf8');
  const page = devPage
    .replace(/src="preview\.bundle[^"]*"/, 'src="preview.js"')
    .replace(/data-media-base-url="[^"]*"/, 'data-media-base-url="/"');

  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'preview.js'), code);
  await writeFile(path.join(outputDirectory, 'index.html'), page);
  await copyFile(path.join(__dirname, 'preview.css'), path.join(outputDirectory, 'preview.css'));

  const styleSheet = await readFile(path.join(__dirname, 'preview.css'), 'utf8');
  const fontPaths = styleSheet.match(/(?<=url\('\/assets\/)[^']+/g) ?? [];
  const imagePaths = assets
    .flatMap(asset => asset.files)
    .map(filePath => path.relative(PROJECT_DIRECTORY, filePath));
  for (const assetPath of [...fontPaths, ...imagePaths])
    await copyAsset(assetPath, outputDirectory);
}

/** Serves the result of `buildPreview`, with the photos, on a free loopback port. */
export async function servePreview(outputDirectory: string): Promise<PreviewServer> {
  const server = await startStaticServer([outputDirectory, PHOTO_DIRECTORY], 0);
  return { url: `${server.origin}/index.html`, close: () => server.close() };
}

export async function buildAndServePreview(outputDirectory: string): Promise<PreviewServer> {
  await buildPreview(outputDirectory);
  return servePreview(outputDirectory);
}

/** Usage: `tsx dev/buildPreview.ts [output directory] [--no-serve]` */
async function runCommand(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'no-serve': { type: 'boolean' } },
  });
  const outputDirectory = path.resolve(positionals[0] ?? DEFAULT_OUTPUT_DIRECTORY);
  await buildPreview(outputDirectory);
  console.log(values['no-serve'] ? outputDirectory : (await servePreview(outputDirectory)).url);
}

if (require.main === module) void runCommand();
