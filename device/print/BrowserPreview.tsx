import { useLayoutEffect, useRef } from 'react';
import { SHEET_PIXELS, type PreviewProps } from '@/lib/services/printer';

/** A shadow root keeps the sheet's styles from the app's, and still has the app's fonts. */
export function BrowserPreview({ orientation, html, scale }: PreviewProps) {
  const host = useRef<HTMLDivElement>(null);
  const root = useRef<ShadowRoot>(null);
  useLayoutEffect(() => {
    root.current ??= host.current!.attachShadow({ mode: 'closed' });
    root.current.innerHTML = html;
  }, [html]);
  return (
    <div
      ref={host}
      inert
      style={{
        ...SHEET_PIXELS[orientation],
        flex: 'none',
        transform: `scale(${scale})`,
        transformOrigin: '0 0',
      }}
    />
  );
}
