import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { classes } from '@/lib/theme/classes';
import { useEnlarged } from '@/lib/theme/text-size';
import { useColours } from '@/lib/theme/use-theme';
import { IconButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';
import { useAnnouncement } from './use-announcement';
import { View } from './View';

const BOX = 'min-h-11 rounded-lg border border-outline bg-card px-3 py-2';

type InputProps = TextInputProps & { label: string; ref?: Ref<TextInput> };

function Input({ label, className, ...props }: InputProps) {
  const colours = useColours();
  const sized = useEnlarged({
    className: classes(BOX, 'w-full font-normal text-heading text-ink', className),
    ...props,
  });
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colours.soft}
      cursorColor={colours.brand}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      {...sized}
    />
  );
}

/** A text input under its label, with its hint or error beneath. */
export function Field({
  error,
  hint,
  className,
  inputClassName,
  ...props
}: InputProps & { error?: string; hint?: string; inputClassName?: string }) {
  useAnnouncement(error);
  return (
    <View className={classes('gap-1', className)}>
      <Text variant="link" tone="soft">
        {props.label}
      </Text>
      <Input aria-invalid={!!error} className={classes(error && 'border-red', inputClassName)} {...props} />
      {!!(error || hint) && (
        <Text variant="caption" tone={error ? 'red' : 'soft'} role={error ? 'alert' : undefined}>
          {error || hint}
        </Text>
      )}
    </View>
  );
}

/** Its placeholder is our own text, since the system's is cut off where it should wrap. */
export function SearchField({
  placeholder,
  ...props
}: InputProps & { value: string; onChangeText(text: string): void }) {
  const t = useStrings(commonStrings);
  return (
    <View className="justify-center">
      <Input
        role="searchbox"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={80}
        className="absolute inset-0 h-full pl-10 pr-11"
        {...props}
      />
      <View aria-hidden className="pointer-events-none min-h-11 flex-row items-center py-2 pl-px pr-3">
        <View className="w-10 items-center">
          <Icon name="search-outline" tone="soft" />
        </View>
        <Text tone="soft" className={classes('shrink text-heading', props.value !== '' && 'opacity-0')}>
          {placeholder ?? props.label}
        </Text>
      </View>
      {props.value !== '' && (
        <IconButton
          label={t.clear}
          icon="close-outline"
          className="absolute right-0"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

interface PickerFieldProps {
  label: string;
  value: string;
  icon?: IconName;
  className?: string;
  onPress(): void;
}

/** Looks like a field, and opens a sheet. */
export function PickerField({
  label,
  value,
  icon = 'chevron-down-outline',
  className,
  onPress,
}: PickerFieldProps) {
  return (
    <View className={classes('gap-1', className)}>
      <Text variant="link" tone="soft" aria-hidden>
        {label}
      </Text>
      <Touch
        aria-label={`${label}: ${value}`}
        onPress={onPress}
        className={classes(BOX, 'flex-row items-center justify-between gap-1')}
      >
        <Text variant="row" className="shrink pt-0.5">
          {value}
        </Text>
        <Icon name={icon} tone="soft" size={16} />
      </Touch>
    </View>
  );
}
