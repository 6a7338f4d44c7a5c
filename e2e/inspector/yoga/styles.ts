import {
  Align,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout/load';
import type { Node as YogaNode } from 'yoga-layout/load';
import { isScrollable } from '../elements';
import { isContainer } from './viewTree';
import type { View } from './viewTree';

type Length = number | `${number}%` | undefined;

const EDGES = { top: Edge.Top, right: Edge.Right, bottom: Edge.Bottom, left: Edge.Left };

// Each table maps a computed CSS value to Yoga's. `normal` is the initial value in CSS.
const FLEX_DIRECTIONS = {
  column: FlexDirection.Column,
  'column-reverse': FlexDirection.ColumnReverse,
  row: FlexDirection.Row,
  'row-reverse': FlexDirection.RowReverse,
};
const WRAPS = { nowrap: Wrap.NoWrap, wrap: Wrap.Wrap, 'wrap-reverse': Wrap.WrapReverse };
const JUSTIFICATIONS = {
  normal: Justify.FlexStart,
  'flex-start': Justify.FlexStart,
  center: Justify.Center,
  'flex-end': Justify.FlexEnd,
  'space-between': Justify.SpaceBetween,
  'space-around': Justify.SpaceAround,
  'space-evenly': Justify.SpaceEvenly,
};
const ALIGNMENTS = {
  auto: Align.Auto,
  normal: Align.Stretch,
  stretch: Align.Stretch,
  baseline: Align.Baseline,
  'flex-start': Align.FlexStart,
  center: Align.Center,
  'flex-end': Align.FlexEnd,
  'space-between': Align.SpaceBetween,
  'space-around': Align.SpaceAround,
  'space-evenly': Align.SpaceEvenly,
};

/** Unlike `getComputedStyle`, a style map keeps `auto` and percentages unresolved. */
function readValue(style: StylePropertyMapReadOnly, property: string): string {
  return style.get(property)?.toString() ?? '';
}

/** Returns undefined for a keyword, such as `auto` or `none`. */
function readLength(style: StylePropertyMapReadOnly, property: string): Length {
  const length = style.get(property);
  if (!(length instanceof CSSUnitValue)) return undefined;
  return length.unit === 'percent' ? `${length.value}%` : length.value;
}

function readEnum<Value>(
  style: StylePropertyMapReadOnly,
  property: string,
  valuesByKeyword: Record<string, Value>,
): Value {
  const keyword = readValue(style, property);
  if (keyword in valuesByKeyword) return valuesByKeyword[keyword];
  throw new Error(`The Yoga detector does not support "${property}: ${keyword}"`);
}

function isScrollView(style: StylePropertyMapReadOnly): boolean {
  return ['overflow-x', 'overflow-y'].some(property => isScrollable(readValue(style, property)));
}

function applyFlex(node: YogaNode, style: StylePropertyMapReadOnly): void {
  const flexBasis = readLength(style, 'flex-basis');
  const flexGrow = Number(readValue(style, 'flex-grow'));
  if (flexBasis === '0%') {
    // The app gave `flex: n`, which CSS expands to `n 1 0%`, and Yoga to `n 0 0`.
    node.setFlex(flexGrow);
    // React Native's base style for a ScrollView sets `flexShrink` explicitly.
    if (isScrollView(style)) node.setFlexShrink(1);
  } else {
    node.setFlexBasis(flexBasis);
    node.setFlexGrow(flexGrow);
    node.setFlexShrink(Number(readValue(style, 'flex-shrink')));
  }
}

function applySize(node: YogaNode, style: StylePropertyMapReadOnly): void {
  node.setWidth(readLength(style, 'width'));
  node.setHeight(readLength(style, 'height'));
  // react-native-web gives every View a minimum of 0, where React Native sets none.
  node.setMinWidth(readLength(style, 'min-width') || undefined);
  node.setMinHeight(readLength(style, 'min-height') || undefined);
  node.setMaxWidth(readLength(style, 'max-width'));
  node.setMaxHeight(readLength(style, 'max-height'));
  const [width, height] = readValue(style, 'aspect-ratio').split('/').map(Number);
  if (height) node.setAspectRatio(width / height);
}

function applyEdges(node: YogaNode, style: StylePropertyMapReadOnly): void {
  const isAbsolute = ['absolute', 'fixed'].includes(readValue(style, 'position'));
  node.setPositionType(isAbsolute ? PositionType.Absolute : PositionType.Relative);
  for (const [side, edge] of Object.entries(EDGES)) {
    node.setPosition(edge, readLength(style, side));
    node.setMargin(edge, readLength(style, `margin-${side}`) ?? 'auto');
    node.setPadding(edge, readLength(style, `padding-${side}`));
    if (readValue(style, `border-${side}-style`) !== 'none')
      node.setBorder(edge, parseFloat(readValue(style, `border-${side}-width`)));
  }
}

function applyContainerStyle(node: YogaNode, style: StylePropertyMapReadOnly): void {
  node.setFlexDirection(readEnum(style, 'flex-direction', FLEX_DIRECTIONS));
  node.setFlexWrap(readEnum(style, 'flex-wrap', WRAPS));
  node.setJustifyContent(readEnum(style, 'justify-content', JUSTIFICATIONS));
  node.setAlignItems(readEnum(style, 'align-items', ALIGNMENTS));
  node.setAlignContent(readEnum(style, 'align-content', ALIGNMENTS));
  node.setGap(Gutter.Row, readLength(style, 'row-gap'));
  node.setGap(Gutter.Column, readLength(style, 'column-gap'));
  if (isScrollView(style)) node.setOverflow(Overflow.Scroll);
}

/** Gives the Yoga node of each of `views` the styles that React Native would have received. */
export function applyStyles(views: View[]): void {
  // A Text or TextInput without `flexShrink` computes to 1, as if the app had set it. This rule
  // yields to the app's own. Nothing below triggers a reflow, so scroll offsets stay as they are.
  const yogaDefaults = new CSSStyleSheet();
  yogaDefaults.replaceSync('* { flex-shrink: 0 }');
  document.adoptedStyleSheets.push(yogaDefaults);
  for (const { element, node } of views) {
    const style = element.computedStyleMap();
    applyFlex(node, style);
    applySize(node, style);
    applyEdges(node, style);
    if (isContainer(element)) applyContainerStyle(node, style);
    node.setAlignSelf(readEnum(style, 'align-self', ALIGNMENTS));
  }
  document.adoptedStyleSheets.pop();
}
