import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { View } from './View';

/** A group of choices under a label like a field's. The group names itself for screen readers. */
export function Labelled({ label, hint, children }: { label: string; hint?: string; children: ReactNode }) {
  return (
    <View className="gap-1">
      <Text variant="link" tone="soft" aria-hidden>
        {label}
      </Text>
      {children}
      {!!hint && (
        <Text variant="caption" tone="soft">
          {hint}
        </Text>
      )}
    </View>
  );
}
