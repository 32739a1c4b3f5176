import type { TextInputProps } from 'react-native';
import type { Era } from '@/core/dates/types';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { Field } from '../Field';

export function TypedDateField({ era, ...props }: TextInputProps & { era: Era; error?: string }) {
  const t = useStrings(commonStrings);
  return (
    <Field
      label={t.typeDate}
      hint={t.dateExample[era]}
      maxLength={80}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      {...props}
    />
  );
}
