import Ionicons from '@expo/vector-icons/Ionicons';
import { useColours, type ColourRole } from '@/lib/theme/use-theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decoration only: the control around it carries the label. */
export function Icon({
  name,
  tone = 'ink',
  size = 20,
}: {
  name: IconName;
  tone?: ColourRole;
  size?: number;
}) {
  return <Ionicons name={name} size={size} color={useColours()[tone]} aria-hidden />;
}
