import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { LeaveGuard } from '@/components/reminders/form/LeaveGuard';
import { goBack, Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { Segments } from '@/components/ui/Choices';
import { Field } from '@/components/ui/Field';
import { Labelled } from '@/components/ui/Labelled';
import { Text } from '@/components/ui/Text';
import { draftOf, problemOf, settledPerson, type PersonDraft } from '@/core/family/draft';
import { GENDERS, MAX_NAME_LENGTH, type Person } from '@/core/family/person';
import { savePerson } from '@/lib/family/save';
import { familyStrings } from '@/lib/family/strings/family';
import { pickerStrings } from '@/lib/family/strings/picker';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { useRuntime } from '@/lib/runtime/runtime';
import { useToday } from '@/lib/time/use-time';
import { NwaranNameField } from '../picker/NwaranNameField';
import { WithPerson } from '../WithPerson';
import { BirthFields } from './BirthFields';
import { ChinaField } from './ChinaField';

function PersonForm({ person, stay }: { person?: Person; stay?: boolean }) {
  const t = useStrings(familyStrings);
  const common = useStrings(commonStrings);
  const { add, unreadableName } = useStrings(pickerStrings);
  const runtime = useRuntime();
  const [first] = useState((): PersonDraft =>
    person ? draftOf(person) : { id: runtime.services.system.newId(), name: '' },
  );
  const [draft, setDraft] = useState(first);
  const [stage, setStage] = useState<'editing' | 'refused' | 'saving' | 'saved' | 'discarded'>('editing');
  const change = (changed: Partial<PersonDraft>) => setDraft((current) => ({ ...current, ...changed }));
  const problem = problemOf(draft, useToday());
  const shown = stage === 'refused' ? problem : undefined;
  const error = shown && { ...t, unreadableName }[shown];

  // It leaves only once the guard below has let go.
  useEffect(() => {
    if (stage !== 'saved') return;
    if (stay) goBack('/family');
    else router.replace(`/family/${first.id}`);
  }, [stage, stay, first.id]);

  async function save() {
    if (problem) return setStage('refused');
    setStage('saving');
    setStage((await savePerson(runtime, settledPerson(draft, person?.birth))) ? 'saved' : 'editing');
  }

  return (
    <Screen
      title={person ? t.edit : add}
      onBack={() => goBack('/family')}
      footer={
        <>
          {error && (
            <Text
              aria-hidden={shown !== 'unreadableName'}
              variant="caption"
              tone="red"
              className="text-center"
            >
              {error}
            </Text>
          )}
          <Button
            variant="primary"
            label={common.save}
            busy={stage === 'saving'}
            onPress={() => void save()}
          />
        </>
      }
    >
      <Field
        label={t.name}
        value={draft.name}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        error={shown === 'needsName' ? error : undefined}
        onChangeText={(name) => change({ name })}
      />
      <Section title={t.birth}>
        <BirthFields
          draft={draft}
          onChange={change}
          error={shown === 'needsDate' || shown === 'inFuture' ? error : undefined}
        />
      </Section>
      <Section title={t.china}>
        <Card className="gap-3">
          <NwaranNameField value={draft} onChange={change} />
          <ChinaField value={draft} onChange={change} />
        </Card>
      </Section>
      <Section title={t.forRites}>
        <Card className="gap-3">
          <Field
            label={t.gotra}
            value={draft.gotra ?? ''}
            maxLength={MAX_NAME_LENGTH}
            autoCorrect={false}
            onChangeText={(gotra) => change({ gotra })}
          />
          <Labelled label={t.gender}>
            <Segments
              label={t.gender}
              options={[...GENDERS, undefined].map((value) => ({
                value,
                label: value ? t.genders[value] : t.unsaid,
              }))}
              value={draft.gender}
              onChange={(gender) => change({ gender })}
            />
          </Labelled>
        </Card>
      </Section>
      <Text variant="caption" tone="soft" className="text-center">
        {t.private}
      </Text>
      <LeaveGuard
        unsaved={draft !== first && stage !== 'saved' && stage !== 'discarded'}
        onDiscard={() => setStage('discarded')}
      />
    </Screen>
  );
}

/** `?id=` edits a person. A new one's page opens once saved, unless `?stay=1` asks to go back. */
export function PersonFormScreen() {
  const { id, stay } = useLocalSearchParams<{ id?: string; stay?: string }>();
  if (!id) return <PersonForm stay={!!stay} />;
  return <WithPerson id={id}>{(person) => <PersonForm key={id} stay person={person} />}</WithPerson>;
}
