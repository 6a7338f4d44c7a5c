// The lighting that all pictures share: an area light behind and to the left, and ambient light.
export const LIGHTING = {
  areaLights: [
    {
      azimuth: 140,
      elevation: 46,
      distance: 100,
      size: [55, 66],
      intensity: 1.42,
      color: [1, 0.99, 0.985],
    },
  ],
  ambient: [0.39, 0.375, 0.35],
  /** Unit vector towards the small source of the analytic highlights. */
  highlightDirection: [-0.42, 0.5, 0.757],
};
