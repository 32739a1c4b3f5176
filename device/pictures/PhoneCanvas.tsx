import { useImperativeHandle, useMemo, useRef } from 'react';
import { PixelRatio, Platform, Text, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { captureRef } from 'react-native-view-shot';
import type { CanvasProps, PictureLine } from '@/lib/services/pictures';

/** The system's own text: react-native-svg places letters one by one, which breaks conjuncts. */
function Line({
  line: { text, x, y, width, size, font, colour },
  unit,
}: {
  line: PictureLine;
  unit: number;
}) {
  return (
    <View
      style={{
        position: 'absolute',
        left: (x - width / 2) * unit,
        top: (y - size) * unit,
        width: width * unit,
        height: 2 * size * unit,
        justifyContent: 'center',
      }}
    >
      <Text
        allowFontScaling={false}
        adjustsFontSizeToFit
        numberOfLines={1}
        style={{ fontFamily: font, fontSize: size * unit, color: colour, textAlign: 'center' }}
      >
        {text}
      </Text>
    </View>
  );
}

/** The picture is laid out at its PNG's own size and only shown scaled, so it is sharp from any screen. */
export default function PhoneCanvas({ picture: { svg, units, lines, pixels }, side, ref }: CanvasProps) {
  const view = useRef<View>(null);
  const points = pixels / PixelRatio.get();
  const scenery = useMemo(() => <SvgXml xml={svg} width={points} height={points} />, [svg, points]);
  const square = { width: points, height: points };

  useImperativeHandle(ref, () => ({
    async toPng() {
      // The library counts in points on iOS and in pixels on Android.
      const size = Platform.OS === 'ios' ? points : pixels;
      const png = await captureRef(view, { format: 'png', result: 'base64', width: size, height: size });
      return Uint8Array.from(atob(png), (byte) => byte.charCodeAt(0));
    },
  }));

  return (
    <View style={{ ...square, transformOrigin: 'top left', transform: [{ scale: side / points }] }}>
      <View ref={view} collapsable={false} style={square}>
        {scenery}
        {lines.map((line) => (
          <Line key={line.y} line={line} unit={points / units} />
        ))}
      </View>
    </View>
  );
}
