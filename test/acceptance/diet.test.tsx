import { screen } from '@testing-library/react-native';
import type { Ingredient } from '../../src/domain/catalogue';
import type { RecipeEntry } from '../../src/domain/planEntry';
import {
  buildEntry,
  buildFreeUser,
  buildSubscriber,
  chooseEntryOption,
  getControl,
  INGREDIENTS,
  launchApp,
  launchOnTab,
  listEntryAmounts,
  listIngredients,
  listAccessibleNames,
  listTexts,
  openEntry,
  openMeal,
  pressButton,
  pressCheckbox,
  pressRadio,
  pressTab,
  queryControl,
  readEntries,
  RECIPES,
  RICE_BOWL,
  typeText,
} from '../support';

const MEAT_SOURCES = ['poultry', 'beef', 'lamb', 'pork', 'rennet'];
const CONFLICT_LABEL = 'Doesn’t fit your diet';

type IngredientPredicate = (ingredient: Ingredient) => boolean;

const matchSources =
  (sources: string[]): IngredientPredicate =>
  ({ animalSources }) =>
    animalSources.some(source => sources.includes(source));
const isAnimalProduct: IngredientPredicate = ({ animalSources }) => animalSources.length > 0;

function countRecipesWith(isExcluded: IngredientPredicate): number {
  return RECIPES.filter(recipe => listIngredients(recipe.ingredients).some(isExcluded)).length;
}

async function openDietSettings(): Promise<void> {
  await launchOnTab('Me', buildFreeUser());
  await pressButton('Diet and allergens, No restriction');
}

async function expectHiddenCount(hiddenCount: number): Promise<void> {
  await pressButton('Back');
  await pressTab('Explore');
  expect(screen.getByText(`Your diet settings hide ${hiddenCount} meals`)).toBeOnTheScreen();
  expect(screen.getByText(`${214 - hiddenCount} of 214 meals`)).toBeOnTheScreen();
}

describe('Explore says how many meals are hidden', () => {
  test.each([
    ['Vegan', isAnimalProduct],
    ['Vegetarian', matchSources([...MEAT_SOURCES, 'fish', 'shellfish'])],
    ['Pescatarian', matchSources(MEAT_SOURCES)],
    ['No pork', matchSources(['pork'])],
  ])('by the diet %s', async (diet, isExcluded) => {
    await openDietSettings();

    await pressRadio(diet);

    await expectHiddenCount(countRecipesWith(isExcluded));
  });

  test('by one of the 14 allergens', async () => {
    await openDietSettings();
    expect(listAccessibleNames('checkbox')).toHaveLength(14);

    await pressCheckbox('Gluten');

    await expectHiddenCount(countRecipesWith(({ allergens }) => allergens.includes('gluten')));
  });

  test('by a disliked ingredient', async () => {
    await openDietSettings();
    await pressButton('Choose ingredients');
    await typeText('Search', 'brocc');

    await pressCheckbox('Broccoli');
    await pressButton('Back');

    await expectHiddenCount(countRecipesWith(({ id }) => id === 'broccoli'));
  });
});

test('Explore names the diet as the cause when it hides every meal', async () => {
  await launchApp(
    buildFreeUser({ diet: { dislikedIngredientIds: INGREDIENTS.map(({ id }) => id) } }),
  );

  expect(screen.getByText('No meals fit your diet')).toBeOnTheScreen();
});

test('the Bulk collection counts only the meals that fit the diet', async () => {
  const expectedCount = RECIPES.filter(
    ({ isBulk, ingredients }) =>
      isBulk && !listIngredients(ingredients).some(matchSources(['pork'])),
  ).length;

  await launchApp(buildFreeUser({ diet: { diet: 'noPork' } }));

  expect(screen.getByText(`${expectedCount} meals, 650 to 949 kcal`)).toBeOnTheScreen();
});

describe('exclusions apply', () => {
  const diet = { diet: 'vegan' } as const;

  function expectVeganEntries(entries: RecipeEntry[]): void {
    expect(entries).not.toEqual([]);
    expect(listIngredients(entries.flatMap(listEntryAmounts)).filter(isAnimalProduct)).toEqual([]);
  }

  test('to Random', async () => {
    await launchApp(buildFreeUser({ diet }));

    await pressButton('Random meal');

    const recipe = RECIPES.find(({ titles }) => queryControl('heading', titles.en));
    expect(recipe && listIngredients(recipe.ingredients).filter(isAnimalProduct)).toEqual([]);
  });

  test('to Fill my week', async () => {
    const services = await launchOnTab('Plan', buildSubscriber({ diet }));

    await pressButton('Fill my week');
    await pressButton('Use this plan');

    expectVeganEntries(readEntries(services) as RecipeEntry[]);
  });

  test('to Swap', async () => {
    const data = buildSubscriber({ diet, entries: [buildEntry(RICE_BOWL)] });
    const services = await launchOnTab('Plan', data);
    await chooseEntryOption(RICE_BOWL, 'Swap');

    await pressButton(listAccessibleNames('button', /kcal/)[0]);

    expectVeganEntries(readEntries(services) as RecipeEntry[]);
  });

  test('to boosters', async () => {
    const services = await launchApp(buildSubscriber({ diet: { excludedAllergens: ['peanuts'] } }));

    await openMeal(services, RICE_BOWL);

    expect(getControl('checkbox', /^Basmati rice/)).toBeOnTheScreen();
    expect(queryControl('checkbox', /peanuts/)).not.toBeOnTheScreen();
  });
});

test('exclusions that leave no meal are named as the cause of the shortfall', async () => {
  const dislikedIngredientIds = INGREDIENTS.map(({ id }) => id);
  await launchOnTab('Plan', buildSubscriber({ diet: { dislikedIngredientIds } }));

  await pressButton('Fill my week');

  expect(screen.getByText(/^Your diet settings leave too few meals/)).toBeOnTheScreen();
  expect(queryControl('button', 'Use this plan')).not.toBeOnTheScreen();
});

describe('a conflict is marked and never removed', () => {
  test.each(['Favourites', 'Plan'])('in %s', async tab => {
    const data = { favourites: [RICE_BOWL], entries: [buildEntry(RICE_BOWL)] };

    await launchOnTab(tab, buildSubscriber({ ...data, diet: { diet: 'vegetarian' } }));

    expect(screen.getByText(RICE_BOWL.titles.en)).toBeOnTheScreen();
    expect(screen.getByText(CONFLICT_LABEL)).toBeOnTheScreen();
  });

  test('in an entry whose booster alone conflicts', async () => {
    const entries = [buildEntry(RICE_BOWL, { boosterIds: ['peanuts'] })];
    await launchOnTab(
      'Plan',
      buildSubscriber({ entries, diet: { excludedAllergens: ['peanuts'] } }),
    );

    await openEntry('Lunch');

    expect(screen.getByText(`${CONFLICT_LABEL} settings: Roasted peanuts.`)).toBeOnTheScreen();
  });
});

describe('allergens in Meal detail', () => {
  test('those of the ingredients are listed, with a reminder to check labels', async () => {
    await openMeal(await launchApp(buildSubscriber()), RICE_BOWL);

    expect(listTexts(/^(Gluten|Soya|Sesame|Peanuts|Milk)$/)).toEqual(['Gluten', 'Soya', 'Sesame']);
    expect(screen.getByText('Products differ, so always check their labels.')).toBeOnTheScreen();
  });

  test('a booster names its own before it is chosen', async () => {
    await openMeal(await launchApp(buildSubscriber()), RICE_BOWL);

    expect(screen.getByText('Contains: Peanuts')).toBeOnTheScreen();
  });

  test('a chosen booster adds its own', async () => {
    await openMeal(await launchApp(buildSubscriber()), RICE_BOWL);

    await pressCheckbox(/^Roasted peanuts/);

    expect(screen.getByText('Peanuts')).toBeOnTheScreen();
  });
});
