import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

const merge = extendTailwindMerge({
  override: {
    classGroups: {
      'font-size': [
        {
          text: [
            'date',
            'date-en',
            'hero',
            'result',
            'screen',
            'title',
            'heading',
            'row',
            'body',
            'link',
            'caption',
            'small',
            'numeral',
            'numeral-wide',
            'cell',
          ],
        },
      ],
    },
  },
});

/** Joins class names; of two that set the same thing, the later wins. */
export const classes = (...values: ClassValue[]) => merge(clsx(values));
