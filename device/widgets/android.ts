import { requestPinWidget, requestWidgetUpdate } from 'react-native-android-widget';
import { dayContextOf } from '@/lib/day/context';
import { loadWholePack } from '@/lib/packs/bundled';
import type { Services } from '@/lib/services/services';
import type { WidgetSource } from '@/lib/services/widgets';
import { startRuntime } from '@/lib/startup/start-runtime';
import type { Face, HomeWidget, Size } from '@/lib/services/widget-face';
import { HOME_WIDGET_NAMES, HOME_WIDGETS } from '@/lib/widgets/faces/look';
import { invitation } from '@/lib/widgets/faces/invitation';
import { widgetSource } from '@/lib/widgets/source';
import { androidFace } from './android-face';
import { NATIVE_NAMES } from './names';

/** A widget that is not drawn stays blank, or keeps an old date, so no failure may stop it. */
function faceOrInvitation(source: WidgetSource | undefined, widget: HomeWidget, size: Size): Face {
  try {
    return source?.face(widget, size, source.today) ?? invitation('en', size);
  } catch {
    return invitation('en', size);
  }
}

const draw = (widget: HomeWidget, source?: WidgetSource) =>
  requestWidgetUpdate({
    widgetName: NATIVE_NAMES[widget],
    renderWidget(placed) {
      // Some launchers give no size until the widget has been laid out.
      const face = faceOrInvitation(
        source,
        widget,
        placed.width && placed.height ? placed : HOME_WIDGETS[widget],
      );
      const theme = source?.theme ?? 'system';
      return theme === 'system'
        ? { light: androidFace(face, 'light'), dark: androidFace(face, 'dark') }
        : androidFace(face, theme);
    },
  });

export async function show(source: WidgetSource) {
  await Promise.all(HOME_WIDGET_NAMES.map((widget) => draw(widget, source)));
}

export const add = (widget: HomeWidget) => requestPinWidget({ widgetName: NATIVE_NAMES[widget] });

async function storedSource(services: Services) {
  const runtime = await startRuntime(services, () => undefined);
  await Promise.all([dayContextOf(runtime).loaded, loadWholePack()]);
  return widgetSource(runtime);
}

/** Draws from what is stored, since the app may not be running. */
export async function redraw(services: Services, nativeName: string) {
  const widget = HOME_WIDGET_NAMES.find((each) => NATIVE_NAMES[each] === nativeName);
  if (widget) await draw(widget, await storedSource(services).catch(() => undefined));
}
