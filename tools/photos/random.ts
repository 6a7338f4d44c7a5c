import { TAU } from './math';
import { type Vector3, normalizeVector } from './vector';

export function hashInteger(value: number): number {
  value = Math.imul(value ^ (value >>> 16), 0x7feb352d);
  value = Math.imul(value ^ (value >>> 15), 0x846ca68b);
  return (value ^ (value >>> 16)) >>> 0;
}
export const hashToUnit = (value: number): number => hashInteger(value + 0x51ed27) / 2 ** 32;
export const hashString = (text: string): number =>
  [...text].reduce((hash, character) => hashInteger(hash + character.charCodeAt(0)), 7);

export class Random {
  constructor(private state: number) {}
  sampleUniform(minimum = 0, maximum = 1): number {
    this.state = (this.state + 0x9e3779b9) | 0;
    return minimum + (maximum - minimum) * (hashInteger(this.state) / 2 ** 32);
  }
  sampleSigned(amplitude = 1): number {
    return this.sampleUniform(-amplitude, amplitude);
  }
  sampleNormal(deviation = 1): number {
    return (
      deviation *
      Math.sqrt(-2 * Math.log(1 - this.sampleUniform())) *
      Math.cos(TAU * this.sampleUniform())
    );
  }
  sampleItem<T>(items: readonly T[]): T {
    return items[Math.floor(this.sampleUniform(0, items.length))];
  }
  sampleDirection(): Vector3 {
    return normalizeVector([this.sampleNormal(), this.sampleNormal(), this.sampleNormal()]);
  }
}
