import { AppRegistry, Platform } from 'react-native';
import type { Services } from '@/lib/services/services';
import type { Widgets } from '@/lib/services/widgets';

/**
 * The task that Android runs, with the app closed, when a widget is added, resized or due. It must be known
 * before the first screen, and the library's `registerWidgetTaskHandler` would load all of it by then.
 */
const WIDGET_TASK = 'RNWidgetBackgroundTask';

/** The phone's widgets. Each release bundle keeps only its own branch, and loads that when first needed. */
export function startWidgets(services: Services): Widgets | undefined {
  if (Platform.OS === 'android') {
    const load = () => import('./android');
    AppRegistry.registerHeadlessTask(
      WIDGET_TASK,
      () => async (task: { widgetName: string }) => (await load()).redraw(services, task.widgetName),
    );
    return {
      show: async (source) => (await load()).show(source),
      add: async (widget) => (await load()).add(widget),
    };
  }
  if (Platform.OS === 'ios') return { show: async (source) => (await import('./ios')).show(source) };
  return undefined;
}
