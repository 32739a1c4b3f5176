import type { Node } from 'yoga-layout';
import type { DeviceOptions } from '../native/device';
import type { NativeView } from '../native/fabric';
import { flatten, inSight, isField, isModal, isParagraph, isUndrawn, labelOf, textOf } from '../views';
import { styleSetters } from './styles';
import { loadShaper, wrap, type Word } from './text';

interface Box {
  view: NativeView;
  node: Node;
  words?: Word[];
  children: Box[];
}

/** Rounding to pixels moves each of two edges by up to half a point. */
const SLACK = 1;

/** The share of the window that is left between a page's gutters. */
const FULL_LINE = 0.8;

const SWITCH = { width: 51, height: 31 };

/** On Android, FittedText listens for its lines, and shrinks to one as soon as it wraps. */
const linesAllowed = ({ props }: NativeView) =>
  props.onTextLayout ? 1 : Number(props.numberOfLines) || Infinity;
const scaleOf = ({ props }: NativeView) =>
  Array.isArray(props.transform) ? props.transform.reduce<number>((all, { scale = 1 }) => all * scale, 1) : 1;
const nameOf = (view: NativeView) => `"${labelOf(view).replaceAll('\n', ' ').slice(0, 50) || view.type}"`;

/** The children that take part in a view's layout. A sheet has a window of its own. */
function laidOutIn(view: NativeView): NativeView[] {
  if (view.type.startsWith('RNSVG')) return [];
  return view.children
    .filter((child) => !isModal(child))
    .flatMap((child) => (child.props.display === 'contents' ? laidOutIn(child) : child));
}

/** Gives a function that lays a tree out with Yoga, as React Native does, and lists what does not fit. */
export async function loadOverflowFinder() {
  const [yoga, wordsOf] = await Promise.all([import('yoga-layout'), loadShaper()]);
  const { Left, Right, Top, Bottom } = yoga.Edge;
  const setters = styleSetters(yoga);
  const config = yoga.default.Config.create();
  config.setErrata(yoga.Errata.All);

  function build(view: NativeView, screen: DeviceOptions['screen']): Box {
    const node = yoga.default.Node.create(config);
    for (const [style, value] of Object.entries(view.props))
      if (value !== null && value !== undefined) setters[style]?.(node, value as never);

    if (isParagraph(view) || isField(view)) {
      const words = wordsOf(view, screen.fontScale);
      const toPixel = (points: number) => Math.ceil(points * screen.scale - 1e-4) / screen.scale;
      node.setMeasureFunc((room, mode) => {
        const size = wrap(words, mode === yoga.MeasureMode.Undefined ? Infinity : room, linesAllowed(view));
        return { width: toPixel(size.width), height: toPixel(size.height) };
      });
      return { view, node, words, children: [] };
    }
    if (view.type.endsWith('Switch')) node.setMeasureFunc(() => SWITCH);
    const children = laidOutIn(view).map((child) => build(child, screen));
    children.forEach((child, index) => node.insertChild(child.node, index));
    return { view, node, children };
  }

  function* textFaults({ view, node }: Box, words: Word[], windowWidth: number) {
    const rim = (edge: typeof Left | typeof Right) =>
      node.getComputedPadding(edge) + node.getComputedBorder(edge);
    const room = node.getComputedWidth() - rim(Left) - rim(Right) + SLACK;
    // Text with a limit on its lines shrinks, or ends in an ellipsis, by design.
    const broken = linesAllowed(view) === Infinity && words.find((word) => word.width > room);
    // A Sanskrit compound can be longer than a whole line of the page, and no layout mends that.
    if (broken && room < FULL_LINE * windowWidth)
      yield `${nameOf(view)} breaks inside "${broken.text.trim()}"`;
    const lost = wrap(words, room, linesAllowed(view)).height - node.getComputedHeight();
    if (lost > SLACK) yield `${nameOf(view)} is cut short by ${Math.round(lost)}`;
  }

  function* spillFaults({ view, node }: Box, parent: Box) {
    const isCroppedArt = parent.view.props.overflow === 'hidden' && !textOf(view);
    if (view.props.position === 'absolute' || isCroppedArt) return;
    const laidOut = node.getComputedLayout();
    const scale = scaleOf(view);
    // A preview is laid out at full size and drawn smaller. Only its drawn size must fit.
    const { left, top, width, height } =
      scale === 1
        ? laidOut
        : { left: 0, top: 0, width: laidOut.width * scale, height: laidOut.height * scale };
    // A negative margin reaches out on purpose.
    const [before = 0, after = 0, above = 0, below = 0] = [Left, Right, Top, Bottom].map((edge) =>
      Math.min(node.getComputedMargin(edge), 0),
    );
    const sideways = Math.max(before - left, left + width + after - parent.node.getComputedWidth());
    const downwards = Math.max(above - top, top + height + below - parent.node.getComputedHeight());
    const scrolls = parent.view.type.endsWith('ScrollView') && (parent.view.props.flexDirection ?? 'column');
    if (sideways > SLACK && scrolls !== 'row') yield `${nameOf(view)} is ${Math.round(sideways)} too wide`;
    if (downwards > SLACK && scrolls !== 'column')
      yield `${nameOf(view)} is ${Math.round(downwards)} too tall`;
  }

  function* faultsIn(box: Box, screen: DeviceOptions['screen'], top = 0): Generator<string> {
    if (box.words) yield* textFaults(box, box.words, screen.width);
    if (isUndrawn(box.view) && top < screen.height)
      yield `the page is left blank from ${Math.round(top)} down`;
    // Such a list scrolls itself to its place, which takes a phone.
    if (box.view.props.maintainVisibleContentPosition) top = Infinity;
    for (const child of box.children) {
      yield* spillFaults(child, box);
      yield* faultsIn(child, screen, top + child.node.getComputedTop());
    }
  }

  return function findOverflow(roots: NativeView[], screen: DeviceOptions['screen']): string[] {
    config.setPointScaleFactor(screen.scale);
    const shown = inSight(roots);
    const sheets = flatten(shown).filter(isModal);
    return [shown, ...sheets.map((sheet) => sheet.children)].flatMap((children) => {
      const window = build({ tag: 0, type: 'Window', props: {}, children, fiber: null }, screen);
      window.node.calculateLayout(screen.width, screen.height, yoga.Direction.LTR);
      const faults = [...faultsIn(window, screen)];
      window.node.freeRecursive();
      return faults;
    });
  };
}
