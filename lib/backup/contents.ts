import { peopleOf } from '@/lib/family/people';
import { forexPreferencesOf } from '@/lib/forex/preferences';
import { greetingSenderOf } from '@/lib/greetings/sender';
import { karmakandaPreferencesOf } from '@/lib/karmakanda/preferences';
import { swasthaniProgressOf } from '@/lib/karmakanda/swasthani/progress';
import { shortlistOf } from '@/lib/muhurat/shortlist';
import { ceremonyTownOf } from '@/lib/muhurat/venue';
import { officeOf } from '@/lib/day/office';
import { readingsOf } from '@/lib/palm/reading';
import { dayChoiceOf, morningOf, storedRemindersOf } from '@/lib/reminders/records';
import { cityChoiceOf } from '@/lib/runtime/place';
import { settingsOf } from '@/lib/runtime/settings';
import { collectionSection } from './collection-section';
import { recordSection } from './record-section';

/**
 * All that a backup holds, in the order of a restore's preview. A module runs only when it is first used,
 * so a declaration cannot announce itself; a test fails if one is missing here.
 */
export const BACKUP_SECTIONS = [
  collectionSection(storedRemindersOf),
  recordSection(morningOf),
  recordSection(dayChoiceOf),
  collectionSection(peopleOf),
  recordSection(shortlistOf),
  recordSection(ceremonyTownOf),
  recordSection(karmakandaPreferencesOf),
  recordSection(swasthaniProgressOf),
  recordSection(greetingSenderOf),
  collectionSection(readingsOf),
  recordSection(forexPreferencesOf),
  recordSection(officeOf),
  recordSection(cityChoiceOf),
  recordSection(settingsOf),
];
