import { screen } from '@testing-library/react-native';
import type { RecipeRecord } from '../../src/domain/catalogue';
import { createFakeServices } from '../fakes';
import type { FakeServices } from '../fakes';
import {
  buildEntry,
  buildExpiredSubscriber,
  buildFreeUser,
  buildSubscriber,
  CAESAR_SALAD,
  getCardKcal,
  getCardProtein,
  getControl,
  getHeading,
  launchApp,
  listMealCards,
  listMealTitles,
  matchPrefix,
  openEntry,
  openMeal,
  openUrl,
  pressButton,
  pressCheckbox,
  pressTab,
  RECIPES,
  restartApp,
  RICE_BOWL,
  SOUVLAKI,
  typeText,
} from '../support';

const isBulk = (recipe: RecipeRecord): boolean =>
  recipe.isBulk && getCardKcal(recipe) >= 650 && getCardKcal(recipe) <= 949;
const isLightDessert = (recipe: RecipeRecord): boolean =>
  recipe.category === 'dessert' && getCardKcal(recipe) < 300;

async function searchMeals(query: string, searchLabel = 'Search'): Promise<void> {
  await pressButton(searchLabel);
  await typeText(searchLabel, query);
}

describe('the grid', () => {
  test('a card shows the protein, the calories and the time of a serving', async () => {
    await launchApp(buildFreeUser());

    await searchMeals(RICE_BOWL.titles.en);

    const nutritionText = `${getCardProtein(RICE_BOWL)} g protein, ${getCardKcal(RICE_BOWL)} kcal`;
    expect(listMealCards()).toEqual([`${RICE_BOWL.titles.en}, ${nutritionText}, 20 min`]);
  });

  test('only the first rows of the 214 meals are mounted', async () => {
    await launchApp(buildSubscriber());

    expect(screen.getByText('214 high-protein meals')).toBeOnTheScreen();
    expect(listMealCards().length).toBeLessThanOrEqual(20);
  });
});

describe('filters', () => {
  test.each<[string, (recipe: RecipeRecord) => boolean]>([
    ['Under 500 kcal', recipe => getCardKcal(recipe) < 500],
    ['50 g+ protein', recipe => getCardProtein(recipe) >= 50],
    ['20 minutes', recipe => recipe.minutes <= 20],
    ['5 ingredients', recipe => recipe.ingredients.length <= 5],
    ['Under €3', recipe => recipe.costPerServingEur < 3],
    ['Eaten cold', recipe => recipe.eatenCold],
    ['Breakfasts', recipe => recipe.category === 'breakfast'],
    ['Desserts under 300 kcal', isLightDessert],
    ['Bulk', isBulk],
  ])('"%s" leaves the meals that meet its rule', async (label, isMatch) => {
    const expectedTitles = RECIPES.filter(isMatch).map(recipe => recipe.titles.en);
    await launchApp(buildFreeUser());

    await pressCheckbox(label);

    expect(screen.getByText(`${expectedTitles.length} of 214 meals`)).toBeOnTheScreen();
    expect(expectedTitles).toEqual(expect.arrayContaining(listMealTitles()));
  });

  test('the Bulk collection header turns on the Bulk chip', async () => {
    await launchApp(buildFreeUser());

    await pressButton('Bulk collection, 20 meals, 650 to 949 kcal');

    expect(getControl('checkbox', 'Bulk')).toBeChecked();
  });

  test('Clear in the empty state turns every filter off', async () => {
    await launchApp(buildFreeUser({ settings: { activeFilters: ['bulk', 'under500Kcal'] } }));

    await pressButton('Clear');

    expect(screen.getByText('214 high-protein meals')).toBeOnTheScreen();
  });

  test('they survive a restart', async () => {
    const services = await launchApp(buildFreeUser());
    await pressCheckbox('Eaten cold');

    await restartApp(services);

    expect(getControl('checkbox', 'Eaten cold')).toBeChecked();
  });
});

describe('Random', () => {
  async function pickRandomTitle(): Promise<string> {
    await pressButton('Random meal');
    const title = screen.getAllByRole('heading')[0].props.children;
    await pressButton('Back');
    return title;
  }

  async function launchWithLightDesserts(): Promise<FakeServices> {
    const services = createFakeServices({ getRandomNumber: () => 0.99 });
    return launchApp(buildFreeUser({ settings: { activeFilters: ['lightDessert'] } }), services);
  }

  test('it opens an unlocked match when there is one', async () => {
    const freeMatches = RECIPES.filter(recipe => recipe.isFree && isLightDessert(recipe));
    await launchWithLightDesserts();

    const title = await pickRandomTitle();

    expect(freeMatches.map(recipe => recipe.titles.en)).toContain(title);
  });

  test('the same random number never opens the same meal twice in a row', async () => {
    await launchWithLightDesserts();

    const firstTitle = await pickRandomTitle();
    const secondTitle = await pickRandomTitle();

    expect(secondTitle).not.toBe(firstTitle);
  });

  test('it is disabled when nothing matches', async () => {
    await launchApp(buildFreeUser({ settings: { activeFilters: ['bulk', 'under500Kcal'] } }));

    expect(getControl('button', 'Random meal')).toBeDisabled();
  });
});

describe('search', () => {
  test.each([
    ['fr', 'Rechercher', 'oeufs mimosa', /^Œufs mimosa/],
    ['fr', 'Rechercher', 'OEUF brouilles', /^Œufs brouillés/],
    ['de', 'Suchen', 'hahnchen', /Hähnchen/],
    ['de', 'Suchen', 'haehnchen', /Hähnchen/],
  ] as const)('in %s (%s), "%s" finds %s', async (language, searchLabel, query, title) => {
    await launchApp(buildSubscriber({ settings: { language } }));

    await searchMeals(query, searchLabel);

    expect(listMealTitles()[0]).toMatch(title);
  });

  test('an ingredient finds an unlocked meal', async () => {
    await launchApp(buildSubscriber());

    await searchMeals('caesar capers');

    expect(listMealTitles()).toContain(CAESAR_SALAD.titles.en);
  });

  test('a locked meal matches by its title only', async () => {
    await launchApp(buildFreeUser());

    await searchMeals('caesar');
    expect(listMealTitles()).toContain(CAESAR_SALAD.titles.en);
    await typeText('Search', 'caesar capers');
    expect(listMealTitles()).toEqual([]);
  });

  test('the filters still apply', async () => {
    await launchApp(buildSubscriber({ settings: { activeFilters: ['breakfast'] } }));

    await searchMeals(RICE_BOWL.titles.en);

    expect(listMealTitles()).toEqual([]);
  });

  test('no result shows an empty state, whose Clear restores the meals', async () => {
    await launchApp(buildFreeUser());
    await searchMeals('zzz [(');
    expect(getHeading('No meals match this search')).toBeOnTheScreen();

    await pressButton('Clear');

    expect(screen.getByText('214 high-protein meals')).toBeOnTheScreen();
  });

  test('the meal picker of Plan searches too', async () => {
    await launchApp(buildSubscriber());
    await pressTab('Plan');
    await pressButton('Add meal');

    await typeText('Search', 'souvlaki');

    expect(listMealTitles()[0]).toBe(SOUVLAKI.titles.en);
  });
});

describe('favourites', () => {
  test('the empty state says what to do', async () => {
    await launchApp(buildFreeUser());

    await pressTab('Favourites');

    expect(screen.getByText('Tap the heart on a meal to save it')).toBeOnTheScreen();
  });

  test('a favourite is listed, also after a restart', async () => {
    const services = await launchApp(buildFreeUser());
    await openMeal(services, RICE_BOWL);

    await pressCheckbox('Favourite');
    await restartApp(services);
    await pressTab('Favourites');

    expect(listMealTitles()).toEqual([RICE_BOWL.titles.en]);
  });

  test('the heart on a card removes that favourite', async () => {
    await launchApp(buildFreeUser({ favourites: [RICE_BOWL, SOUVLAKI] }));
    await pressTab('Favourites');

    await pressCheckbox(`Favourite: ${RICE_BOWL.titles.en}`);

    expect(listMealTitles()).toEqual([SOUVLAKI.titles.en]);
  });

  test('Undo restores a removed favourite', async () => {
    await launchApp(buildFreeUser({ favourites: [RICE_BOWL] }));
    await pressTab('Favourites');
    await pressCheckbox(`Favourite: ${RICE_BOWL.titles.en}`);

    await pressButton('Undo');

    expect(listMealTitles()).toEqual([RICE_BOWL.titles.en]);
  });
});

describe('a locked meal shows no ingredient and no step', () => {
  const openCard = (): Promise<void> => pressButton(matchPrefix(`${CAESAR_SALAD.titles.en},`));

  test.each<[string, (services: FakeServices) => Promise<void>]>([
    ['its card', () => searchMeals(CAESAR_SALAD.titles.en).then(openCard)],
    ['Random', () => searchMeals(CAESAR_SALAD.titles.en).then(() => pressButton('Random meal'))],
    ['Favourites', () => pressTab('Favourites').then(openCard)],
    ['a deep link', services => openMeal(services, CAESAR_SALAD)],
    ['a plan entry', () => pressTab('Plan').then(() => openEntry('Lunch'))],
  ])('when opened from %s', async (_route, openLockedMeal) => {
    const data = { favourites: [CAESAR_SALAD], entries: [buildEntry(CAESAR_SALAD)] };
    const services = await launchApp(buildExpiredSubscriber(data));

    await openLockedMeal(services);

    expect(getHeading(CAESAR_SALAD.titles.en)).toBeOnTheScreen();
    expect(getControl('button', 'Unlock with Pro')).toBeOnTheScreen();
    expect(screen.queryByText('Chicken breast')).not.toBeOnTheScreen();
    expect(screen.queryByText(CAESAR_SALAD.steps.en[0])).not.toBeOnTheScreen();
  });
});

test('a link to a meal that the catalogue lacks says so', async () => {
  const services = await launchApp(buildFreeUser());

  await openUrl(services, 'gramwise://meal/retired-recipe');

  expect(getHeading('Unavailable meal')).toBeOnTheScreen();
});
