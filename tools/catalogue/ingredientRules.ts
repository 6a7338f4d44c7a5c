import type { Allergen, AnimalSource, Catalogue, Ingredient } from '../../src/domain/catalogue';
import { LANGUAGES } from '../../src/domain/language';
import { attachSubject, checkUniqueness } from './problem';
import type { FieldProblem, Problem } from './problem';

const ALLERGENS_BY_SOURCE: [AnimalSource, Allergen[]][] = [
  ['dairy', ['milk']],
  ['egg', ['eggs']],
  ['fish', ['fish']],
  ['shellfish', ['crustaceans', 'molluscs']],
];

function checkAnimalAllergens(ingredient: Ingredient): FieldProblem[] {
  return ALLERGENS_BY_SOURCE.flatMap(([source, allergens]) => {
    const hasSource = ingredient.animalSources.includes(source);
    const hasAllergen = allergens.some(allergen => ingredient.allergens.includes(allergen));
    if (hasSource === hasAllergen) return [];
    return hasSource
      ? [{ field: 'allergens', message: `lacks ${allergens.join(' or ')}, implied by ${source}` }]
      : [{ field: 'animalSources', message: `lacks ${source}, implied by its allergens` }];
  });
}

function checkUsage(ingredient: Ingredient, { recipes }: Catalogue): FieldProblem[] {
  const isUsed = recipes.some(recipe =>
    [...recipe.ingredients, ...recipe.boosters].some(
      amount => amount.ingredientId === ingredient.id,
    ),
  );
  return isUsed ? [] : [{ field: 'id', message: 'is used by no recipe or booster' }];
}

export function checkIngredients(catalogue: Catalogue): Problem[] {
  const { ingredients } = catalogue;
  return [
    ...checkUniqueness('ingredient', ingredients, 'id', ({ id }) => id),
    ...LANGUAGES.flatMap(language =>
      checkUniqueness(
        'ingredient',
        ingredients,
        `names.${language}`,
        ({ names }) => names[language],
      ),
    ),
    ...ingredients.flatMap(ingredient =>
      attachSubject(`ingredient ${ingredient.id}`, [
        ...checkAnimalAllergens(ingredient),
        ...checkUsage(ingredient, catalogue),
      ]),
    ),
  ];
}
