import { Platform, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { classes } from '@/lib/theme/classes';
import { useEnlarged } from '@/lib/theme/text-size';
import { useStyled } from '@/lib/theme/use-styled';
import { FittedText } from './FittedText';

const VARIANTS = {
  date: 'text-date font-bold',
  'date-en': 'text-date-en font-bold',
  hero: 'text-hero font-bold',
  result: 'text-result font-bold',
  screen: 'text-screen font-bold',
  title: 'text-title font-bold',
  heading: 'text-heading font-bold',
  row: 'text-row font-semibold',
  body: 'text-body font-normal',
  label: 'text-body font-semibold',
  link: 'text-link font-semibold',
  caption: 'text-caption font-normal',
  small: 'text-small font-normal',
  numeral: 'text-numeral font-bold',
  cell: 'text-cell font-normal',
};

const TONES = {
  ink: 'text-ink',
  soft: 'text-soft',
  brand: 'text-brand',
  saffron: 'text-saffron',
  red: 'text-red',
  'on-brand': 'text-on-brand',
  white: 'text-white',
  gold: 'text-gold',
  night: 'text-night',
  'hero-soft': 'text-hero-soft',
  'hero-red': 'text-hero-red',
};

export type Tone = keyof typeof TONES;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  /** Makes it a heading of that level for screen readers. */
  level?: 1 | 2 | 3;
  /** Shrinks to one line on a phone, which would otherwise break a word that is too wide. */
  fit?: boolean;
}

/** All the app's text. It follows the chosen text size, to at most 1.2× in the grid and tab bar. */
export function Text({ variant = 'body', tone = 'ink', level, fit, className, ...props }: TextProps) {
  const sized = useEnlarged<NativeTextProps>({
    maxFontSizeMultiplier: variant === 'cell' || variant === 'numeral' ? 1.2 : undefined,
    className: classes('max-w-full', VARIANTS[variant], TONES[tone], className),
    ...(level && { role: 'heading', 'aria-level': level }),
    ...props,
  });
  const flowing = useStyled(NativeText, sized);
  return fit && Platform.OS !== 'web' ? <FittedText {...sized} /> : flowing;
}
