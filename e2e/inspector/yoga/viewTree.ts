import type { Node as YogaNode } from 'yoga-layout/load';
import { isInactiveScreen } from '../elements';

export type NodeFactory = () => YogaNode;

/** An element, paired with the Yoga node that a phone has for it. */
export interface View {
  element: Element;
  node: YogaNode;
  parent?: View;
  children: View[];
}

/** In react-native-web every View is a flex container, and no Text, TextInput or Svg is. */
export function isContainer(element: Element): boolean {
  return getComputedStyle(element).display === 'flex';
}

/** The outermost containers, which are inside the plain elements of the page or of a Modal. */
export function listRootElements(element: Element): Element[] {
  return isContainer(element) ? [element] : [...element.children].flatMap(listRootElements);
}

function listChildElements(element: Element): Element[] {
  return [...element.children].flatMap(child => {
    const { display } = getComputedStyle(child);
    if (display === 'contents') return listChildElements(child);
    return display === 'none' || isInactiveScreen(child) ? [] : child;
  });
}

export function buildViewTree(element: Element, createNode: NodeFactory): View {
  const view: View = { element, node: createNode(), children: [] };
  for (const childElement of isContainer(element) ? listChildElements(element) : []) {
    const child = buildViewTree(childElement, createNode);
    child.parent = view;
    view.node.insertChild(child.node, view.children.length);
    view.children.push(child);
  }
  return view;
}

/** `view` itself, then its descendants. */
export function listViews(view: View): View[] {
  return [view, ...view.children.flatMap(listViews)];
}
