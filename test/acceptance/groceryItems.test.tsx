import { screen } from '@testing-library/react-native';
import {
  buildCustomItem,
  buildSubscriber,
  chooseEntryOption,
  formatTotal,
  getControl,
  getHeading,
  getTextAfter,
  launchOnGrocery,
  launchOnTab,
  listAccessibleNames,
  pressButton,
  pressButtonTwice,
  pressCheckbox,
  pressRadio,
  pressSwitch,
  pressTab,
  queryControl,
  RICE_BOWL,
  typeText,
} from '../support';

describe('own items', () => {
  const customItems = [buildCustomItem('Coffee')];

  test('a double tap on Add lists the item once, under its aisle', async () => {
    await launchOnGrocery({ entries: [] });
    await pressButton('Add an item');
    await typeText('Name', ' Coffee ');
    await pressRadio('Cupboard');

    await pressButtonTwice('Add');

    expect(listAccessibleNames('checkbox')).toEqual(['Coffee']);
    expect(getHeading('Cupboard')).toBeOnTheScreen();
  });

  test('an item and its tick survive a change of the plan', async () => {
    await launchOnGrocery({ customItems });
    await pressCheckbox('Coffee');

    await pressTab('Plan');
    await chooseEntryOption(RICE_BOWL, 'Remove');
    await pressTab('Grocery');

    expect(getControl('checkbox', 'Coffee')).toBeChecked();
  });

  test('an item can be renamed to 80 characters', async () => {
    await launchOnGrocery({ customItems, entries: [] });
    await pressButton('Options for Coffee');

    await typeText('Name', 'x'.repeat(80));
    await pressButton('Save');

    expect(listAccessibleNames('checkbox')).toEqual(['x'.repeat(80)]);
  });

  test('81 characters are rejected', async () => {
    await launchOnGrocery({ customItems, entries: [] });
    await pressButton('Options for Coffee');

    await typeText('Name', 'x'.repeat(81));
    await pressButton('Save');

    expect(screen.getByText('Use 80 characters or fewer.')).toBeOnTheScreen();
  });

  test('deleting an item can be undone', async () => {
    await launchOnGrocery({ customItems, entries: [] });
    await pressButton('Options for Coffee');
    await pressButton('Delete');
    expect(listAccessibleNames('checkbox')).toEqual([]);

    await pressButton('Undo');

    expect(listAccessibleNames('checkbox')).toEqual(['Coffee']);
  });

  test('item 101 of a week is rejected', async () => {
    const items = Array.from({ length: 100 }, (_, index) => buildCustomItem(`Item ${index}`));
    await launchOnTab('Grocery', buildSubscriber({ customItems: items }));

    await pressButton('Add an item');

    expect(screen.getByText(/^A week holds up to 100 items/)).toBeOnTheScreen();
  });
});

describe('Always at home', () => {
  test('a marked staple leaves the list and the total', async () => {
    const otherAmounts = RICE_BOWL.ingredients.filter(
      ({ ingredientId }) => ingredientId !== 'soy-sauce',
    );
    await launchOnGrocery();
    await pressButton('Options for Soy sauce');

    await pressSwitch('Always at home');
    await pressButton('Close');

    expect(screen.queryByText('Soy sauce')).not.toBeOnTheScreen();
    expect(getTextAfter('Estimated total')).toBe(formatTotal(otherAmounts));
  });

  test('the collapsed section lets a staple return to the list', async () => {
    await launchOnGrocery({ settings: { alwaysAtHomeIngredientIds: ['soy-sauce'] } });
    await pressButton('Always at home (1)');
    await pressButton(/^Soy sauce/);

    await pressSwitch('Always at home');
    await pressButton('Close');

    expect(getControl('checkbox', /^Soy sauce/)).toBeOnTheScreen();
  });

  test('it is not offered for fresh food', async () => {
    await launchOnGrocery();

    await pressButton('Options for Chicken breast');

    expect(queryControl('switch', 'Always at home')).not.toBeOnTheScreen();
  });
});
