import { TAU, getFraction, smoothStep } from '../../math';
import { sampleFractal, sampleNoise } from '../../noise';
import { getLength } from '../../vector';

/** Height, about -0.3..0.6, of spiral spoon marks that are `pitch` centimetres apart. */
export function sampleSwirl(x: number, y: number, pitch: number, seed: number): number {
  const dx = x + 0.45 * sampleNoise(x * 0.22, y * 0.22, seed);
  const dy = y + 0.45 * sampleNoise(x * 0.22, y * 0.22, seed + 4);
  const distance = getLength(dx, dy);
  const phase = distance / pitch + Math.atan2(dy, dx) / TAU;
  const sawtooth = getFraction(phase);
  const crest = 0.76 + 0.07 * sampleFractal([x, y, 0], 0.7, seed, 2);
  const ridge = smoothStep(0, crest + 0.1, sawtooth) ** 2 * smoothStep(1, crest, sawtooth);
  const streak = sampleFractal(
    [Math.cos(phase * TAU) * 1.2, Math.sin(phase * TAU) * 1.2, (x + y) * 0.13],
    1.4,
    seed,
    2,
  );
  const strength =
    smoothStep(0.05, 1, distance) * (0.85 + 0.35 * sampleNoise(x * 0.3, y * 0.3, seed));
  return strength * (ridge - 0.3 + 0.045 * streak);
}
