import { ActivityIndicator } from 'react-native';
import { classes } from '@/lib/theme/classes';
import { useColours } from '@/lib/theme/use-theme';
import { Icon, type IconName } from './Icon';
import { Text, type Tone } from './Text';
import { Touch, type TouchProps } from './Touch';

const VARIANTS = {
  primary: { surface: 'border-brand bg-brand', tone: 'on-brand' },
  secondary: { surface: 'border-hairline bg-card', tone: 'brand' },
  quiet: { surface: 'border-transparent', tone: 'brand' },
  danger: { surface: 'border-red bg-red', tone: 'on-brand' },
  'quiet-danger': { surface: 'border-hairline bg-card', tone: 'red' },
  gold: { surface: 'border-gold bg-gold', tone: 'night' },
  'on-hero': { surface: 'border-hero-card bg-hero-card', tone: 'white' },
  'quiet-on-hero': { surface: 'border-transparent', tone: 'white' },
} satisfies Record<string, { surface: string; tone: Tone }>;

interface ButtonProps extends Omit<TouchProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  variant = 'secondary',
  icon,
  busy,
  disabled,
  className,
  ...props
}: ButtonProps) {
  const { surface, tone } = VARIANTS[variant];
  const colours = useColours();
  return (
    <Touch
      disabled={disabled || busy}
      aria-busy={busy}
      className={classes(
        'min-h-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-lg border px-3 py-1.5',
        surface,
        className,
      )}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colours[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={18} />
      )}
      <Text variant="label" tone={tone} className="shrink pt-0.5 text-center">
        {label}
      </Text>
    </Touch>
  );
}

/** A 44-point square. Its label is for screen readers. */
export function IconButton({
  label,
  icon,
  variant = 'quiet',
  className,
  ...props
}: Omit<ButtonProps, 'busy'> & { icon: IconName }) {
  const { surface, tone } = VARIANTS[variant];
  return (
    <Touch
      aria-label={label}
      className={classes('h-11 w-11 items-center justify-center rounded-lg border', surface, className)}
      {...props}
    >
      <Icon name={icon} tone={tone} size={22} />
    </Touch>
  );
}
