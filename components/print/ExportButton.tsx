import { router } from 'expo-router';
import { IconButton } from '@/components/ui/Button';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';

interface ExportButtonProps {
  list: 'holidays' | 'festivals';
  year: number;
  /** The id of the group whose holidays are shown. */
  scope?: string;
}

/** A header's action that opens Print and export on the list being shown. */
export function ExportButton({ list, year, scope }: ExportButtonProps) {
  const { screens } = useStrings(commonStrings);
  const filter = scope ? `&scope=${scope}` : '';
  const link = `/print?what=${list}&year=${year}${filter}`;
  return <IconButton label={screens.print} icon="download-outline" onPress={() => router.navigate(link)} />;
}
