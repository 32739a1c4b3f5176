import { router } from 'expo-router';
import { Row } from '@/components/ui/Rows';
import { useStrings } from '@/lib/i18n/use-i18n';
import { ringingStrings } from '@/lib/ringing/strings';

/** The way to "Make sure reminders ring". */
export function RingingRow({ afterMiss }: { afterMiss?: boolean }) {
  const t = useStrings(ringingStrings);
  return (
    <Row
      icon="notifications-outline"
      title={afterMiss ? t.noAlert : t.title}
      detail={afterMiss ? t.title : t.hint}
      onPress={() => router.navigate('/ringing')}
    />
  );
}
