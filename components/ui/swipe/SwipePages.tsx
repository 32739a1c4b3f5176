/** @jsxImportSource react */
import { createContext, memo, use, useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from '@/lib/theme/use-theme';
import { createDrag, type Drag, type DragSetting, type Pages } from './drag';
import { PanArea, PanRoot } from './Pan';

/** Draws the page that lies so many after the shown one. */
type DrawPage = (offset: number) => ReactNode;

/** The pages pass the gesture and the animation by, so that an arrow's press sets neither up again. */
const DrawContext = createContext<DrawPage>(() => null);

const PageContent = ({ offset }: { offset: number }) => use(DrawContext)(offset);

function Page({
  drag,
  number,
  offset,
  width,
}: {
  drag: Drag;
  number: number;
  offset: number;
  width: number;
}) {
  const translateX = useMemo(
    () => drag.position.interpolate({ inputRange: [number, number + 1], outputRange: [0, -width] }),
    [drag, number, width],
  );
  const beside = offset !== 0;
  return (
    <Animated.View
      testID={`${drag.name}-${beside ? 'beside' : 'grid'}`}
      aria-hidden={beside}
      style={[beside && styles.beside, { transform: [{ translateX }] }]}
    >
      <PageContent offset={offset} />
    </Animated.View>
  );
}

interface TrackProps extends Pages {
  drag: Drag;
  width: number;
  onWidth(width: number): void;
}

const Track = memo(function Track({ drag, current, neighbour, width, onWidth }: TrackProps) {
  const offsets = neighbour ? [Math.min(neighbour, 0), Math.max(neighbour, 0)] : [0];
  const track = (
    <PanRoot style={styles.window}>
      <PanArea setUp={drag.setUp}>
        {/* This view stays put, so a quick second swipe lands on it while the pages still slide. */}
        <View
          collapsable={false}
          onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && onWidth(layout.width)}
        >
          {offsets.map((offset) => (
            <Page
              key={current + offset}
              drag={drag}
              number={current + offset}
              offset={offset}
              width={width}
            />
          ))}
        </View>
      </PanArea>
    </PanRoot>
  );
  return Platform.OS === 'web' ? <div onClickCapture={drag.onClickCapture}>{track}</div> : track;
});

interface SwipePagesProps extends Omit<DragSetting, 'width' | 'still'> {
  children: DrawPage;
}

/** Slides the pages under a sideways swipe. A neighbour exists only while some of it can be seen. */
export function SwipePages({ name, hasPrevious, hasNext, onStep, children }: SwipePagesProps) {
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [pages, setPages] = useState<Pages>({ current: 0, neighbour: 0 });
  const setting = { name, width, still: useReducedMotion(), hasPrevious, hasNext, onStep };
  const [drag] = useState(() => createDrag(setting, setPages));
  useLayoutEffect(() => drag.update(setting));
  return (
    <DrawContext value={children}>
      <Track
        drag={drag}
        current={pages.current}
        neighbour={pages.neighbour}
        width={width}
        onWidth={setWidth}
      />
    </DrawContext>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden' },
  beside: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
