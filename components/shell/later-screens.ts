// Every screen but Home and Calendar. They load as one piece, because Expo puts whatever two pieces share
// in front of the first screen. Import this with `import()`.
export { CreditsScreen, PrivacyScreen } from '@/components/about/AboutScreens';
export { YearScreen } from '@/components/calendar/year/YearScreen';
export { ConverterScreen } from '@/components/converter/ConverterScreen';
export { DayScreen } from '@/components/day/DayScreen';
export { FamilyScreen } from '@/components/family/FamilyScreen';
export { PersonFormScreen } from '@/components/family/form/PersonForm';
export { MatchScreen } from '@/components/family/match/MatchScreen';
export { PersonScreen } from '@/components/family/person/PersonScreen';
export { FestivalsScreen } from '@/components/festivals/FestivalsScreen';
export { HolidaysScreen } from '@/components/festivals/HolidaysScreen';
export { FestivalScreen } from '@/components/festivals/page/FestivalScreen';
export { SeasonScreen } from '@/components/festivals/page/SeasonScreen';
export { ForexScreen } from '@/components/forex/ForexScreen';
export { GreetingsScreen } from '@/components/greetings/GreetingsScreen';
export { LibraryScreen } from '@/components/karmakanda/LibraryScreen';
export { ReaderScreen } from '@/components/karmakanda/ReaderScreen';
export { ChapterScreen } from '@/components/karmakanda/swasthani/ChapterScreen';
export { SwasthaniScreen } from '@/components/karmakanda/swasthani/SwasthaniScreen';
export { MuhuratScreen } from '@/components/muhurat/MuhuratScreen';
export { BulkConvertScreen } from '@/components/office/bulk/BulkConvertScreen';
export { OfficeScreen } from '@/components/office/calendar/OfficeScreen';
export { DateToolsScreen } from '@/components/office/date-tools/DateToolsScreen';
export { PalmScreen } from '@/components/palm/PalmScreen';
export { SavedReadingScreen } from '@/components/palm/SavedReadingScreen';
export { PanchangaScreen } from '@/components/panchanga/PanchangaScreen';
export { EclipsesScreen } from '@/components/patro/EclipsesScreen';
export { PrintScreen } from '@/components/print/PrintScreen';
export { RashifalScreen } from '@/components/rashifal/RashifalScreen';
export { FirstYearScreen } from '@/components/reminders/first-year/FirstYearScreen';
export { ReminderScreen } from '@/components/reminders/ReminderScreen';
export { RemindersScreen } from '@/components/reminders/RemindersScreen';
export { RingingScreen } from '@/components/ringing/RingingScreen';
export { SettingsScreen } from '@/components/settings/SettingsScreen';
export { SourcesScreen } from '@/components/sources/SourcesScreen';
export { ToolsScreen } from '@/components/tools/ToolsScreen';
export { WidgetsScreen } from '@/components/widgets/WidgetsScreen';
export { NotFoundScreen } from './NotFoundScreen';

// What Home and Calendar can open without. They draw these through `LaterPart`.
export { DayDetail } from '@/components/day/DayDetail';
export { PatroCards } from '@/components/patro/PatroCards';
export { HoroscopeCard } from '@/components/rashifal/HoroscopeCard';
export { FellDueCard } from '@/components/ringing/FellDueCard';
export { QueryProvider } from '@/lib/query/QueryProvider';
export { BackgroundWork } from './BackgroundWork';
