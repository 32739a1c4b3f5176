import { useState } from 'react';
import Svg, { Circle, G, Image, Polyline } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import type { LineName, PalmAnalysis, PalmPoint } from '@/core/api/palm';
import { useStrings } from '@/lib/i18n/use-i18n';
import { LABEL, placeLabels } from '@/lib/palm/labels';
import { LINE_COLOURS } from '@/lib/palm/line-colours';
import { palmStrings } from '@/lib/palm/strings';
import { viewOf, type Size } from '@/lib/palm/view';
import { useColours } from '@/lib/theme/use-theme';

/** Without a `uri`, the marks are drawn alone. */
export interface ShownPhoto extends Size {
  uri?: string | null;
}

/** The wrist, the two lower joints of the thumb and the four knuckles. */
const PALM_LANDMARKS = [0, 1, 2, 5, 9, 13, 17];

interface OverlayProps {
  photo: ShownPhoto;
  analysis: PalmAnalysis;
  highlighted?: LineName;
}

/**
 * The photo and its marks in one drawing, so that they cannot part at any size. It fits the hand to
 * the space that it is given, and closes in on the palm while a line is highlighted.
 */
export function Overlay({ photo: { uri, width, height }, analysis, highlighted }: OverlayProps) {
  const t = useStrings(palmStrings);
  const { night, white } = useColours();
  const [stage, setStage] = useState<Size>({ width: 360, height: 300 });
  const inPixels = ({ x, y }: PalmPoint) => ({ x: x * width, y: y * height });
  const lines = analysis.lines.filter(({ points }) => points.length > 0);
  const fitted = analysis.landmarks.filter((_, index) => !highlighted || PALM_LANDMARKS.includes(index));
  const shown = [...fitted, ...lines.flatMap(({ points }) => points)].map(inPixels);
  const box = viewOf(shown, { width, height }, stage);
  /** One point of the screen, in pixels of the photo. */
  const unit = box.width / stage.width;
  const onStage = ({ x, y }: PalmPoint) => ({
    x: (x * width - box.x) / unit,
    y: (y * height - box.y) / unit,
  });
  const labels = placeLabels(
    lines.map(({ points }) => points.map(onStage)),
    stage,
  );

  return (
    <View
      style={{ flex: 1 }}
      onLayout={({ nativeEvent: { layout } }) => layout.width * layout.height > 0 && setStage(layout)}
    >
      <Svg width="100%" height="100%" viewBox={`${box.x} ${box.y} ${box.width} ${box.height}`}>
        {!!uri && <Image testID="palm-photo" href={uri} width={width} height={height} />}
        {lines.map(({ name, points }) => {
          const path = points
            .map(inPixels)
            .flatMap(({ x, y }) => [x, y])
            .join(' ');
          const thickness = unit * (name === highlighted ? 4 : 2.5);
          return (
            <G
              key={name}
              testID={`line-${name}`}
              opacity={highlighted && name !== highlighted ? 0.25 : 1}
              fill="none"
              strokeLinecap="round"
              strokeLinejoin="round"
            >
              <Polyline points={path} stroke={night} strokeWidth={thickness + 1.6 * unit} />
              <Polyline points={path} stroke={LINE_COLOURS[name]} strokeWidth={thickness} />
            </G>
          );
        })}
        <G fill={white} stroke={night} strokeWidth={unit}>
          {analysis.landmarks
            .filter(({ inFrame }) => inFrame)
            .map(({ label, x, y }) => (
              <Circle key={label} cx={x * width} cy={y * height} r={3 * unit} />
            ))}
        </G>
      </Svg>
      {lines.map(
        ({ name }, index) =>
          (!highlighted || name === highlighted) && (
            <View
              key={name}
              className="absolute items-center justify-center rounded-full border border-night px-1.5"
              style={{
                left: labels[index]!.x - LABEL.width / 2,
                top: labels[index]!.y - LABEL.height / 2,
                minWidth: LABEL.width,
                minHeight: LABEL.height,
                backgroundColor: LINE_COLOURS[name],
              }}
            >
              <Text variant="cell" tone="night" numberOfLines={1} className="pt-0.5 font-bold">
                {t.lineLabels[name]}
              </Text>
            </View>
          ),
      )}
    </View>
  );
}
