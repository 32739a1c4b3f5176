import { useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { Notice } from '@/components/ui/States';
import { View } from '@/components/ui/View';
import type { WallClock } from '@/core/dates/zone';
import type { KarmakandaText } from '@/core/karmakanda/open';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { loadRoman } from '@/lib/karmakanda/load-roman';
import { usePreference, usePreferences, useRoman } from '@/lib/karmakanda/preferences';
import { indexOfRow, rowsOf } from '@/lib/karmakanda/rows';
import { karmakandaStrings } from '@/lib/karmakanda/strings';
import { useServices } from '@/lib/runtime/runtime';
import { ContentsSheet } from './ContentsSheet';
import { ReaderBar } from './ReaderBar';
import { ReaderList } from './ReaderList';
import { ReadingContext } from './reading';
import { SankalpaSheet } from './SankalpaSheet';

export function Reader({ text }: { text: KarmakandaText }) {
  const t = useStrings(karmakandaStrings);
  const common = useStrings(commonStrings);
  const { system } = useServices();
  const { store, update } = usePreferences();
  const size = usePreference('size');
  const wantsRoman = useRoman();
  const roman = useQuery({
    queryKey: ['karmakanda', 'roman'],
    queryFn: loadRoman,
    enabled: wantsRoman,
    staleTime: Infinity,
  });
  const toRoman = wantsRoman ? roman.data?.toRoman : undefined;
  const [sheet, setSheet] = useState<'contents' | 'sankalpa'>();
  const [sankalpaTime, setSankalpaTime] = useState<WallClock>();
  const [departed, setDeparted] = useState(0);
  const [jumps, setJumps] = useState(0);
  const rows = useMemo(() => rowsOf(text), [text]);

  useFocusEffect(useCallback(() => system.keepAwake(), [system]));

  // The bookmark is read, not subscribed to, so that scrolling redraws nothing.
  const place = indexOfRow(rows, store.getState().bookmarks[text.id]);
  const keepPlace = useCallback(
    (key: string) => {
      const { bookmarks } = store.getState();
      if ((bookmarks[text.id] ?? rows[0]?.key) !== key)
        update((saved) => ({ bookmarks: { ...saved.bookmarks, [text.id]: key } }));
    },
    [rows, store, text.id, update],
  );
  const reading = useMemo(
    () => ({
      text,
      size,
      toRoman,
      sankalpaTime,
      departed,
      setDeparted,
      editSankalpa: () => setSheet('sankalpa'),
      jumpTo(key: string) {
        keepPlace(key);
        setJumps((count) => count + 1);
      },
    }),
    [text, size, toRoman, sankalpaTime, departed, keepPlace],
  );

  // A text that was read to its end opens at its start next time.
  useEffect(
    () => () => {
      if (store.getState().bookmarks[text.id] === rows[rows.length - 1]!.key) keepPlace(rows[0]!.key);
    },
    [keepPlace, rows, store, text.id],
  );

  const closeSheet = () => setSheet(undefined);

  return (
    <ReadingContext value={reading}>
      {/* Whatever changes the rows' heights lays the list out afresh, from the bookmark. */}
      {wantsRoman && !roman.isFetched ? (
        <View className="flex-1" />
      ) : (
        <ReaderList key={`${jumps} ${size} ${!!toRoman}`} rows={rows} startAt={place} onPlace={keepPlace} />
      )}
      {wantsRoman && roman.isError && (
        <View className="p-2">
          <Notice error message={t.romanNotOpened} action={{ label: common.retry, onPress: roman.refetch }} />
        </View>
      )}
      <ReaderBar onContents={() => setSheet('contents')} />
      <ContentsSheet
        visible={sheet === 'contents'}
        rows={rows}
        place={place}
        onChoose={(key) => {
          reading.jumpTo(key);
          closeSheet();
        }}
        onClose={closeSheet}
      />
      <SankalpaSheet
        visible={sheet === 'sankalpa'}
        time={sankalpaTime}
        onTime={setSankalpaTime}
        onClose={closeSheet}
      />
    </ReadingContext>
  );
}
