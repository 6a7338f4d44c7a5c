import { screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

export type Name = string | RegExp;

export function findOpenModal(): ReactTestInstance | undefined {
  return screen.UNSAFE_queryByType(Modal) ?? undefined;
}

/** Queries for what the user can reach: the open sheet or dialog, or else the whole screen. */
function getTopLayer(): ReturnType<typeof within> {
  const modal = findOpenModal();
  return modal ? within(modal) : screen;
}

/** Matches a text that starts with `prefix`. */
export function matchPrefix(prefix: string): RegExp {
  return new RegExp(`^${normalizeSpaces(prefix).replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

export function normalizeSpaces(text: string): string {
  return text.replace(/\s/g, ' ');
}

export const getControl = (role: string, name: Name): ReactTestInstance =>
  getTopLayer().getByRole(role, { name });
export const queryControl = (role: string, name: Name): ReactTestInstance | null =>
  getTopLayer().queryByRole(role, { name });
export const getHeading = (name: Name): ReactTestInstance => getControl('heading', name);

export function getField(label: string): ReactTestInstance {
  const fields = getTopLayer()
    .getAllByLabelText(label)
    .filter(element => element.props.onChangeText);
  if (fields.length !== 1) throw new Error(`Found ${fields.length} fields with label "${label}"`);
  return fields[0];
}

/** What a screen reader announces for `element`. */
function getAccessibleName(element: ReactTestInstance): string {
  return normalizeSpaces(element.props['aria-label'] ?? element.props.accessibilityLabel ?? '');
}

export function listAccessibleNames(role: string, pattern = /./): string[] {
  return getTopLayer()
    .queryAllByRole(role)
    .map(getAccessibleName)
    .filter(name => pattern.test(name));
}

export function findAncestor(
  element: ReactTestInstance,
  hostType: string,
): ReactTestInstance | null {
  let ancestor = element.parent;
  while (ancestor && ancestor.type !== hostType) ancestor = ancestor.parent;
  return ancestor;
}

function getTextContent(node: ReactTestInstance | string): string {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

function getOutermostText(element: ReactTestInstance): ReactTestInstance {
  const parent = findAncestor(element, 'Text');
  return parent ? getOutermostText(parent) : element;
}

/** The visible texts that match `pattern`, in reading order. */
export function listTexts(pattern = /./): string[] {
  const elements = new Set(getTopLayer().queryAllByText(/./).map(getOutermostText));
  return Array.from(elements, element => normalizeSpaces(getTextContent(element))).filter(text =>
    pattern.test(text),
  );
}

/** The visible text that follows `label`, such as the grams of an ingredient. */
export function getTextAfter(label: string): string {
  const texts = listTexts();
  const index = texts.indexOf(normalizeSpaces(label));
  if (index < 0) throw new Error(`No visible text equals label "${label}"`);
  return texts[index + 1];
}

/** The accessible names of the mounted meal cards: "<title>, 58 g protein, 592 kcal, 20 min". */
export const listMealCards = (): string[] =>
  listAccessibleNames('button', /, \d+ g .*, \d+ kcal, \d/);

export const listMealTitles = (): string[] =>
  listMealCards().map(name => name.replace(/, \d+ g .*/, ''));

/** The accessible names of the day's entries: "Lunch, <title>, 592 kcal · 58 g protein". */
export const listPlanEntries = (): string[] =>
  listAccessibleNames('button', /^(Breakfast|Lunch|Dinner|Snack), /);

/** The accessible name of a day column: "Tuesday 12 January: 1 meal, 592 of 2,000 kcal, …". */
export const getDaySummary = (weekday: string): string =>
  getAccessibleName(getControl('tab', matchPrefix(`${weekday} `)));
