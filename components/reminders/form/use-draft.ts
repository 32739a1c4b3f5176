import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { changed, type Draft, type DraftChange } from '@/core/reminders/draft';
import { formStrings } from '@/lib/reminders/form-strings';
import { usePresent } from '@/lib/reminders/use-reminders';
import { perRuntime, useRuntime } from '@/lib/runtime/runtime';

const unsavedDraftsOf = perRuntime(() => new Map<string, Draft>());

/**
 * The form's draft. A browser's own Back button cannot be held back for a question, so a draft that is
 * left that way is kept, and the user is asked afterwards whether to go on with it.
 */
export function useDraft(initial: Draft, finished: boolean) {
  const runtime = useRuntime();
  const present = usePresent();
  const drafts = unsavedDraftsOf(runtime);
  const [params] = useState(useLocalSearchParams());
  const link = JSON.stringify(Object.entries(params).sort());
  const [resumed] = useState(drafts.get(link));
  const [draft, setDraft] = useState(resumed ?? initial);
  const unsaved = !finished && !shallow(draft, initial);

  useEffect(() => {
    if (unsaved) drafts.set(link, draft);
    else drafts.delete(link);
  }, [draft, drafts, link, unsaved]);

  useEffect(
    () => () => {
      if (!drafts.has(link)) return;
      const t = formStrings[runtime.settings.store.getState().language];
      const onPress = () =>
        router.navigate({ pathname: params.id ? '/reminder/[id]' : '/first-year', params });
      runtime.toasts.setState({
        toast: { message: t.notSavedYet, action: { label: t.keepEditing, onPress } },
      });
    },
    [drafts, link, params, runtime],
  );

  return {
    draft,
    unsaved,
    resumed: resumed !== undefined,
    onChange: (change: DraftChange) => setDraft((last) => changed(last, change, present)),
    discard: () => drafts.delete(link),
  };
}
