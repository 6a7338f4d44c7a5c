import { LANGUAGES } from '../../src/domain/language';
import type { Language } from '../../src/domain/language';

export const VIEWPORTS = {
  320: { width: 320, height: 640 },
  390: { width: 390, height: 844 },
  820: { width: 820, height: 1180 },
} as const;

const WIDTHS = [320, 390, 820] as const;
const THEMES = ['light', 'dark'] as const;
const TEXT_SCALES = [1, 2] as const;

export interface Variant {
  language: Language;
  textScale: (typeof TEXT_SCALES)[number];
  width: (typeof WIDTHS)[number];
  theme: (typeof THEMES)[number];
}

/** Ordered so that the variants that share a page load are adjacent. */
export const ALL_VARIANTS: Variant[] = LANGUAGES.flatMap(language =>
  TEXT_SCALES.flatMap(textScale =>
    WIDTHS.flatMap(width => THEMES.map(theme => ({ language, textScale, width, theme }))),
  ),
);

/** For example `de-320-dark-text200`. */
export function getVariantName({ language, width, theme, textScale }: Variant): string {
  return `${language}-${width}-${theme}-text${textScale * 100}`;
}
