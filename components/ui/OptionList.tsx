import { FlatList, type FlatListProps } from 'react-native';
import { View } from './View';

/** A long list of OptionRows under a search field, in a tall sheet. */
export function OptionList<T>({ label, ...list }: FlatListProps<T> & { label: string }) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="shrink overflow-hidden rounded-xl border border-hairline bg-card"
    >
      <FlatList keyboardShouldPersistTaps="handled" windowSize={5} {...list} />
    </View>
  );
}
