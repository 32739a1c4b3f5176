import { Platform, useWindowDimensions } from 'react-native';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { RowsCard, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useDayContext } from '@/lib/day/use-day';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useAction } from '@/lib/query/use-action';
import { useRuntime, useToast } from '@/lib/runtime/runtime';
import { useIsDark } from '@/lib/theme/use-theme';
import type { HomeWidget } from '@/lib/services/widget-face';
import { HOME_WIDGET_NAMES, HOME_WIDGETS } from '@/lib/widgets/faces/look';
import { widgetSource } from '@/lib/widgets/source';
import { widgetStrings } from '@/lib/widgets/strings';
import { FacePreview } from './FacePreview';

/** The screen's gutters and the preview's edge. */
const MARGINS = 34;

function useWidgetSource() {
  // Between them these change with all that the source reads.
  useFormat();
  useDayContext();
  return widgetSource(useRuntime());
}

/** Today's widgets as the home screen would show them, and the way to add each. */
export function WidgetsScreen() {
  const t = useStrings(widgetStrings);
  const toast = useToast();
  const source = useWidgetSource();
  const scheme = useIsDark() ? 'dark' : 'light';
  const room = useWindowDimensions().width - MARGINS;
  const { widgets } = useRuntime().services;
  const steps = t.steps[!widgets ? 'elsewhere' : Platform.OS === 'ios' ? 'ios' : 'android'];

  const adding = useAction(async (widget: HomeWidget) => {
    if (!(await widgets?.add?.(widget))) toast({ message: steps });
  }, steps);

  return (
    <Screen title={t.title}>
      <RowsCard>
        <Row icon="apps-outline" title={t.howTo} detail={steps} />
      </RowsCard>
      {HOME_WIDGET_NAMES.map((widget) => {
        const { width, height } = HOME_WIDGETS[widget];
        const face = source.face(widget, { width: Math.min(width, room), height }, source.today);
        return (
          <Section key={widget} title={t.names[widget]}>
            <View className="items-start gap-2.5">
              <FacePreview face={face} scheme={scheme} />
              {widgets?.add && (
                <Button
                  icon="add"
                  label={t.add}
                  aria-label={`${t.add}: ${t.names[widget]}`}
                  onPress={() => adding.start(widget)}
                />
              )}
            </View>
          </Section>
        );
      })}
      <Text variant="caption" tone="soft">
        {t.about}
      </Text>
    </Screen>
  );
}
