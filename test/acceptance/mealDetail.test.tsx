import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import type { RecipeRecord } from '../../src/domain/catalogue';
import type { RecipeEntry } from '../../src/domain/planEntry';
import type { FakeServices } from '../fakes';
import {
  addToPlan,
  buildEntry,
  buildFreeUser,
  buildSubscriber,
  BURRITO_BOWL,
  CAESAR_SALAD,
  formatInteger,
  FRIDAY,
  getCardKcal,
  getControl,
  getDaySummary,
  getField,
  getHeading,
  getIngredient,
  getRecipe,
  getTextAfter,
  launchApp,
  listTexts,
  normalizeSpaces,
  openEntry,
  openMeal,
  pressButton,
  pressCheckbox,
  pressControl,
  pressSwitch,
  pressTab,
  queryControl,
  readEntries,
  restartApp,
  RICE_BOWL,
  SATURDAY,
  slidePortions,
  SOUVLAKI,
  sumKcal,
  sumProtein,
  THURSDAY,
  typeKcalTarget,
  typeText,
  WEDNESDAY,
} from '../support';

const TARGET_RANGE_MESSAGE = 'Enter a whole number from 100 to 3,000.';

async function launchOnMeal(recipe: RecipeRecord, data = buildSubscriber()): Promise<FakeServices> {
  const services = await launchApp(data);
  await openMeal(services, recipe);
  return services;
}

/** Opens the lunch among `entries`, which is on Tuesday. */
async function launchOnEntry(...entries: RecipeEntry[]): Promise<FakeServices> {
  const services = await launchApp(buildSubscriber({ entries }));
  await pressTab('Plan');
  await openEntry('Lunch');
  return services;
}

describe('a free user', () => {
  test('sees the grams of a serving and the steps', async () => {
    await launchOnMeal(RICE_BOWL, buildFreeUser());

    expect(getTextAfter('Chicken breast')).toBe('200 g');
    expect(listTexts()).toEqual(expect.arrayContaining(RICE_BOWL.steps.en.map(normalizeSpaces)));
  });

  test.each([
    ['button', /^Portions/],
    ['button', /^Calorie target/],
    ['checkbox', /^Basmati rice/],
  ])('gets the Paywall from the %s %s', async (role, name) => {
    await launchOnMeal(RICE_BOWL, buildFreeUser());

    await pressControl(role, name);

    expect(getHeading('Your week, to the gram')).toBeOnTheScreen();
  });
});

describe('scaling', () => {
  test.each([0.5, 2.5, 4])('%d portions scale the grams and the macros', async portions => {
    await launchOnMeal(RICE_BOWL);

    await slidePortions(portions);

    const expectedKcal = formatInteger(sumKcal(RICE_BOWL.ingredients) * portions);
    const expectedProtein = formatInteger(sumProtein(RICE_BOWL.ingredients) * portions);
    expect(getTextAfter('Chicken breast')).toBe(`${200 * portions} g`);
    expect(screen.getByText(`${expectedKcal} kcal`)).toBeOnTheScreen();
    expect(getTextAfter('Protein')).toBe(`${expectedProtein} g`);
  });

  test('half a gram rounds up', async () => {
    await launchOnMeal(RICE_BOWL);

    await slidePortions(0.5);

    expect(getTextAfter(getIngredient('chilli-flakes').names.en)).toBe('1 g');
  });

  test('an ingredient that rounds to 0 shows as "<1 g"', async () => {
    await launchOnMeal(RICE_BOWL);

    await typeKcalTarget('100');

    expect(getTextAfter(getIngredient('chilli-flakes').names.en)).toBe('<1 g');
  });

  test.each([
    ['100', 100],
    ['3000', 3000],
    ['1.350', 1350],
  ])('a target of "%s" is accepted', async (text, targetKcal) => {
    await launchOnMeal(CAESAR_SALAD);

    await typeKcalTarget(text);

    expect(getTextAfter('Chicken breast')).toBe(`${formatInteger((180 * targetKcal) / 450)} g`);
  });

  test.each(['99', '3001', '', '6x'])('a target of "%s" changes nothing', async text => {
    await launchOnMeal(CAESAR_SALAD);

    await typeKcalTarget(text);

    expect(screen.getByText(TARGET_RANGE_MESSAGE)).toBeOnTheScreen();
    expect(getField('Calorie target')).toHaveDisplayValue(text);
    expect(getTextAfter('Chicken breast')).toBe('180 g');
    expect(getControl('button', 'Add to plan')).toBeDisabled();
  });

  test('two digits are announced as an error only when the field loses focus', async () => {
    await launchOnMeal(CAESAR_SALAD);
    await typeKcalTarget('67');
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();

    fireEvent(getField('Calorie target'), 'blur');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(TARGET_RANGE_MESSAGE);
  });

  test('switching to Portions and back keeps the exact target', async () => {
    await launchOnMeal(CAESAR_SALAD);
    await typeKcalTarget('1000');

    await pressTab('Portions');
    await pressTab('Calorie target');

    expect(getField('Calorie target')).toHaveDisplayValue('1000');
  });

  test('a rejected target does not keep the scale of its first digits', async () => {
    await launchOnMeal(CAESAR_SALAD);
    await typeKcalTarget('300');

    await typeText('Calorie target', '3001');

    expect(getTextAfter('Chicken breast')).toBe('180 g');
  });

  test('a booster is scaled, and is added to the target', async () => {
    const avocado = { ingredientId: 'avocado', grams: 70 };
    const expectedKcal = formatInteger(2 * sumKcal([...CAESAR_SALAD.ingredients, avocado]));
    await launchOnMeal(CAESAR_SALAD);
    await typeKcalTarget('900');

    await pressCheckbox(/^Avocado/);

    expect(getTextAfter(getIngredient('avocado').names.en)).toMatch(/^140 g/);
    expect(getTextAfter('Chicken breast')).toBe('360 g');
    expect(screen.getByText(`${expectedKcal} kcal`)).toBeOnTheScreen();
  });

  test('a Bulk meal opens with its own calories as the target', async () => {
    await launchOnMeal(BURRITO_BOWL);

    expect(getField('Calorie target')).toHaveDisplayValue(String(getCardKcal(BURRITO_BOWL)));
  });

  test('a target of 1000 reopens as 1000, between the steps of the slider', async () => {
    const services = await launchOnMeal(CAESAR_SALAD);
    await typeKcalTarget('1000');
    await addToPlan('Tuesday');

    await restartApp(services);
    await pressTab('Plan');
    await openEntry('Lunch');

    expect(getField('Calorie target')).toHaveDisplayValue('1000');
    expect(screen.getByText('2.2 portions')).toBeOnTheScreen();
    expect(getTextAfter('Chicken breast')).toBe('400 g');
  });
});

describe('a plan entry', () => {
  test('opens with its scale and boosters, also for a Bulk meal', async () => {
    await launchOnEntry(buildEntry(BURRITO_BOWL, { scale: 1.5, boosterIds: ['tortilla'] }));

    expect(screen.getByText('1.5 portions')).toBeOnTheScreen();
    expect(getControl('checkbox', /tortilla/i)).toBeChecked();
  });

  test('Save changes that entry', async () => {
    const entry = buildEntry(RICE_BOWL);
    const services = await launchOnEntry(entry);
    await slidePortions(2);
    await pressCheckbox(/^Basmati rice/);

    await pressButton('Save');

    expect(readEntries(services)).toEqual([{ ...entry, scale: 2, boosterIds: ['basmati-rice'] }]);
  });

  test('Undo after Save shows the earlier serving again', async () => {
    const entry = buildEntry(RICE_BOWL);
    const services = await launchOnEntry(entry);
    await slidePortions(2);
    await pressButton('Save');

    await pressButton('Undo');

    expect(readEntries(services)).toEqual([entry]);
    expect(getTextAfter('Chicken breast')).toBe('200 g');
  });

  test('leaving with a change asks for confirmation, and Discard keeps the entry as it was', async () => {
    const entry = buildEntry(RICE_BOWL);
    const services = await launchOnEntry(entry);
    await slidePortions(2);

    await pressButton('Back');
    await pressButton('Discard');

    expect(getHeading('Plan')).toBeOnTheScreen();
    expect(readEntries(services)).toEqual([entry]);
  });
});

describe('batch cooking', () => {
  test('the same meal within three days shows the summed grams and how to store it', async () => {
    await launchOnEntry(buildEntry(SOUVLAKI), buildEntry(SOUVLAKI, { date: FRIDAY, scale: 1.5 }));

    await pressSwitch('Cook once for Tuesday and Friday');

    expect(getTextAfter('Chicken breast')).toBe('500 g');
    expect(screen.getByText(/eat them within three days/)).toBeOnTheScreen();
  });

  test('the day still counts only its own portion', async () => {
    await launchOnEntry(buildEntry(SOUVLAKI), buildEntry(SOUVLAKI, { date: FRIDAY }));
    await pressSwitch('Cook once for Tuesday and Friday');

    await pressButton('Back');

    expect(getDaySummary('Tuesday')).toContain(`${getCardKcal(SOUVLAKI)} of 2,000 kcal`);
  });

  test('rice is to be eaten by the next day', async () => {
    await launchOnEntry(buildEntry(RICE_BOWL), buildEntry(RICE_BOWL, { date: WEDNESDAY }));

    await pressSwitch('Cook once for Tuesday and Wednesday');

    expect(screen.getByText(/eat them by the next day/)).toBeOnTheScreen();
  });

  test.each([
    [SOUVLAKI.id, SATURDAY],
    [RICE_BOWL.id, THURSDAY],
    ['garlic-prawn-spaghetti', THURSDAY],
  ])('it is not offered when %s recurs as late as %s', async (recipeId, date) => {
    const recipe = getRecipe(recipeId);

    await launchOnEntry(buildEntry(recipe), buildEntry(recipe, { date }));

    expect(queryControl('switch', /^Cook once/)).not.toBeOnTheScreen();
  });
});
