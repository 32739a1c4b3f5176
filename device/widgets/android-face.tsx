/** @jsxImportSource react */
import { FlexWidget, OverlapWidget, SvgWidget, TextWidget, type HexColor } from 'react-native-android-widget';
import { svgText } from '@/lib/art/svg-text';
import type { Face, Part, Scheme } from '@/lib/services/widget-face';
import { COLOURS, FACE_RADIUS, fontOf } from '@/lib/widgets/faces/look';
import { pictureAt } from '@/lib/widgets/pictures';
import { appLink } from '../app-link';

function drawPart(part: Part, scheme: Scheme, key: number) {
  const { width, height } = part;
  const frame = { width, height, marginLeft: part.x, marginTop: part.y };
  if (part.kind === 'picture')
    return <SvgWidget key={key} style={frame} svg={svgText(pictureAt(part.name, scheme, width, height))} />;

  const colour = COLOURS[scheme][part.colour] as HexColor;
  if (part.kind === 'box')
    return <FlexWidget key={key} style={{ ...frame, backgroundColor: colour, borderRadius: part.radius }} />;

  return (
    <FlexWidget key={key} style={{ ...frame, justifyContent: 'center' }}>
      <TextWidget
        text={part.text}
        maxLines={1}
        truncate="END"
        allowFontScaling={false}
        style={{
          width: 'match_parent',
          color: colour,
          fontSize: part.size,
          fontFamily: fontOf(part),
          textAlign: part.align,
        }}
      />
    </FlexWidget>
  );
}

/** The library reads this tree by itself, with no renderer, so nothing in it may use a hook. */
export const androidFace = (face: Face, scheme: Scheme) => (
  <OverlapWidget
    clickAction="OPEN_URI"
    clickActionData={{ uri: appLink(face.path) }}
    accessibilityLabel={face.label}
    style={{
      width: 'match_parent',
      height: 'match_parent',
      backgroundColor: COLOURS[scheme][face.ground] as HexColor,
      borderRadius: FACE_RADIUS,
      overflow: 'hidden',
    }}
  >
    {face.parts.map((part, index) => drawPart(part, scheme, index))}
  </OverlapWidget>
);
