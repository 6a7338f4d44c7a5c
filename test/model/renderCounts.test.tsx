import { screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { catalogue } from '../../src/data/catalogue';
import { launchApp, listAccessibleNames, pressCheckbox, pressTab } from '../support';
import { HISTORIES } from './histories';

const TABS = ['Explore', 'Favourites', 'Plan', 'Grocery', 'Me'];
// The second recipe is no favourite in either history.
const HEART_NAME = `Favourite: ${catalogue.recipes[1].titles.en}`;

async function mountAllTabs(visibleTab: string): Promise<void> {
  for (const tab of [...TABS, visibleTab]) await pressTab(tab);
}

function getComponentName({ type }: ReactTestInstance): string {
  return typeof type === 'string' ? type : (type.displayName ?? type.name);
}

/**
 * Names the components at which a render starts during `action`. A render gives each child new
 * props, so those are the components that keep their own props while a child does not.
 */
async function listRenderRoots(action: () => Promise<void>): Promise<string[]> {
  const listNodes = () => screen.UNSAFE_root.findAll(() => true);
  const previousProps = new Map(listNodes().map(node => [node, node.props]));
  await action();

  const hasNewProps = (node: ReactTestInstance | string): boolean =>
    typeof node !== 'string' && previousProps.get(node) !== node.props;
  const isRendered = (node: ReactTestInstance): boolean => node.children.some(hasNewProps);
  const hasRenderedAncestor = ({ parent }: ReactTestInstance): boolean =>
    parent !== null && (isRendered(parent) || hasRenderedAncestor(parent));
  return listNodes()
    .filter(node => isRendered(node) && !hasRenderedAncestor(node))
    .map(getComponentName);
}

describe.each(HISTORIES)('with $history', ({ buildData }) => {
  test('A grocery tick renders 3 components: its row, its aisle counter and the summary', async () => {
    await launchApp(buildData());
    await mountAllTabs('Grocery');
    const [rowName] = listAccessibleNames('checkbox');

    const renderRoots = await listRenderRoots(() => pressCheckbox(rowName));

    expect(renderRoots).toEqual(['GrocerySummary', 'AisleHeader', 'IngredientRow']);
  });

  test('A heart renders 1 component: that heart', async () => {
    await launchApp(buildData());
    await mountAllTabs('Explore');

    const renderRoots = await listRenderRoots(() => pressCheckbox(HEART_NAME));

    expect(renderRoots).toEqual(['CornerHeart']);
  });
});
