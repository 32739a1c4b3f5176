import { clsx, type ClassValue } from 'clsx';
import { createTailwindMerge, validators } from 'tailwind-merge';
import typeScale from './type-scale.json';

const { isAny, isNumber, isArbitraryLength } = validators;
const SIDES = ['x', 'y', 't', 'r', 'b', 'l'];
const WIDTH = ['', isNumber, isArbitraryLength];
const sidesOf = (name: string) => SIDES.map((side) => name + side);

/** Any class that begins with one of these sets the same thing. */
const PREFIXES = [
  ...'w h min-w min-h max-w max-h gap gap-x gap-y basis items justify self content'.split(' '),
  ...'top right bottom left z bg font opacity overflow rounded-t rounded-b p m'.split(' '),
  ...sidesOf('p'),
  ...sidesOf('m'),
];

const groups = (names: string[], values: (string | typeof isNumber)[]) =>
  Object.fromEntries(names.map((name) => [name, [{ [name]: values }]]));

/** `p` sets all that `px` does, and `px` all that `pl` does. */
const covering = (whole: string, side = whole) => ({
  [whole]: sidesOf(side),
  [`${side}x`]: [`${side}l`, `${side}r`],
  [`${side}y`]: [`${side}t`, `${side}b`],
});

/** Only the kinds of class that the app has. The library's table of all Tailwind is slow to build. */
const merge = createTailwindMerge(() => ({
  cacheSize: 500,
  separator: ':',
  theme: {},
  classGroups: {
    ...groups(PREFIXES, [isAny]),
    ...groups(['rounded', 'grow', 'shrink'], ['', isAny]),
    ...groups(['border', ...sidesOf('border-')], WIDTH),
    'border-style': [{ border: ['solid', 'dashed'] }],
    'border-colour': [{ border: [isAny] }],
    'flex-direction': [{ flex: ['row', 'col', 'row-reverse', 'col-reverse'] }],
    'flex-wrap': [{ flex: ['wrap', 'nowrap'] }],
    flex: [{ flex: [isAny] }],
    'text-size': [{ text: [...Object.keys(typeScale), isArbitraryLength] }],
    'text-align': [{ text: ['left', 'center', 'right'] }],
    'text-colour': [{ text: [isAny] }],
    ...groups(['inset', 'inset-x', 'inset-y'], [isAny]),
  },
  conflictingClassGroups: {
    ...covering('p'),
    ...covering('m'),
    ...covering('border', 'border-'),
    border: ['border-t', 'border-r', 'border-b', 'border-l'],
    gap: ['gap-x', 'gap-y'],
    rounded: ['rounded-t', 'rounded-b'],
    flex: ['basis', 'grow', 'shrink'],
    inset: ['inset-x', 'inset-y', 'top', 'right', 'bottom', 'left'],
    'inset-x': ['left', 'right'],
    'inset-y': ['top', 'bottom'],
  },
  conflictingClassGroupModifiers: {},
}));

/** Joins class names; of two that set the same thing, the later wins. */
export const classes = (...values: ClassValue[]) => merge(clsx(values));
