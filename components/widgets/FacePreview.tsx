/** @jsxImportSource react */
import { Text, View } from 'react-native';
import { Art } from '@/components/art/Art';
import type { Face, Scheme } from '@/lib/services/widget-face';
import { COLOURS, FACE_RADIUS, fontOf, linesOf } from '@/lib/widgets/faces/look';
import { faceShapes } from '@/lib/widgets/face-shapes';

const LEADING = 1.45;

/** A picture of a widget. Like the real one, it does not grow with the text size. */
export function FacePreview({ face, scheme }: { face: Face; scheme: Scheme }) {
  const { width, height } = face;
  const colours = COLOURS[scheme];
  return (
    <View
      accessible
      role="img"
      aria-label={face.label}
      style={{ borderRadius: FACE_RADIUS, borderWidth: 1, borderColor: colours.hairline, overflow: 'hidden' }}
    >
      <Art drawing={{ width, height, shapes: faceShapes(face, scheme) }} />
      {linesOf(face).map((line, index) => (
        <Text
          key={index}
          aria-hidden
          allowFontScaling={false}
          numberOfLines={1}
          style={{
            position: 'absolute',
            left: line.x,
            top: line.y + (line.height - line.size * LEADING) / 2,
            width: line.width,
            color: colours[line.colour],
            fontFamily: fontOf(line),
            fontSize: line.size,
            lineHeight: line.size * LEADING,
            textAlign: line.align,
          }}
        >
          {line.text}
        </Text>
      ))}
    </View>
  );
}
