import type { Device } from './device';

/** A native view as React asks for it. Styles arrive flattened among its props. */
export interface NativeView {
  tag: number;
  type: string;
  props: Record<string, unknown>;
  children: NativeView[];
  /** React's own handle, to which events go. */
  fiber: unknown;
}

type Props = NativeView['props'];

const PRIORITY = { usual: 0, discrete: 1, continuous: 2, idle: 3 };

/** Stands in for the C++ half of React Native's renderer, and keeps the tree that was last committed. */
export function createFabric({ thread, options: { screen, insets } }: Device) {
  let roots: NativeView[] = [];
  let priority = PRIORITY.usual;
  let dispatch: ((fiber: unknown, type: string, event: object) => void) | undefined;

  function send(view: NativeView, type: string, event: object) {
    thread.post(() => {
      priority = PRIORITY.discrete;
      dispatch?.(view.fiber, type, { target: view.tag, ...event });
      priority = PRIORITY.usual;
    });
  }

  const withProps = (view: NativeView, changes: Props) => ({ ...view, props: { ...view.props, ...changes } });
  const ignore = () => {};

  const manager = {
    createNode(tag: number, type: string, _surface: number, props: Props | null, fiber: unknown) {
      const view: NativeView = { tag, type, props: props ?? {}, children: [], fiber };
      // It draws nothing until it has been told its insets.
      if (type === 'RNCSafeAreaProvider')
        send(view, 'topInsetsChange', {
          insets,
          frame: { x: 0, y: 0, width: screen.width, height: screen.height },
        });
      return view;
    },
    cloneNodeWithNewProps: withProps,
    cloneNodeWithNewChildren: (view: NativeView) => ({ ...view, children: [] }),
    cloneNodeWithNewChildrenAndProps: (view: NativeView, changes: Props) => ({
      ...withProps(view, changes),
      children: [],
    }),
    appendChild: (parent: NativeView, child: NativeView) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set: NativeView[], child: NativeView) => set.push(child),
    completeRoot: (_surface: number, set: NativeView[]) => (roots = set),
    registerEventHandler: (handler: typeof dispatch) => (dispatch = handler),
    unstable_DefaultEventPriority: PRIORITY.usual,
    unstable_DiscreteEventPriority: PRIORITY.discrete,
    unstable_ContinuousEventPriority: PRIORITY.continuous,
    unstable_IdleEventPriority: PRIORITY.idle,
    unstable_getCurrentEventPriority: () => priority,
    configureNextLayoutAnimation: ignore,
    dispatchCommand: ignore,
    findShadowNodeByTag_DEPRECATED: ignore,
    measure: ignore,
    measureInWindow: ignore,
    measureLayout: ignore,
    sendAccessibilityEvent: ignore,
    setIsJSResponder: ignore,
    setNativeProps: ignore,
  };

  return { manager, send, roots: () => roots };
}
