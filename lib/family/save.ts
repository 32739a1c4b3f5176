import { MAX_PEOPLE, type Person } from '@/core/family/person';
import type { Reminder } from '@/core/reminders/reminder';
import { commonStrings } from '@/lib/i18n/common-strings';
import { formatterOf } from '@/lib/i18n/use-i18n';
import { remindersOf } from '@/lib/reminders/store';
import type { Runtime } from '@/lib/runtime/runtime';
import { peopleOf } from './people';
import { familyStrings } from './strings/family';

/** Tells the user of a failure, and resolves to whether it worked. */
export async function savePerson(
  runtime: Runtime,
  person: Omit<Person, 'createdAt' | 'updatedAt'>,
): Promise<boolean> {
  const f = formatterOf(runtime);
  const now = new Date(runtime.services.clock.now()).toISOString();
  const outcome = await peopleOf(runtime).save([{ createdAt: now, ...person, updatedAt: now }]);
  if (outcome === 'saved') return true;
  const message =
    outcome === 'too-many'
      ? familyStrings[f.language].tooMany(f.number(MAX_PEOPLE))
      : commonStrings[f.language].notSaved;
  runtime.toasts.setState({ toast: { message, tone: 'error' } });
  return false;
}

/** The reminders go first: if that fails, the person is still listed and can be deleted again. */
export async function deletePerson(runtime: Runtime, person: Person, reminders: readonly Reminder[]) {
  const t = familyStrings[formatterOf(runtime).language];
  const removed = await Promise.all(reminders.map(({ id }) => remindersOf(runtime).remove(id)));
  const gone = removed.every(Boolean) && (await peopleOf(runtime).remove(person.id));
  runtime.toasts.setState({
    toast: gone ? { message: t.deleted(person.name) } : { message: t.notDeleted, tone: 'error' },
  });
  return gone;
}
