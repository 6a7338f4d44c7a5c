import { Errata, loadYoga } from 'yoga-layout/load';
import { getActiveLayer } from '../elements';
import { listFrameFaults } from './comparison';
import { applyStyles } from './styles';
import { createMeasurementArea, setUpMeasurement } from './textMeasurement';
import { buildViewTree, isContainer, listRootElements, listViews } from './viewTree';
import type { NodeFactory, View } from './viewTree';

let nodeFactory: NodeFactory | undefined;

async function loadNodeFactory(): Promise<NodeFactory> {
  const yoga = await loadYoga();
  const config = yoga.Config.create();
  // React Native's default, in YogaLayoutableShadowNode::layoutTree.
  config.setErrata(Errata.All);
  // Disables rounding to device pixels, which the browser's layout does not have either.
  config.setPointScaleFactor(0);
  return () => yoga.Node.create(config);
}

function calculateLayout(root: View, createNode: NodeFactory): void {
  const views = listViews(root);
  applyStyles(views);
  const area = createMeasurementArea();
  for (const view of views) {
    if (!isContainer(view.element)) setUpMeasurement(view, area, createNode);
  }
  root.node.calculateLayout(root.element.clientWidth, root.element.clientHeight);
  area.remove();
}

/** Lays out the active layer with Yoga, as a phone does, and compares the result with CSS. */
export async function findYogaFaults(): Promise<string[]> {
  const createNode = (nodeFactory ??= await loadNodeFactory());
  return listRootElements(getActiveLayer()).flatMap(element => {
    const root = buildViewTree(element, createNode);
    calculateLayout(root, createNode);
    const faults = listFrameFaults(root);
    root.node.freeRecursive();
    return faults;
  });
}
