// The entry point of the script that runs in the page before the preview's own.
import { findAccessibilityFaults } from './accessibility';
import { findClippedText } from './clippedText';
import { findMissingTranslations } from './missingTranslations';
import { findOverlappingText } from './overlappingText';
import { scrollToFraction } from './scrolling';
import { trackPendingTasks, waitUntilSettled } from './settling';
import { findSplitWords } from './splitWords';
import { listTextRuns } from './textRuns';
import { findSmallTouchTargets } from './touchTargets';
import { findYogaFaults } from './yoga';

function findLayoutFaults(): string[] {
  const textRuns = listTextRuns();
  return [
    ...findClippedText(textRuns),
    ...findOverlappingText(textRuns),
    ...findSplitWords(textRuns),
    ...findMissingTranslations(textRuns),
    ...findSmallTouchTargets(),
  ];
}

const inspector = {
  findAccessibilityFaults,
  findLayoutFaults,
  findYogaFaults,
  scrollToFraction,
  waitUntilSettled,
};

declare global {
  interface Window {
    inspector: typeof inspector;
  }
}

trackPendingTasks();
window.inspector = inspector;
