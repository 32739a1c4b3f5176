import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { FlatList, type ListRenderItem, type ViewToken } from 'react-native';
import { useContentStyle } from '@/components/shell/Screen';
import type { ReaderRow } from '@/lib/karmakanda/rows';
import { About } from './About';
import { Materials } from './Materials';
import { SankalpaCard } from './SankalpaCard';
import { StepHeading, VerseBlock } from './Steps';

/** Enough rows to fill a tablet at the smallest size. */
const FIRST_ROWS = 12;
const MEASURE_WAIT_MS = 16;
const VIEWABILITY = { viewAreaCoveragePercentThreshold: 5, minimumViewTime: 200 };

const RowView = memo(function RowView({ row }: { row: ReaderRow }) {
  switch (row.kind) {
    case 'about':
      return <About />;
    case 'materials':
      return <Materials />;
    case 'step':
      return <StepHeading step={row.step} number={row.number} />;
    case 'sankalpa':
      return <SankalpaCard form={row.form} />;
    case 'verse':
      return <VerseBlock verse={row.verse} number={row.number} source={row.source} />;
  }
});

const renderRow: ListRenderItem<ReaderRow> = ({ item }) => <RowView row={item} />;

interface ReaderListProps {
  rows: readonly ReaderRow[];
  /** The row to open at. Later values are ignored. */
  startAt: number;
  onPlace(key: string): void;
}

/**
 * Rows have no known height, and a list can scroll only to one that it has measured. So it first draws
 * every row down to the one it opens at, and stays unseen until it has scrolled there.
 */
export function ReaderList({ rows, startAt, onPlace }: ReaderListProps) {
  const content = useContentStyle();
  const list = useRef<FlatList<ReaderRow>>(null);
  const [start] = useState(startAt);
  const [shown, setShown] = useState(start === 0);
  const arrived = useRef(shown);

  useEffect(() => {
    if (shown) return;
    const timer = setInterval(() => {
      // `onScrollToIndexFailed` takes this back at once if the row is not measured yet.
      arrived.current = true;
      list.current?.scrollToIndex({ index: start, animated: false });
      setShown(arrived.current);
    }, MEASURE_WAIT_MS);
    return () => clearInterval(timer);
  }, [shown, start]);

  const notePlace = useCallback(
    ({ viewableItems: [top] }: { viewableItems: ViewToken<ReaderRow>[] }) => {
      if (top && arrived.current) onPlace(top.item.key);
    },
    [onPlace],
  );

  return (
    <FlatList
      ref={list}
      testID="reader"
      tabIndex={0}
      data={rows}
      renderItem={renderRow}
      initialNumToRender={start + FIRST_ROWS}
      windowSize={7}
      onScrollToIndexFailed={() => (arrived.current = false)}
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={notePlace}
      style={{ opacity: shown ? 1 : 0 }}
      contentContainerStyle={[content, { paddingBottom: 48 }]}
    />
  );
}
