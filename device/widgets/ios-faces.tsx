/** @jsxImportSource react */
import { AccessoryWidgetBackground, Image, RoundedRectangle, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  offset,
  opacity,
  resizable,
  widgetAccentedRenderingMode,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { Colour, Face, LockWords, Part, Scheme } from '@/lib/services/widget-face';

// Babel turns each function below into a string, which runs in the widget's own process. It sees its
// arguments and @expo/ui, and nothing else: no other import, no constant, and no helper of Babel's.
// iOS calls it with no props for a placeholder.

/** The colours and picture files that a face names. */
export interface Look {
  colours: Partial<Record<Colour, string>>;
  pictures: Record<string, string>;
}

export type HomeProps = Partial<{ face: Face; url: string } & Record<Scheme, Look>>;

export function homeFace(props: HomeProps, environment: WidgetEnvironment) {
  'widget';
  const face = props.face;
  const look = environment.colorScheme === 'dark' ? props.dark : props.light;
  if (!face || !look) return <Text modifiers={[containerBackground('clear', 'widget')]}>Ghadipala</Text>;

  // A tinted home screen paints everything in one ink, so a solid ground would hide the words on it.
  const tinted = (environment.widgetRenderingMode || 'fullColor') !== 'fullColor';
  const isScenery = (part: Part) =>
    part.kind === 'picture' ? part.name === 'sky' || part.name === 'himal' : part.colour === 'ground';

  const draw = (part: Part, key: number) => {
    const size = frame({ width: part.width, height: part.height });
    // A ZStack centres its children, whatever their sizes.
    const place = offset({
      x: part.x + (part.width - face.width) / 2,
      y: part.y + (part.height - face.height) / 2,
    });
    if (part.kind === 'picture') {
      const modifiers = [resizable(), widgetAccentedRenderingMode('desaturated'), size, place];
      return <Image key={key} uiImage={look.pictures[part.name]} modifiers={modifiers} />;
    }
    const ink = foregroundStyle(look.colours[part.colour]!);
    if (part.kind === 'box') {
      const modifiers = [ink, opacity(tinted ? 0.25 : 1), size, place];
      return <RoundedRectangle key={key} cornerRadius={part.radius} modifiers={modifiers} />;
    }
    const alignment = ({ left: 'leading', center: 'center', right: 'trailing' } as const)[part.align];
    return (
      <Text
        key={key}
        modifiers={[
          font({ size: part.size, weight: part.bold ? 'bold' : 'regular' }),
          ink,
          lineLimit(1),
          minimumScaleFactor(0.7),
          frame({ width: part.width, height: part.height, alignment }),
          place,
        ]}
      >
        {part.text}
      </Text>
    );
  };

  return (
    <ZStack
      modifiers={[
        frame({ width: face.width, height: face.height }),
        accessibilityElement('ignore'),
        accessibilityLabel(face.label),
        containerBackground(look.colours[face.ground]!, 'widget'),
        widgetURL(props.url!),
      ]}
    >
      {/* iOS 16 has no container background. */}
      <RoundedRectangle
        cornerRadius={0}
        modifiers={[
          foregroundStyle(look.colours[face.ground]!),
          opacity(tinted ? 0 : 1),
          frame({ width: face.width * 2, height: face.height * 2 }),
        ]}
      />
      {face.parts.filter((part) => !(tinted && isScenery(part))).map(draw)}
    </ZStack>
  );
}

export type LockProps = Partial<{ words: LockWords; url: string }>;

export function lockFace(props: LockProps, environment: WidgetEnvironment) {
  'widget';
  const words = props.words;
  const ground = containerBackground('clear', 'widget');
  if (!words) return <Text modifiers={[ground]}>Ghadipala</Text>;

  const whole = [ground, widgetURL(props.url!)];
  const line = (text: string, size: number, weight: 'bold' | 'regular') => (
    <Text key={text} modifiers={[font({ size, weight }), lineLimit(1), minimumScaleFactor(0.6)]}>
      {text}
    </Text>
  );

  if (environment.widgetFamily === 'accessoryInline') return <Text modifiers={whole}>{words.date}</Text>;
  if (environment.widgetFamily === 'accessoryCircular')
    return (
      <ZStack modifiers={whole}>
        <AccessoryWidgetBackground />
        <VStack spacing={-3}>
          {line(words.numeral, 24, 'bold')}
          {line(words.month, 11, 'regular')}
        </VStack>
      </ZStack>
    );
  return (
    <VStack alignment="leading" spacing={0} modifiers={whole}>
      {line(words.date, 16, 'bold')}
      {words.details.map((text) => line(text, 13, 'regular'))}
    </VStack>
  );
}
