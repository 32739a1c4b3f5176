import { router } from 'expo-router';
import { IconButton } from '@/components/ui/Button';
import type { Ceremony } from '@/core/almanac/muhurat/types';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';

interface ExportButtonProps {
  list: 'holidays' | 'festivals' | 'muhurats';
  year: number;
  ceremony?: Ceremony;
  /** The id of the group whose holidays are shown. */
  scope?: string;
}

/** A header's action that opens Print and export on the list being shown. */
export function ExportButton({ list, year, ceremony, scope }: ExportButtonProps) {
  const { screens } = useStrings(commonStrings);
  const filter = (ceremony ? `&ceremony=${ceremony}` : '') + (scope ? `&scope=${scope}` : '');
  const link = `/print?what=${list}&year=${year}${filter}`;
  return <IconButton label={screens.print} icon="download-outline" onPress={() => router.navigate(link)} />;
}
