/**
 * The words by which an English step names an ingredient, where they differ from the last word of
 * its id. Plurals match by themselves.
 */
const TERMS_BY_INGREDIENT_ID: Partial<Record<string, string[]>> = {
  'baking-powder': ['baking powder'],
  'balsamic-vinegar': ['balsamic', 'vinegar'],
  'beef-mince': ['beef', 'mince'],
  'beef-steak': ['beef', 'steak'],
  'butternut-squash': ['butternut', 'squash'],
  'cherry-tomatoes': ['cherry tomato', 'tomato'],
  'chia-seeds': ['chia'],
  'chicken-breast': ['chicken'],
  'chicken-thigh': ['chicken'],
  'chilli-flakes': ['chilli'],
  'chopped-tomatoes': ['tomato'],
  'coconut-milk': ['coconut milk', 'coconut'],
  'cottage-cheese': ['cottage cheese'],
  'curry-powder': ['curry powder'],
  'egg-noodles': ['egg noodle', 'noodle'],
  'egg-white': ['egg white', 'egg'],
  'fish-sauce': ['fish sauce'],
  'lamb-leg': ['lamb'],
  'maple-syrup': ['maple', 'syrup'],
  'olive-oil': ['olive oil', 'oil'],
  'peanut-butter': ['peanut butter', 'peanut'],
  'pork-mince': ['pork', 'mince'],
  'pork-tenderloin': ['pork'],
  'pumpkin-seeds': ['pumpkin seed'],
  'red-pepper': ['red pepper', 'pepper'],
  'rice-noodles': ['rice noodle', 'noodle'],
  romaine: ['romaine', 'lettuce'],
  'sesame-oil': ['sesame oil', 'oil'],
  'sesame-seeds': ['sesame'],
  'soy-milk': ['soya drink'],
  'soy-mince': ['soya mince', 'mince'],
  'soy-protein': ['protein'],
  'soy-sauce': ['soy sauce'],
  spaghetti: ['spaghetti', 'noodle'],
  'stock-powder': ['stock'],
  'tomato-puree': ['tomato purée'],
  'tuna-steak': ['tuna', 'steak'],
  'turkey-breast': ['turkey'],
  'turkey-mince': ['turkey', 'mince'],
  'whey-protein': ['whey', 'protein'],
};

/** Phrases in which a food term describes a size, a cut or a result, not an ingredient. */
const DESCRIPTIVE_PHRASES = [
  'chocolate skyr',
  'fine flour',
  'its oil',
  'oil from the top',
  'their syrup',
  'thin steaks',
  'walnut-sized',
];

/** Lower-cases `text` and strips plural endings, so that "Tomatoes" and "tomato" compare equal. */
function normalizeWords(text: string): string {
  const words = text.toLowerCase().match(/\p{L}+/gu) ?? [];
  return words.map(word => word.replace(/(ies|y|i)$/, 'i').replace(/(es|s|e)$/, '')).join(' ');
}

export function getFoodTerms(ingredientId: string): string[] {
  return TERMS_BY_INGREDIENT_ID[ingredientId] ?? ingredientId.split('-').slice(-1);
}

/** Returns the `terms` in `text`. A longer term hides those within it: "peanut butter" is no butter. */
export function findFoodTerms(text: string, terms: readonly string[]): string[] {
  const longestFirst = [...new Set([...terms, ...DESCRIPTIVE_PHRASES])].sort(
    (first, second) => second.length - first.length,
  );
  const foundTerms: string[] = [];
  let remainingText = ` ${normalizeWords(text)} `;
  for (const term of longestFirst) {
    const parts = remainingText.split(new RegExp(`(?<= )${normalizeWords(term)}(?= )`));
    if (parts.length > 1) foundTerms.push(term);
    remainingText = parts.join('_');
  }
  return foundTerms.filter(term => terms.includes(term));
}
