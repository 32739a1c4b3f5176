import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/Button';
import type { Step } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { classes } from '@/lib/theme/classes';

interface ArrowsProps {
  previous: Step;
  next: Step;
  /** Without the card round them. */
  plain?: boolean;
}

export function Arrows({ previous, next, plain }: ArrowsProps) {
  return (
    <View className={classes('flex-row items-center', !plain && 'rounded-lg border border-hairline bg-card')}>
      <IconButton icon="chevron-back-outline" {...previous} />
      {!plain && <View className="h-5 w-px bg-hairline" />}
      <IconButton icon="chevron-forward-outline" {...next} />
    </View>
  );
}

export interface HeaderProps {
  /** A string, or a node that holds its own heading, such as Home's mark. With null there is no header. */
  title: ReactNode;
  subtitle?: string;
  arrows?: ArrowsProps;
  /** The header's one action. */
  action?: ReactNode;
  onBack?: () => void;
}

/** Where large text leaves the title too little room, the arrows and the action move under it. */
export function Header({ title, subtitle, arrows, action, onBack }: HeaderProps) {
  const t = useStrings(commonStrings);
  return (
    <View
      className={classes(
        'min-h-14 flex-row items-center justify-end gap-x-1 px-1.5 py-1 lg:mt-3',
        arrows && 'flex-wrap content-center',
        arrows && !action && 'pr-4',
      )}
    >
      {onBack && <IconButton label={t.back} icon="arrow-back-outline" onPress={onBack} />}
      {typeof title === 'string' ? (
        <View className={classes('flex-1 pt-0.5', arrows && 'min-w-[7.5rem]', !onBack && 'pl-3')}>
          <Text
            variant={!onBack ? 'screen' : subtitle ? 'heading' : 'title'}
            level={1}
            aria-live={arrows && 'polite'}
          >
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" tone="soft">
              {subtitle}
            </Text>
          )}
        </View>
      ) : (
        title
      )}
      {arrows && <Arrows {...arrows} />}
      {action}
    </View>
  );
}

/** Back and the action, lying on a hero that holds the screen's heading itself. */
export function HeroHeader({ action, onBack }: Pick<HeaderProps, 'action' | 'onBack'>) {
  const t = useStrings(commonStrings);
  return (
    <View className="absolute inset-x-1.5 top-1 z-10 flex-row justify-between">
      <IconButton variant="quiet-on-hero" label={t.back} icon="arrow-back-outline" onPress={onBack} />
      {action}
    </View>
  );
}
