import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import type { OverlayOptions } from 'sharp';
import { PROJECT_DIRECTORY } from '../../dev/staticServer';
import { getVariantName, VIEWPORTS } from '../support/variants';
import type { Screenshot } from './captureState';
import { runWorkers } from './runWorkers';

/** `variant` shows all states of one variant together, and `state` all variants of one state. */
export type Grouping = 'variant' | 'state';

interface Tile {
  caption: string;
  filePath: string;
  width: number;
  height: number;
}

const FONT_PATH = path.join(PROJECT_DIRECTORY, 'assets/fonts/Literata-Medium.ttf');
const BACKGROUND_COLOR = '#cbd5e1';
const MAX_ROW_WIDTH = 2100;
const ROWS_PER_SHEET = 2;
const MAX_TILE_HEIGHT = 844;
const GAP = 16;
const TITLE_HEIGHT = 56;
const CAPTION_HEIGHT = 28;

function createTile({ viewName, variant, filePath }: Screenshot, grouping: Grouping): Tile {
  const { width, height } = VIEWPORTS[variant.width];
  const scale = Math.min(1, MAX_TILE_HEIGHT / height);
  return {
    caption: grouping === 'variant' ? viewName : getVariantName(variant),
    filePath,
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
}

function measureRowWidth(row: Tile[]): number {
  return row.reduce((width, tile) => width + tile.width + GAP, GAP);
}

function arrangeRows(tiles: Tile[]): Tile[][] {
  const rows: Tile[][] = [];
  for (const tile of tiles) {
    const row = rows.at(-1);
    if (row && measureRowWidth([...row, tile]) <= MAX_ROW_WIDTH) row.push(tile);
    else rows.push([tile]);
  }
  return rows;
}

function createText(text: string, fontSize: number, left: number, top: number): OverlayOptions {
  const font = `Literata Medium ${fontSize}`;
  return { input: { text: { text, font, fontfile: FONT_PATH, rgba: true } }, left, top };
}

async function writeSheet(title: string, rows: Tile[][], filePath: string): Promise<void> {
  const overlays = [createText(title, 20, GAP, GAP)];
  let top = TITLE_HEIGHT;
  for (const row of rows) {
    let left = GAP;
    for (const tile of row) {
      const input = await sharp(tile.filePath)
        .resize(tile.width, tile.height)
        .png({ compressionLevel: 0 })
        .toBuffer();
      overlays.push(createText(tile.caption, 15, left, top), {
        input,
        left,
        top: top + CAPTION_HEIGHT,
      });
      left += tile.width + GAP;
    }
    top += CAPTION_HEIGHT + Math.max(...row.map(tile => tile.height)) + GAP;
  }
  await sharp({
    create: { width: MAX_ROW_WIDTH, height: top, channels: 3, background: BACKGROUND_COLOR },
  })
    .composite(overlays)
    .jpeg({ quality: 88 })
    .toFile(filePath);
}

/** Writes `<group name>-<sheet number>.jpg` files into `outputDirectory`, and returns their count. */
export async function writeContactSheets(
  screenshots: Screenshot[],
  grouping: Grouping,
  outputDirectory: string,
  workerCount: number,
): Promise<number> {
  const getGroupName = ({ variant, viewName }: Screenshot): string =>
    grouping === 'variant' ? getVariantName(variant) : viewName;
  await mkdir(outputDirectory, { recursive: true });

  let totalSheetCount = 0;
  const groupNames = [...new Set(screenshots.map(getGroupName))];
  await runWorkers(groupNames, workerCount, async groupName => {
    const group = screenshots.filter(screenshot => getGroupName(screenshot) === groupName);
    const rows = arrangeRows(group.map(screenshot => createTile(screenshot, grouping)));
    const sheetCount = Math.ceil(rows.length / ROWS_PER_SHEET);
    for (let number = 1; number <= sheetCount; number += 1) {
      await writeSheet(
        `Gramwise · ${groupName} · ${number} of ${sheetCount}`,
        rows.slice((number - 1) * ROWS_PER_SHEET, number * ROWS_PER_SHEET),
        path.join(outputDirectory, `${groupName}-${String(number).padStart(2, '0')}.jpg`),
      );
    }
    totalSheetCount += sheetCount;
  });
  return totalSheetCount;
}
