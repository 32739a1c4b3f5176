import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';
import typeScale from './type-scale.json';

const merge = extendTailwindMerge({
  override: { classGroups: { 'font-size': [{ text: Object.keys(typeScale) }] } },
});

/** Joins class names; of two that set the same thing, the later wins. */
export const classes = (...values: ClassValue[]) => merge(clsx(values));
