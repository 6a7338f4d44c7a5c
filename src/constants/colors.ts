/** Colours on the summary card and on photos, which look the same in both themes. */
const fixedColors = {
  accent: '#43b05c',
  summarySurface: '#1e293b',
  summaryTile: '#2b394f',
  summaryTrack: '#41506a',
  onSummary: '#f8fafc',
  onSummaryMuted: '#c3cedd',
  onSummaryAccent: '#6ee79a',
  protein: '#4ade80',
  carbs: '#f59e0b',
  fat: '#a78bfa',
  proteinUnder: '#f59e0b',
  proteinOnTarget: '#43b05c',
  proteinOver: '#3b82f6',
  streak: '#f97316',
  favourite: '#e11d48',
  photoControl: '#ffffff',
  onPhotoControl: '#0f172a',
  photoBadge: 'rgba(15, 23, 42, 0.84)',
  backdrop: 'rgba(2, 6, 23, 0.55)',
};

export const lightColors = {
  ...fixedColors,
  background: '#f7faf8',
  surface: '#ffffff',
  border: '#e0ebe4',
  controlBorder: '#7c8899',
  track: '#e4ede7',
  text: '#0f172a',
  textMuted: '#5b6675',
  primary: '#047857',
  onPrimary: '#ffffff',
  primarySurface: '#dcfce7',
  danger: '#b91c1c',
  dangerSurface: '#fee2e2',
  warning: '#92400e',
  warningSurface: '#fef3c7',
  toastSurface: '#0f172a',
};

export type Colors = typeof lightColors;
export type ColorRole = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  background: '#0b1220',
  surface: '#162032',
  border: '#263349',
  controlBorder: '#7c8899',
  track: '#263349',
  text: '#f1f5f9',
  textMuted: '#9aa8bd',
  primary: '#6ee79a',
  onPrimary: '#052e16',
  primarySurface: '#123524',
  danger: '#fca5a5',
  dangerSurface: '#451a1f',
  warning: '#fcd34d',
  warningSurface: '#3a2c0f',
  toastSurface: '#334155',
};
