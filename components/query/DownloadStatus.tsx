import { EmptyState, Notice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { wallClock } from '@/core/dates/zone';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { copyStrings, downloadStrings } from '@/lib/query/strings';
import type { Downloaded } from '@/lib/query/use-download';

/** Goes with a saved copy: when it was fetched, and why there is no newer one. Being offline is no error. */
export function LastUpdated({ download }: { download: Downloaded<unknown> }) {
  const { copy, problem, refresh } = download;
  const { retry } = useStrings(commonStrings);
  const causes = useStrings(downloadStrings);
  const t = useStrings(copyStrings);
  const f = useFormat();
  if (!copy) return null;

  const { day, minute } = wallClock(copy.fetchedAt, f.zone);
  const updated = t.lastUpdated(`${f.bs(day)}, ${f.clockOnDate(minute)}`);
  return (
    <View className="gap-2">
      <Text variant="caption" tone="soft">
        {problem === 'offline' ? `${updated} · ${t.offline}` : updated}
      </Text>
      {problem && problem !== 'offline' && (
        <Notice error message={causes[problem]} action={{ label: retry, onPress: refresh }} />
      )}
    </View>
  );
}

/** Stands in place of content that has never been downloaded. Any cause but being offline comes first. */
export function NotDownloaded({ download, message }: { download: Downloaded<unknown>; message: string }) {
  const { problem, refresh } = download;
  const { retry } = useStrings(commonStrings);
  const causes = useStrings(downloadStrings);
  const t = useStrings(copyStrings);
  return (
    <View>
      {problem && problem !== 'offline' && (
        <Notice
          error
          message={problem === 'refused' ? `${causes.refused} ${t.notYourConnection}` : causes[problem]}
        />
      )}
      <EmptyState
        icon="cloud-offline-outline"
        message={message}
        action={{ label: retry, onPress: refresh }}
      />
    </View>
  );
}
