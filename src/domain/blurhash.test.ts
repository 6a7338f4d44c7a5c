import { decode } from 'blurhash';
import { sampleBlurhash } from './blurhash';

it.each(['LEHV6nWB2yk8pyo0adR*.7kCMdnj', 'KJG8_@Dgx]_4V?xuyE%NRj', '00OZZy'])(
  'decodes %s as the reference implementation does',
  hash => {
    // At 6 × 6 pixels, the odd pixels lie at the centres of a 3 × 3 grid.
    const pixels = decode(hash, 6, 6);
    for (const { x, y, color } of sampleBlurhash(hash, 3)) {
      const offset = 4 * (Math.round(y * 6) * 6 + Math.round(x * 6));
      const errors = color
        .match(/\d+/g)
        .map((byte, index) => Math.abs(Number(byte) - pixels[offset + index]));
      expect(Math.max(...errors)).toBeLessThanOrEqual(1);
    }
  },
);
