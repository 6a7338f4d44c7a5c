/** Increment to mark every rendered picture as out of date. */
export const RENDERER_VERSION = 1;

export const MAXIMUM_FILE_BYTES = 195_000;

/** Rendering time is proportional to `resolution` squared times `sampleCount`. */
export const QUALITIES = {
  preview: { resolution: 420, sampleCount: 2, outputSize: 420 },
  final: { resolution: 912, sampleCount: 4, outputSize: 1024 },
};
export type QualityName = keyof typeof QUALITIES;
