import { fireEvent, screen } from '@testing-library/react-native';
import { Circle } from 'react-native-svg';
import type { Settings } from '../../src/domain/settings';
import type { FakeServices } from '../fakes';
import {
  buildFreeUser,
  buildWeights,
  getControl,
  getField,
  getHeading,
  getTextAfter,
  launchOnTab,
  listAccessibleNames,
  listTexts,
  MONDAY,
  pressButton,
  pressButtonTwice,
  pressRadio,
  readWeights,
  resumeApp,
  runAndSettle,
  shiftDate,
  TUESDAY,
  typeText,
} from '../support';

const LOWER_GOAL_TITLE = 'Lower your goal by 100 kcal?';
const RAISE_GOAL_TITLE = 'Raise your goal by 100 kcal?';

/** A weight on each of `daysAgo`, on a line with the slope `kgPerWeek`. */
function buildTrend(kgPerWeek: number, daysAgo = [14, 7, 4, 2, 0]): Record<number, number> {
  return Object.fromEntries(
    daysAgo.map(day => [day, Math.round(8000 - (100 * kgPerWeek * day) / 7) / 100]),
  );
}

function launchOnMe(
  kgByDaysAgo: Record<number, number> = {},
  settings: Partial<Settings> = {},
): Promise<FakeServices> {
  return launchOnTab('Me', buildFreeUser({ weights: buildWeights(kgByDaysAgo), settings }));
}

async function saveTodayWeight(text: string): Promise<void> {
  await typeText('Today’s weight', text);
  await pressButton('Save');
}

const listSuggestions = (): string[] => listTexts(/your goal by/);

describe('entry', () => {
  test.each(['82,5', '82.5', ' 82.5 '])('"%s" is saved as 82.5 kg', async text => {
    const services = await launchOnMe();

    await saveTodayWeight(text);

    expect(readWeights(services)).toEqual([{ date: TUESDAY, kg: 82.5 }]);
  });

  test('German accepts a point and shows a comma', async () => {
    await launchOnTab('Profil', buildFreeUser({ settings: { language: 'de' } }));

    await typeText('Gewicht heute', '82.5');
    await pressButton('Speichern');

    expect(screen.getByText('82,5 kg')).toBeOnTheScreen();
  });

  test.each(['', '0', '825', '8x'])('"%s" shows the range and saves nothing', async text => {
    const services = await launchOnMe();

    await saveTodayWeight(text);

    expect(screen.getByText('Enter a number from 25 to 350.')).toBeOnTheScreen();
    expect(getField('Today’s weight')).toHaveDisplayValue(text);
    expect(readWeights(services)).toEqual([]);
  });

  test('replacing a weight can be undone', async () => {
    const services = await launchOnMe({ 0: 80 });
    await saveTodayWeight('81');

    await pressButton('Undo');

    expect(readWeights(services)).toEqual([{ date: TUESDAY, kg: 80 }]);
  });

  test('a second weight for a date replaces the first', async () => {
    const services = await launchOnMe({ 0: 80 });

    await saveTodayWeight('81');

    expect(readWeights(services)).toEqual([{ date: TUESDAY, kg: 81 }]);
  });
});

describe('history', () => {
  async function openHistory(): Promise<FakeServices> {
    const services = await launchOnMe({ 1: 80 });
    await pressButton('Weight history');
    return services;
  }

  test('a past weight can be added', async () => {
    const services = await openHistory();
    await pressButton('Add a weight');
    await pressButton('Previous month');
    await pressRadio('Thursday 31 December');

    await typeText('Weight', '83');
    await pressButton('Save');

    expect(readWeights(services)).toContainEqual({ date: '2026-12-31', kg: 83 });
  });

  test('a future date cannot be chosen', async () => {
    await openHistory();

    await pressButton('Add a weight');

    expect(getControl('radio', 'Wednesday 13 January')).toBeDisabled();
    expect(getControl('button', 'Next month')).toBeDisabled();
  });

  test('a weight can be corrected', async () => {
    await openHistory();
    await pressButton(/80.0 kg$/);

    await typeText('Weight', '79,4');
    await pressButton('Save');

    expect(listAccessibleNames('button', /kg/)).toEqual(['Mon 11, 79.4 kg']);
  });

  test('a correction can be undone', async () => {
    const services = await openHistory();
    await pressButton(/80.0 kg$/);
    await typeText('Weight', '79,4');
    await pressButton('Save');

    await pressButton('Undo');

    expect(readWeights(services)).toMatchObject([{ kg: 80 }]);
  });

  test('weights are grouped by month, the latest first', async () => {
    await launchOnMe({ 20: 81, 2: 80.5, 1: 80 });

    await pressButton('Weight history');

    expect(listTexts(/^\w+ 202\d$/)).toEqual(['January 2027', 'December 2026']);
  });

  test('each weight shows its change from the previous one', async () => {
    await launchOnMe({ 2: 80.5, 1: 80.2 });

    await pressButton('Weight history');

    expect(screen.getByText('−0.3 kg')).toBeOnTheScreen();
  });

  test('deleting a weight can be undone', async () => {
    const services = await openHistory();
    await pressButton(/80.0 kg$/);
    await pressButton('Delete');
    expect(getHeading('No weights yet')).toBeOnTheScreen();

    await pressButton('Undo');

    expect(readWeights(services)).toEqual([{ date: MONDAY, kg: 80 }]);
  });
});

describe('trend', () => {
  test.each([
    [{ 6: 80, 3: 80, 0: 80 }, 'Log more weights'],
    [{ 14: 80, 6: 80, 3: 80, 0: 80 }, 'Log more weights'],
    [{ 13: 81.3, 2: 80.2, 1: 80.1, 0: 80 }, '−0.7 kg a week'],
    [{ 13: 80, 6: 80, 3: 80, 0: 80 }, '0.0 kg a week'],
    [{ 13: 80, 7: 80, 6: 79.99, 0: 80 }, '0.0 kg a week'],
  ])('kilograms by days ago %j show "%s"', async (kgByDaysAgo, expectedText) => {
    await launchOnMe(kgByDaysAgo);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('chart', () => {
  async function measureDots(): Promise<{ cx: number; cy: number }[]> {
    const chart = getControl('img', /^Weight chart/);
    const [drawing] = chart.findAll(node => node.props.onLayout);
    const layout = { x: 0, y: 0, width: 300, height: 150 };
    await runAndSettle(() => fireEvent(drawing, 'layout', { nativeEvent: { layout } }));
    return chart.findAllByType(Circle).map(({ props: { cx, cy } }) => ({ cx, cy }));
  }

  test('it shows the last 56 days', async () => {
    await launchOnMe({ 56: 90, 55: 85, 0: 80 });

    expect(getControl('img', /from 85.0 kg to 80.0 kg$/)).toBeOnTheScreen();
  });

  test('dots are spaced by date', async () => {
    await launchOnMe({ 40: 82, 10: 81, 0: 80 });

    const [first, second, third] = await measureDots();

    expect((second.cx - first.cx) / (third.cx - second.cx)).toBeCloseTo(3);
  });

  test.each([{ 0: 80 }, { 7: 80, 0: 80 }])('%j draws a dot for each weight', async weights => {
    await launchOnMe(weights);

    const dots = await measureDots();

    const drawnDots = dots.filter(({ cx, cy }) => cx > 0 && cx < 300 && cy > 0 && cy < 150);
    expect(drawnDots).toHaveLength(Object.keys(weights).length);
  });
});

describe('suggestion', () => {
  // Multiples of 0.07 kg a week keep every weight at two decimals.
  test.each([
    ['cut', -1.05, [RAISE_GOAL_TITLE]],
    ['maintain', -1.05, [RAISE_GOAL_TITLE]],
    ['cut', -0.98, []],
    ['cut', -0.28, []],
    ['cut', -0.21, [LOWER_GOAL_TITLE]],
    ['maintain', 0, []],
    ['bulk', 0.07, [RAISE_GOAL_TITLE]],
    ['bulk', 0.14, []],
  ] as const)('focus %s at %d kg a week gives %j', async (focus, kgPerWeek, expectedTitles) => {
    await launchOnMe(buildTrend(kgPerWeek), { focus });

    expect(listSuggestions()).toEqual(expectedTitles);
  });

  test.each<[string, Record<number, number>, Partial<Settings>]>([
    ['weights that span six days', buildTrend(-1.4, [6, 4, 2, 0]), {}],
    ['no weight from 13 to 20 days ago', buildTrend(0, [21, 12, 7, 2, 0]), {}],
    ['an adjustment of −500', buildTrend(0), { goalAdjustment: -500 }],
    ['an adjustment of +500', buildTrend(-1.4), { goalAdjustment: 500 }],
    ['a goal of 1299 kcal', buildTrend(0), { kcalGoal: 1299 }],
  ])('there is none with %s', async (_condition, kgByDaysAgo, settings) => {
    await launchOnMe(kgByDaysAgo, settings);

    expect(screen.getByText(/kg a week$/)).toBeOnTheScreen();
    expect(listSuggestions()).toEqual([]);
  });

  async function changeFocusToBulk(): Promise<void> {
    await pressButton('Edit');
    await pressRadio('Bulk');
    await pressButton('Save');
  }

  test.each([
    ['Apply', 14, () => pressButton('Apply')],
    ['Dismiss', 7, () => pressButton('Dismiss')],
    ['a change of focus', 14, changeFocusToBulk],
  ])('after %s there is none for %i days', async (_action, dayCount, runAction) => {
    // Dates after Tuesday represent the weights that the user logs during the pause.
    const weights = Array.from({ length: 29 }, (_, index) => ({
      date: shiftDate(TUESDAY, index - 14),
      kg: 80,
    }));
    const services = await launchOnTab('Me', buildFreeUser({ weights }));

    await runAction();

    await resumeApp(services, `${shiftDate(TUESDAY, dayCount - 1)}T08:00`);
    expect(listSuggestions()).toEqual([]);
    await resumeApp(services, `${shiftDate(TUESDAY, dayCount)}T08:00`);
    expect(listSuggestions()).toHaveLength(1);
  });

  test('a double tap on Apply adjusts once', async () => {
    await launchOnMe(buildTrend(0));

    await pressButtonTwice('Apply');

    expect(screen.getByText('Includes an adjustment of −100 kcal')).toBeOnTheScreen();
  });
});

describe('an adjustment of −200 kcal', () => {
  beforeEach(() => launchOnMe({}, { goalAdjustment: -200 }));

  test('Reset removes it', async () => {
    await pressButton('Reset');

    expect(getTextAfter('2,000')).toBe('Calories');
  });

  test.each([
    ['Calories', '2200', '2,200'],
    ['Protein', '180', '1,800'],
  ])('a new goal for %s of %s leaves a day goal of %s', async (label, text, expectedKcal) => {
    await pressButton('Edit');

    await typeText(label, text);
    await pressButton('Save');

    expect(getTextAfter(expectedKcal)).toBe('Calories');
  });
});
