import { use } from 'react';
import { WebView } from 'react-native-webview';
import { SHEET_PIXELS, type PreviewProps } from '@/lib/services/printer';
import { fontFaces } from './phone-fonts';

// In the system's fonts the preview is a little off, which is better than none.
const fonts = fontFaces().catch(() => '');

export default function PhonePreview({ orientation, html, scale }: PreviewProps) {
  const { width, height } = SHEET_PIXELS[orientation];
  const page = `<!doctype html><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1,minimum-scale=1">
<style>${use(fonts)}html{overflow:hidden}body{width:${width}px;transform:scale(${scale});transform-origin:0 0}</style>${html}`;
  return (
    <WebView
      // The library asks for this whenever the source is HTML.
      originWhitelist={['*']}
      source={{ html: page }}
      javaScriptEnabled={false}
      scrollEnabled={false}
      textZoom={100}
      containerStyle={{ flex: 0, width: width * scale, height: height * scale }}
    />
  );
}
