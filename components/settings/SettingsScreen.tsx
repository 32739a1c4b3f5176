import { BackupSettings } from '@/components/backup/BackupSettings';
import { PackSettings } from '@/components/packs/PackSettings';
import { GhadiPalaSetting } from '@/components/patro/GhadiPalaSetting';
import { ReminderSettings } from '@/components/reminders/ReminderSettings';
import { Screen } from '@/components/shell/Screen';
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
      <ReminderSettings />
      <BackupSettings />
      <PackSettings />
      <AboutSettings />
      <EraseButton />
    </Screen>
  );
}
