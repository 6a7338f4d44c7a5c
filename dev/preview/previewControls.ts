import type { FakeBilling } from '../billing.fake';

/** What the panel and Chromium tests can read and change while the app runs. */
export interface PreviewControls {
  billing: FakeBilling;
  sharedTexts: string[];
  /** Delivers a deep link to the running app. */
  emitUrl(url: string): void;
  /** Moves the app's clock forward. */
  advanceClock(durationMs: number): void;
  /** Changes the text size. Present only when the URL has `textScale`. */
  setTextScale?: (textScale: number) => void;
}

declare global {
  interface Window {
    gramwisePreview: PreviewControls;
  }
}

export const OUTPUT_ELEMENT_ID = 'preview-output';

/** Shows the output of a system call in the console, and in the panel if there is one. */
export function showOutput(text: string): void {
  console.info(text);
  window.parent.document.getElementById(OUTPUT_ELEMENT_ID)?.replaceChildren(text);
}
