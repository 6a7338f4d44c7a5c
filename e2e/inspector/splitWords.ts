import { quoteText } from './elements';
import { getRangeRects } from './textRuns';
import type { TextRun } from './textRuns';

// A line may break at a space, a hyphen, a dash or a soft hyphen, but not at a no-break space.
const WORD = /[\p{L}\p{N}][\p{L}\p{N}\u00a0.,'’]*/gu;

// Phones break a URL after a slash. Chromium does not, and then has to split it anywhere.
const URL_OR_DOI = /\S+\/\S+/g;

function listSplitWords(node: Text): string[] {
  const text = node.data.replace(URL_OR_DOI, url => ' '.repeat(url.length));
  return [...text.matchAll(WORD)]
    .filter(({ 0: word, index }) => {
      // The first character's range also covers the hyphen drawn for a preceding soft hyphen.
      const firstRect = getRangeRects(node, index, index + 1).at(-1);
      const lastRect = getRangeRects(node, index, index + word.length).at(-1);
      return firstRect?.top !== lastRect?.top;
    })
    .map(([word]) => word);
}

export function findSplitWords(textRuns: TextRun[]): string[] {
  return textRuns
    .filter(({ lineBoxes }) => lineBoxes.length > 1)
    .flatMap(({ node, label }) =>
      listSplitWords(node).map(word => `split word: ${quoteText(word)} in ${label}`),
    );
}
