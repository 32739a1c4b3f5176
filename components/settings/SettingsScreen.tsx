import { BackupSettings } from '@/components/backup/BackupSettings';
import { PackSettings } from '@/components/packs/PackSettings';
import { GhadiPalaSetting } from '@/components/patro/GhadiPalaSetting';
import { PhoneCalendarSettings } from '@/components/phone-calendar/PhoneCalendarSettings';
import { ReminderSettings } from '@/components/reminders/ReminderSettings';
import { Screen } from '@/components/shell/Screen';
import { FurtherDown } from '@/components/ui/first-screenful';
import { WidgetSettings } from '@/components/widgets/WidgetSettings';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { AboutSettings } from './AboutSettings';
import { AppearanceSettings, LanguageSettings } from './DisplaySettings';
import { EraseButton } from './EraseButton';
import { PlaceSettings } from './PlaceSettings';

export function SettingsScreen() {
  const { screens } = useStrings(commonStrings);
  return (
    <Screen kind="tab" title={screens.settings}>
      <LanguageSettings />
      <GhadiPalaSetting />
      <AppearanceSettings />
      <PlaceSettings />
      <FurtherDown top={860}>
        <ReminderSettings />
      </FurtherDown>
      <FurtherDown top={1100}>
        <PhoneCalendarSettings />
        <WidgetSettings />
        <BackupSettings />
        <PackSettings />
        <AboutSettings />
        <EraseButton />
      </FurtherDown>
    </Screen>
  );
}
