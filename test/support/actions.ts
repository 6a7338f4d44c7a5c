import { fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import type { RecipeRecord } from '../../src/domain/catalogue';
import type { StoredData } from '../../src/domain/userData';
import type { FakeServices } from '../fakes';
import { launchApp, runAndSettle, settleApp } from './app';
import { buildEntry, buildSubscriber } from './builders';
import type { UserOptions } from './builders';
import { RICE_BOWL } from './catalogue';
import { getControl, getField, matchPrefix } from './queries';
import type { Name } from './queries';

export async function pressControl(role: string, name: Name): Promise<void> {
  const control = getControl(role, name);
  expect(control).toBeEnabled();
  await runAndSettle(() => fireEvent.press(control));
}

export const pressButton = (name: Name): Promise<void> => pressControl('button', name);
export const pressCheckbox = (name: Name): Promise<void> => pressControl('checkbox', name);
export const pressRadio = (name: Name): Promise<void> => pressControl('radio', name);
export const pressSwitch = (name: Name): Promise<void> => pressControl('switch', name);
export const pressTab = (name: Name): Promise<void> => pressControl('tab', name);

/** The second tap arrives before the app has rendered the first. */
export async function pressButtonTwice(name: Name): Promise<void> {
  const button = getControl('button', name);
  await runAndSettle(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export async function typeText(label: string, text: string): Promise<void> {
  const field = getField(label);
  await runAndSettle(() => fireEvent.changeText(field, text));
}

/** Reports a viewport as tall as the list, so that a virtualised list mounts every row. */
export async function mountAllRows(): Promise<void> {
  const height = 1_000_000;
  const list = screen
    .UNSAFE_getAllByType(FlatList)
    .findLast(node => !isHiddenFromAccessibility(node));
  if (!list) throw new Error('No FlatList is visible');
  const scrollView = list.find(node => node.type === 'RCTScrollView');
  const layout = { x: 0, y: 0, width: 390, height };
  await runAndSettle(() => {
    fireEvent(scrollView, 'layout', { nativeEvent: { layout } });
    fireEvent(scrollView, 'contentSizeChange', layout.width, height);
  });
  const countCells = (): number => scrollView.findAll(node => 'cellKey' in node.props).length;
  for (let previousCount = -1; previousCount !== countCells();) {
    previousCount = countCells();
    await settleApp();
  }
}

export function openUrl(services: FakeServices, url: string): Promise<void> {
  return runAndSettle(() => services.links.emitUrl(url));
}

/** Opens Meal detail by its deep link, which is faster than scrolling to the card. */
export function openMeal(services: FakeServices, recipe: RecipeRecord): Promise<void> {
  return openUrl(services, `gramwise://meal/${recipe.id}`);
}

/** From Meal detail. Each weekday, such as "Tuesday", is one of the selected week. */
export async function addToPlan(...weekdays: string[]): Promise<void> {
  await pressButton('Add to plan');
  for (const weekday of weekdays) await pressCheckbox(matchPrefix(weekday));
  await pressButton('Add');
}

/** From Meal detail. */
export async function typeKcalTarget(text: string): Promise<void> {
  await pressTab('Calorie target');
  await typeText('Calorie target', text);
}

/** From Meal detail. */
export async function slidePortions(portions: number): Promise<void> {
  const slider = screen.getAllByLabelText('Portions').find(node => node.props.step === 0.5);
  if (!slider) throw new Error('No slider with label "Portions" and step 0.5 is visible');
  await runAndSettle(() => fireEvent(slider, 'valueChange', portions));
}

/** From Plan. */
export const selectDay = (weekday: string): Promise<void> => pressTab(matchPrefix(`${weekday} `));

/** From Plan. */
export const openEntry = (slot: string): Promise<void> => pressButton(matchPrefix(`${slot}, `));

/** From Plan. */
export async function choosePlanOption(option: string): Promise<void> {
  await pressButton('Plan options');
  await pressButton(option);
}

/** From Plan. */
export async function chooseEntryOption(recipe: RecipeRecord, option: string): Promise<void> {
  await pressButton(`Options for ${recipe.titles.en}`);
  await pressButton(option);
}

export async function launchOnTab(tab: string, data: StoredData): Promise<FakeServices> {
  const services = await launchApp(data);
  await pressTab(tab);
  return services;
}

/** Mounts every row. Unless `options` has entries, the week holds one rice bowl. */
export async function launchOnGrocery(options: UserOptions = {}): Promise<FakeServices> {
  const data = buildSubscriber({ entries: [buildEntry(RICE_BOWL)], ...options });
  const services = await launchOnTab('Grocery', data);
  await mountAllRows();
  return services;
}
