/** The limit for the name of a quick entry or a custom grocery item, in code points. */
export const MAX_NAME_LENGTH = 80;

export type NameInputResult = { name: string } | { error: 'empty' | 'tooLong' };

/** Trims `text`, and replaces each run of white space and control characters with one space. */
export function parseNameInput(text: string): NameInputResult {
  const name = text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  if (name === '') return { error: 'empty' };
  if (Array.from(name).length > MAX_NAME_LENGTH) return { error: 'tooLong' };
  return { name };
}
