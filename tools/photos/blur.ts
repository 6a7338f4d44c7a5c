/** In-place separable box blur; two passes per axis approximate a Gaussian. */
export function blurGrid(values: Float32Array, size: number[], radius: number): Float32Array {
  let stride = 1;
  for (const length of size) {
    const line = new Float32Array(length);
    for (let pass = 0; pass < 2; pass++)
      for (let block = 0; block < values.length; block += stride * length)
        for (let start = block; start < block + stride; start++) {
          for (let i = 0; i < length; i++) line[i] = values[start + i * stride];
          let sum = 0;
          for (let i = -radius; i <= radius; i++) sum += line[Math.max(0, i)];
          for (let i = 0; i < length; i++) {
            values[start + i * stride] = sum / (2 * radius + 1);
            sum += line[Math.min(length - 1, i + radius + 1)] - line[Math.max(0, i - radius)];
          }
        }
    stride *= length;
  }
  return values;
}
