import type * as YogaModule from 'yoga-layout';

export type Yoga = typeof YogaModule;
type Setter = (node: YogaModule.Node, value: never) => void;

const EDGES = ['Top', 'Right', 'Bottom', 'Left', 'Start', 'End', 'Horizontal', 'Vertical', 'All'] as const;

/** "space-between" is SpaceBetween among Yoga's constants. */
function constant<T extends object>(choices: T, css: string): T[keyof T] {
  const name = Object.keys(choices).find((key) => key.toLowerCase() === css.replaceAll('-', ''));
  if (!name) throw new Error(`Yoga has no "${css}".`);
  return choices[name as keyof T];
}

/** How each of React Native's layout styles is told to Yoga. */
export function styleSetters(yoga: Yoga): Record<string, Setter> {
  const setters: Record<string, Setter> = {
    width: (node, value) => node.setWidth(value),
    height: (node, value) => node.setHeight(value),
    minWidth: (node, value) => node.setMinWidth(value),
    minHeight: (node, value) => node.setMinHeight(value),
    maxWidth: (node, value) => value !== 'none' && node.setMaxWidth(value),
    maxHeight: (node, value) => node.setMaxHeight(value),
    aspectRatio: (node, value) => node.setAspectRatio(value),
    flex: (node, value) => node.setFlex(value),
    flexGrow: (node, value) => node.setFlexGrow(value),
    flexShrink: (node, value) => node.setFlexShrink(value),
    flexBasis: (node, value) => node.setFlexBasis(value),
    gap: (node, value) => node.setGap(yoga.Gutter.All, value),
    rowGap: (node, value) => node.setGap(yoga.Gutter.Row, value),
    columnGap: (node, value) => node.setGap(yoga.Gutter.Column, value),
    flexDirection: (node, value) => node.setFlexDirection(constant(yoga.FlexDirection, value)),
    flexWrap: (node, value) => node.setFlexWrap(constant(yoga.Wrap, value)),
    alignItems: (node, value) => node.setAlignItems(constant(yoga.Align, value)),
    alignSelf: (node, value) => node.setAlignSelf(constant(yoga.Align, value)),
    alignContent: (node, value) => node.setAlignContent(constant(yoga.Align, value)),
    justifyContent: (node, value) => node.setJustifyContent(constant(yoga.Justify, value)),
    position: (node, value) => node.setPositionType(constant(yoga.PositionType, value)),
    overflow: (node, value) => node.setOverflow(constant(yoga.Overflow, value)),
    display: (node, value) => node.setDisplay(constant(yoga.Display, value)),
  };
  for (const name of EDGES) {
    const edge = yoga.Edge[name];
    const side = name === 'All' ? '' : name;
    setters[`margin${side}`] = (node, value) => node.setMargin(edge, value);
    setters[`padding${side}`] = (node, value) => node.setPadding(edge, value);
    setters[`border${side}Width`] = (node, value) => node.setBorder(edge, value);
    // A scroller's `horizontal` is no position.
    if (name === 'Horizontal' || name === 'Vertical') continue;
    setters[side.toLowerCase() || 'inset'] = (node, value) => node.setPosition(edge, value);
  }
  return setters;
}
