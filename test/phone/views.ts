import type { NativeView } from './native/fabric';

export const flatten = (views: NativeView[]): NativeView[] =>
  views.flatMap((view) => [view, ...flatten(view.children)]);

export const isField = ({ type }: NativeView) => type.includes('TextInput');
export const isParagraph = ({ type }: NativeView) => /^RCT(Selectable)?Text$/.test(type);
export const isModal = ({ type }: NativeView) => type.endsWith('ModalHostView');
/** Stands in for a part of a page until the first scroll. */
export const isUndrawn = ({ props }: NativeView) => props.testID === 'undrawn';
const holdsScreens = ({ type }: NativeView) => /^RNSScreen(Stack|(Navigation)?Container)$/.test(type);

export function textOf(view: NativeView): string {
  if (view.type === 'RCTRawText' || isField(view)) return String(view.props.text ?? '');
  const parts = view.children.map(textOf).filter(Boolean);
  return parts.join(view.type.endsWith('Text') ? '' : '\n');
}

/** What a screen reader calls the view. Icons are private-use characters, and have no name. */
export const labelOf = (view: NativeView) =>
  String(view.props.accessibilityLabel ?? textOf(view).replace(/\p{Co}/gu, '')).trim();

/** The tree without hidden tabs, and without the screens beneath the top one. */
export function inSight(views: NativeView[]): NativeView[] {
  return views
    .filter(({ type, props }) => props.display !== 'none' && type !== 'RNSScreenStackHeaderConfig')
    .map((view) => {
      const active = view.children.filter(({ props }) => props.activityState !== 0);
      return { ...view, children: inSight(holdsScreens(view) ? active.slice(-1) : active) };
    });
}

/** The open route's own views, without the tab bar and toasts that float over it. */
export const frontScreen = (views: NativeView[]) => flatten(inSight(views)).findLast(holdsScreens);
