export type DeepLink = { kind: 'today' } | { kind: 'meal'; recipeId: string };

/** Accepts `gramwise://today` and `gramwise://meal/<recipe id>`. Returns null for any other URL. */
export function parseDeepLink(url: string): DeepLink | null {
  const path = /^gramwise:\/\/([^?#]*)/.exec(url.toLowerCase())?.[1] ?? '';
  const [target, recipeId] = path.split('/');
  if (target === 'today') return { kind: 'today' };
  return target === 'meal' && recipeId ? { kind: 'meal', recipeId } : null;
}
