import { Suspense, useCallback, useMemo, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Segments } from '@/components/ui/Choices';
import { Field } from '@/components/ui/Field';
import { View } from '@/components/ui/View';
import { LANGUAGE_OPTIONS, type Language } from '@/core/text/language';
import { useDayContext } from '@/lib/day/use-day';
import { greetingCard, type Occasion } from '@/lib/greetings/card';
import { greetingSenderOf, LONGEST_SENDER } from '@/lib/greetings/sender';
import { greetingStrings } from '@/lib/greetings/strings';
import { createFormatter } from '@/lib/i18n/formatter';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useAction } from '@/lib/query/use-action';
import { useRuntime, useServices, useToast } from '@/lib/runtime/runtime';
import { useKeptState } from '@/lib/runtime/use-kept-state';
import type { ShownPicture } from '@/lib/services/pictures';
import { OccasionField } from './OccasionField';

/** A card in the other language is for its readers, so it takes their numerals too. */
const NUMERALS = { ne: 'devanagari', en: 'latin' } as const;

/** On the commonest phones, until the card is measured. */
const USUAL_SIDE = 326;

function useCard(occasion: Occasion, language: Language, sender: string) {
  const f = useFormat();
  const context = useDayContext();
  const signed = useMemo(() => {
    const numerals = language === f.language ? f.numerals : NUMERALS[language];
    const { calendar } = context.almanac;
    return greetingCard(context, occasion, createFormatter({ ...f, language, numerals, calendar }));
  }, [context, occasion, language, f]);
  return useMemo(() => signed(sender), [signed, sender]);
}

/** The card as it will be sent, and what can be changed on it. */
export function Greeting({ occasion }: { occasion: Occasion }) {
  const t = useStrings(greetingStrings);
  const f = useFormat();
  const { pictures } = useServices();
  const toast = useToast();
  const record = greetingSenderOf(useRuntime());
  const { sender } = useStore(record.store);
  const [language = f.language, setLanguage] = useKeptState<Language | undefined>(
    'greetings.language',
    undefined,
  );
  const picture = useCard(occasion, language, sender);
  const shown = useRef<ShownPicture>(null);
  const [ready, setReady] = useState(false);
  const attach = useCallback((canvas: ShownPicture | null) => {
    shown.current = canvas;
    if (canvas) setReady(true);
  }, []);
  const [side, setSide] = useState(USUAL_SIDE);
  const share = useAction(async () => {
    const png = await shown.current!.toPng();
    const outcome = await pictures.share(`${occasion.festival.id}-${occasion.year}.png`, png);
    if (outcome === 'saved') toast({ message: t.saved });
  }, t.notShared);

  return (
    <View className="flex-row flex-wrap items-start justify-center gap-x-5 gap-y-3">
      <View className="max-w-[540px] shrink grow-[3] basis-[340px] gap-3">
        <OccasionField chosen={occasion.festival} />
        <View className="overflow-hidden rounded-xl border border-hairline">
          <View
            accessible
            role="img"
            aria-label={picture.lines.map(({ text }) => text).join('\n')}
            className="aspect-square w-full bg-well"
            onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSide(layout.width)}
          >
            <View className="absolute inset-0">
              <Suspense>
                <pictures.Canvas ref={attach} picture={picture} side={side} />
              </Suspense>
            </View>
          </View>
        </View>
      </View>
      <View className="max-w-[540px] shrink grow basis-[17rem] gap-3">
        <Segments label={t.language} options={LANGUAGE_OPTIONS} value={language} onChange={setLanguage} />
        <Field
          label={t.sender}
          placeholder={t.senderExample}
          hint={t.senderKept}
          value={sender}
          maxLength={LONGEST_SENDER}
          autoCapitalize="words"
          enterKeyHint="done"
          onChangeText={(text) => void record.update(() => ({ sender: text }))}
        />
        <Button
          variant="primary"
          icon="paper-plane-outline"
          label={t.share}
          disabled={!ready}
          busy={share.isPending}
          onPress={share.start}
        />
      </View>
    </View>
  );
}
