import { View } from '@/components/ui/View';

/** A dark disc in a ring of light, for a grid's cell or its legend. */
export const EclipseMark = ({ size = 11 }: { size?: number }) => (
  <View className="rounded-full border-2 border-gold bg-night" style={{ width: size, height: size }} />
);
