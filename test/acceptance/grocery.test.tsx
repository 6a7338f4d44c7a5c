import { screen } from '@testing-library/react-native';
import {
  addToPlan,
  buildCustomItem,
  buildEntry,
  buildSubscriber,
  chooseEntryOption,
  formatTotal,
  FRIDAY,
  getControl,
  getHeading,
  getRecipe,
  getTextAfter,
  launchOnGrocery,
  launchOnTab,
  listAccessibleNames,
  listTexts,
  MONDAY,
  mountAllRows,
  normalizeSpaces,
  openMeal,
  pressButton,
  pressCheckbox,
  pressTab,
  RECIPES,
  restartApp,
  RICE_BOWL,
  shiftDate,
  SKYR_BOWL,
  SOUVLAKI,
  TUESDAY,
} from '../support';

describe('rows', () => {
  test('an empty week says what to do', async () => {
    await launchOnGrocery({ entries: [buildEntry(RICE_BOWL, { date: shiftDate(MONDAY, 7) })] });

    expect(getHeading('Plan meals to build your list')).toBeOnTheScreen();
  });

  test('60 g of rice and a booster of 50 g at scale 2 are one row of 220 g', async () => {
    const entries = [buildEntry(RICE_BOWL, { scale: 2, boosterIds: ['basmati-rice'] })];

    await launchOnGrocery({ entries });

    expect(listAccessibleNames('checkbox', /rice/)).toEqual(['Basmati rice, 220 g']);
  });

  test.each([
    [999.4, '999 g'],
    [999.6, '1.0 kg'],
    [1150, '1.2 kg'],
  ])('%d g shows as %s', async (grams, expectedAmount) => {
    const scale = grams / 400;

    await launchOnGrocery({
      entries: [RICE_BOWL, SOUVLAKI].map(recipe => buildEntry(recipe, { scale })),
    });

    expect(listAccessibleNames('checkbox', /^Chicken/)).toEqual([
      `Chicken breast, ${expectedAmount}`,
    ]);
  });

  test('the total is the price of all grams, rounded to €0.10', async () => {
    await launchOnGrocery({ entries: [buildEntry(RICE_BOWL), buildEntry(SOUVLAKI)] });

    const expectedTotal = formatTotal([...RICE_BOWL.ingredients, ...SOUVLAKI.ingredients]);
    expect(getTextAfter('Estimated total')).toBe(expectedTotal);
  });

  test('German sorts Äpfel before Brokkoli and Zwiebeln', async () => {
    const entries = ['onion', 'broccoli', 'apple']
      .map(id =>
        RECIPES.filter(recipe =>
          recipe.ingredients.some(({ ingredientId }) => ingredientId === id),
        ),
      )
      .map(([recipe]) => buildEntry(recipe));
    await launchOnTab('Einkauf', buildSubscriber({ entries, settings: { language: 'de' } }));

    await mountAllRows();

    expect(listTexts(/^(Zwiebeln|Brokkoli|Äpfel)$/)).toEqual(['Äpfel', 'Brokkoli', 'Zwiebeln']);
  });

  test('an ingredient bought by the piece shows a count', async () => {
    await launchOnGrocery({ entries: [buildEntry(getRecipe('ham-potato-hash'), { scale: 1.5 })] });

    expect(listAccessibleNames('checkbox', /^Eggs/)).toEqual(['Eggs, 150 g (about 3)']);
  });

  test('a row lists the meals that need it', async () => {
    const dinner = buildEntry(SOUVLAKI, { date: FRIDAY, slot: 'dinner', scale: 1.5 });
    await launchOnGrocery({ entries: [dinner, buildEntry(RICE_BOWL), buildEntry(SKYR_BOWL)] });

    await pressButton('Options for Chicken breast');

    expect(listTexts(/ · /)).toEqual(['Tuesday · Lunch · 200 g', 'Friday · Dinner · 300 g']);
    expect(getTextAfter(SOUVLAKI.titles.en)).toBe('Friday · Dinner · 300 g');
  });
});

describe('ticks', () => {
  const tickedGrams = { 'chicken-breast': 200 };

  test('a tick neither reorders nor hides rows', async () => {
    await launchOnGrocery();
    const rows = listAccessibleNames('checkbox');

    await pressCheckbox(/^Broccoli/);

    expect(listAccessibleNames('checkbox')).toEqual(rows);
  });

  test('a tick survives a restart', async () => {
    const services = await launchOnGrocery();
    await pressCheckbox(/^Broccoli/);

    await restartApp(services);
    await pressTab('Grocery');

    expect(getControl('checkbox', /^Broccoli/)).toBeChecked();
  });

  test('400 g ticked, then 600 g planned, stays ticked with "200 g more"', async () => {
    const services = await launchOnGrocery({ entries: [buildEntry(RICE_BOWL, { scale: 2 })] });
    await pressCheckbox('Chicken breast, 400 g');

    await openMeal(services, SOUVLAKI);
    await addToPlan('Friday');
    await pressButton('Back');
    await mountAllRows();

    expect(getControl('checkbox', 'Chicken breast, 600 g, 200 g more')).toBeChecked();
  });

  test('a row that needs more does not count as ticked', async () => {
    await launchOnGrocery({ entries: [buildEntry(RICE_BOWL, { scale: 2 })], tickedGrams });

    expect(screen.getByText(/^0 of \d+ items ticked$/)).toBeOnTheScreen();
  });

  test('a tap on "200 g more" ticks the rest, and the next tap unticks', async () => {
    await launchOnGrocery({ entries: [buildEntry(RICE_BOWL, { scale: 2 })], tickedGrams });

    await pressCheckbox('Chicken breast, 400 g, 200 g more');
    expect(getControl('checkbox', 'Chicken breast, 400 g')).toBeChecked();
    await pressCheckbox('Chicken breast, 400 g');
    expect(getControl('checkbox', 'Chicken breast, 400 g')).not.toBeChecked();
  });

  test('a tick is dropped when its ingredient leaves the week', async () => {
    const entries = [buildEntry(RICE_BOWL), buildEntry(SKYR_BOWL, { date: FRIDAY })];
    const services = await launchOnTab('Plan', buildSubscriber({ entries, tickedGrams }));
    await chooseEntryOption(RICE_BOWL, 'Remove');

    await openMeal(services, SOUVLAKI);
    await addToPlan('Friday');
    await pressButton('Back');
    await pressTab('Grocery');

    expect(getControl('checkbox', 'Chicken breast, 200 g')).not.toBeChecked();
  });

  test('undoing a removal restores its ticks', async () => {
    await launchOnTab('Plan', buildSubscriber({ entries: [buildEntry(RICE_BOWL)], tickedGrams }));
    await chooseEntryOption(RICE_BOWL, 'Remove');

    await pressButton('Undo');
    await pressTab('Grocery');

    expect(getControl('checkbox', 'Chicken breast, 200 g')).toBeChecked();
  });

  test('each week has its own ticks', async () => {
    const entries = [TUESDAY, shiftDate(TUESDAY, 7)].map(date => buildEntry(RICE_BOWL, { date }));
    await launchOnGrocery({ entries, tickedGrams });

    await pressButton('Show next week');

    expect(getControl('checkbox', 'Chicken breast, 200 g')).not.toBeChecked();
  });
});

describe('sharing', () => {
  test('the text has the week, aisles, amounts, ticks, own items and total', async () => {
    const { sharing } = await launchOnGrocery({
      tickedGrams: { 'chicken-breast': 200 },
      customItems: [buildCustomItem('Coffee')],
    });

    await pressButton('Share list');

    expect(sharing.sharedTexts[0].split('\n').map(normalizeSpaces)).toEqual(
      expect.arrayContaining([
        'Grocery list, 11–17 Jan',
        'Meat and fish',
        '[x] Chicken breast: 200 g',
        '[ ] Basmati rice: 60 g',
        '[ ] Coffee',
        `Estimated total: ${formatTotal(RICE_BOWL.ingredients)}`,
      ]),
    );
  });

  test('a failure is reported', async () => {
    const { sharing } = await launchOnGrocery();
    sharing.shouldFail = true;

    await pressButton('Share list');

    expect(screen.getByText('Sharing didn’t work. Please try again.')).toBeOnTheScreen();
  });
});
