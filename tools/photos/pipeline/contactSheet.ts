// A grid of pictures with their titles, for review.
import sharp from 'sharp';

const SHEET_WIDTH = 1600;
const CAPTION_HEIGHT = 24;

const escapeXml = (text: string) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

export async function writeContactSheet(
  pictures: { path: string; title: string }[],
  outputPath: string,
): Promise<void> {
  const columnCount = Math.max(2, Math.ceil(Math.sqrt(pictures.length)));
  const size = Math.floor(SHEET_WIDTH / columnCount);
  const rowHeight = size + CAPTION_HEIGHT;
  const cells = await Promise.all(
    pictures.map(async ({ path, title }, index) => {
      const left = (index % columnCount) * size;
      const top = Math.floor(index / columnCount) * rowHeight;
      const caption = `<svg width="${size}" height="${CAPTION_HEIGHT}"><text x="4" y="17" font-family="sans-serif" font-size="15">${escapeXml(title)}</text></svg>`;
      return [
        {
          input: await sharp(path)
            .resize(size - 4)
            .toBuffer(),
          left,
          top,
        },
        { input: Buffer.from(caption), left, top: top + size - 4 },
      ];
    }),
  );
  const height = Math.ceil(pictures.length / columnCount) * rowHeight;
  await sharp({ create: { width: SHEET_WIDTH, height, channels: 3, background: '#ffffff' } })
    .composite(cells.flat())
    .jpeg({ quality: 88 })
    .toFile(outputPath);
}
