import { screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';
import { darkColors, lightColors } from '../../src/constants/colors';
import { createFakeDevice, createFakeServices } from '../fakes';
import type { FakeServices } from '../fakes';
import {
  buildFreeUser,
  getControl,
  getField,
  getHeading,
  getTextAfter,
  launchApp,
  listTexts,
  pressButton,
  pressRadio,
  pressTab,
  readWeights,
  renderApp,
  restartApp,
  TUESDAY,
  typeText,
} from '../support';

const DISCLAIMER = 'Nutrition values are estimates. Gramwise gives no medical advice.';

describe('onboarding', () => {
  async function launchNewInstall(localeTags = ['en-US']): Promise<FakeServices> {
    const services = createFakeServices({ device: createFakeDevice(localeTags) });
    await renderApp(services);
    return services;
  }

  async function launchAtGoalsStep(): Promise<FakeServices> {
    const services = await launchNewInstall();
    await pressButton('Continue');
    return services;
  }

  test.each([
    [['fr-CA'], 'Français', 'Bienvenue sur Gramwise'],
    [['it-IT', 'de-CH'], 'Deutsch', 'Willkommen bei Gramwise'],
    [['ja-JP'], 'English', 'Welcome to Gramwise'],
  ])('device languages %j preselect %s', async (localeTags, languageName, title) => {
    await launchNewInstall(localeTags);

    expect(getControl('radio', languageName)).toBeChecked();
    expect(getHeading(title)).toBeOnTheScreen();
  });

  test('a chosen language applies at once', async () => {
    await launchNewInstall();

    await pressRadio('Español');

    expect(getHeading('Te damos la bienvenida a Gramwise')).toBeOnTheScreen();
  });

  test('the disclaimer shows beside the goals', async () => {
    await launchAtGoalsStep();

    expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
  });

  test.each([
    ['Calories', '1199', 'Enter a whole number from 1,200 to 5,000.'],
    ['Calories', '5001', 'Enter a whole number from 1,200 to 5,000.'],
    ['Protein', '39', 'Enter a whole number from 40 to 400.'],
    ['Protein', '401', 'Enter a whole number from 40 to 400.'],
  ])('%s of %s shows the range and keeps the text', async (label, text, expectedError) => {
    await launchAtGoalsStep();

    await typeText(label, text);
    await pressButton('Continue');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(getField(label)).toHaveDisplayValue(text);
  });

  test('a step from a number above the range leads to the upper limit', async () => {
    await launchAtGoalsStep();
    await typeText('Calories', '9000');

    await pressButton('Decrease Calories');

    expect(getField('Calories')).toHaveDisplayValue('5000');
  });

  test('Back keeps the typed goals', async () => {
    await launchAtGoalsStep();
    await typeText('Calories', '2600');
    await pressButton('Continue');

    await pressButton('Back');

    expect(getField('Calories')).toHaveDisplayValue('2600');
  });

  test('the goals and the focus show in Me', async () => {
    await launchAtGoalsStep();
    await pressRadio('Bulk');
    await typeText('Calories', '3100');
    await pressButton('Increase Protein');
    await pressButton('Continue');
    await pressButton('Explore meals');

    await pressTab('Me');

    expect(listTexts()).toEqual(expect.arrayContaining(['3,100', '155 g', 'Bulk']));
  });

  test.each([
    ['82,5', [{ date: TUESDAY, kg: 82.5 }]],
    ['', []],
  ])('a start weight of "%s" leads to Explore and stores %j', async (text, expectedWeights) => {
    const services = await launchAtGoalsStep();
    await pressButton('Continue');

    await typeText('Starting weight (optional)', text);
    await pressButton('Explore meals');

    expect(getHeading('Explore')).toBeOnTheScreen();
    expect(readWeights(services)).toEqual(expectedWeights);
  });

  test('an invalid start weight shows the range', async () => {
    await launchAtGoalsStep();
    await pressButton('Continue');

    await typeText('Starting weight (optional)', '825');
    await pressButton('Explore meals');

    expect(screen.getByText('Enter a number from 25 to 350.')).toBeOnTheScreen();
  });

  test('it shows on the first launch only', async () => {
    const services = await launchAtGoalsStep();
    await pressButton('Continue');
    await pressButton('Explore meals');

    await restartApp(services);

    expect(getHeading('Explore')).toBeOnTheScreen();
  });
});

describe('settings', () => {
  test('the dark theme applies and survives a restart', async () => {
    const services = await launchApp(buildFreeUser());
    await pressTab('Me');
    await pressButton('Theme, System');

    await pressRadio('Dark');
    await restartApp(services);

    expect(getHeading('Explore')).toHaveStyle({ color: darkColors.text });
  });

  describe('on a device in dark mode', () => {
    beforeEach(() => jest.mocked(useColorScheme).mockReturnValue('dark'));
    afterEach(() => jest.mocked(useColorScheme).mockReturnValue('light'));

    test.each([
      ['system', darkColors.text],
      ['light', lightColors.text],
    ] as const)('theme "%s" draws text in %s', async (theme, color) => {
      await launchApp(buildFreeUser({ settings: { theme } }));

      expect(getHeading('Explore')).toHaveStyle({ color });
    });
  });

  test('the chosen language survives a restart', async () => {
    const services = await launchApp(buildFreeUser());
    await pressTab('Me');
    await pressButton('Language, English');

    await pressRadio('Français');
    await restartApp(services);

    expect(getHeading('Explorer')).toBeOnTheScreen();
  });

  test('Me shows the disclaimer', async () => {
    await launchApp(buildFreeUser());

    await pressTab('Me');

    expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
  });

  test.each([
    ['Terms of use', 'No medical advice'],
    ['Privacy policy', 'Your data stays with you'],
    ['Credits', 'Nutrition: Ciqual'],
  ])('Me opens %s', async (title, sectionHeading) => {
    await launchApp(buildFreeUser());
    await pressTab('Me');

    await pressButton(title);

    expect(getHeading(sectionHeading)).toBeOnTheScreen();
  });
});

describe('goals in Me', () => {
  async function openGoals(): Promise<void> {
    await launchApp(buildFreeUser({ settings: { kcalGoal: 1800 } }));
    await pressTab('Me');
    await pressButton('Edit');
  }

  test.each(['2.000', '2,000', '2 000', ' 2000 '])('"%s" is 2000 kcal', async text => {
    await openGoals();

    await typeText('Calories', text);
    await pressButton('Save');

    expect(getTextAfter('2,000')).toBe('Calories');
  });

  test('closing the sheet with typed text asks for confirmation, and Keep editing keeps the text', async () => {
    await openGoals();
    await typeText('Calories', '2600');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(getField('Calories')).toHaveDisplayValue('2600');
  });

  test('Discard keeps the stored goal', async () => {
    await openGoals();
    await typeText('Calories', '2600');

    await pressButton('Close');
    await pressButton('Discard');

    expect(getTextAfter('1,800')).toBe('Calories');
  });
});
