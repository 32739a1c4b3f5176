import { wallClock } from '@/core/dates/zone';
import type { DayContext } from '@/core/day/day';
import type { LocalEclipse, Sighting } from '@/core/day/eclipse';
import { magnitudeOf } from '@/core/sky/eclipse-types';
import type { Formatter } from '@/lib/i18n/formatter';
import { defineStrings } from '@/lib/i18n/strings';
import { termWords } from './terms';
import type { PatroFact } from './types';
import { placeName } from './place';
import { momentFact } from './sun-and-moon';

const strings = defineStrings({
  en: {
    kinds: { penumbral: 'Penumbral', partial: 'Partial', total: 'Total', annular: 'Annular' },
    eclipses: { sun: 'solar eclipse', moon: 'lunar eclipse' },
    bodies: { sun: 'Sun', moon: 'Moon' },
    seen: (place: string) => `Seen from ${place}`,
    unseen: (place: string) => `Not seen from ${place}, so no sutak`,
    tooFaint: 'Only a faint dimming, so no sutak',
    covered: (share: string) => `${share}% of its width covered`,
    allCovered: 'wholly covered',
    rises: (body: string, time: string) => `The ${body} rises eclipsed at ${time} (grastodita).`,
    sets: (body: string, time: string) => `The ${body} sets eclipsed at ${time} (grastasta).`,
    noSutak: 'None',
    exempt: 'Children, the old and the sick are exempt',
    slight: 'So slight an eclipse may be announced as having no sutak.',
    announced: 'Follows the Panchanga committee’s announcement for Nepal.',
    warning:
      'Never look at the Sun without certified eclipse glasses. Sunglasses and X-ray film do not protect your eyes.',
  },
  ne: {
    kinds: { penumbral: 'उपच्छाया', partial: 'खण्डग्रास', total: 'खग्रास', annular: 'कङ्कणाकृति' },
    eclipses: { sun: 'सूर्यग्रहण', moon: 'चन्द्रग्रहण' },
    bodies: { sun: 'सूर्य', moon: 'चन्द्रमा' },
    seen: (place) => `${place}बाट देखिने`,
    unseen: (place) => `${place}बाट नदेखिने हुँदा सूतक लाग्दैन`,
    tooFaint: 'हल्का मधुरो मात्र हुने हुँदा सूतक लाग्दैन',
    covered: (share) => `व्यासको ${share}% ढाकिने`,
    allCovered: 'पूरै ढाकिने',
    rises: (body, time) => `ग्रस्तोदित: ${body} ${time} बजे ग्रहण लागेकै अवस्थामा उदाउँछ।`,
    sets: (body, time) => `ग्रस्तास्त: ${body} ${time} बजे ग्रहण लागेकै अवस्थामा अस्ताउँछ।`,
    noSutak: 'लाग्दैन',
    exempt: 'बालक, वृद्ध र रोगीलाई छुट छ',
    slight: 'ग्रास निकै थोरै भएकाले सूतक नलाग्ने निर्णय हुन सक्छ।',
    announced: 'पञ्चाङ्ग समितिले नेपालका लागि जारी गरेको सूचनाअनुसार।',
    warning: 'ग्रहण हेर्ने प्रमाणित चस्माबिना सूर्यतिर नहेर्नुहोस्। कालो चस्मा र एक्स-रे फिल्मले आँखा जोगाउँदैनन्।',
  },
});

export interface EclipseWords {
  /** By its kind as the city sees it. */
  readonly title: string;
  readonly date: string;
  /** Whether the city sees it, and how much. */
  readonly sight: string;
  /** The rest is for an eclipse that is seen. */
  readonly hours?: string;
  readonly contacts: readonly PatroFact[];
  readonly sutak?: PatroFact;
  readonly notes: readonly string[];
  readonly warning?: string;
}

/** Never 0% or 100% for a partial one. */
const percentOf = ({ cover }: Sighting) =>
  Math.min(99, Math.max(1, Math.round(100 * Math.min(magnitudeOf(cover), cover.radius))));

export function eclipseWords(
  { world, seen, day }: LocalEclipse,
  context: DayContext,
  f: Formatter,
): EclipseWords {
  const t = strings[f.language];
  const place = placeName(context, f);
  const named = {
    title: `${t.kinds[(seen ?? world).kind]} ${t.eclipses[world.body]}`,
    date: `${f.weekday(day)}, ${f.bs(day)}\n${f.ad(day)}`,
  };
  if (!seen)
    return {
      ...named,
      sight: world.kind === 'penumbral' ? t.tooFaint : t.unseen(place),
      contacts: [],
      notes: [],
    };

  const { inSight, sutak } = seen;
  const body = t.bodies[world.body];
  const [from, to] = [sutak?.start, sutak?.end].map((at) => at && wallClock(at, f.zone).day);
  return {
    ...named,
    sight: `${t.seen(place)}, ${seen.kind === 'total' ? t.allCovered : t.covered(f.number(percentOf(seen)))}`,
    hours: f.timeRange(inSight, day),
    contacts: (['sparsha', 'madhya', 'moksha'] as const).map((term) =>
      momentFact(term, seen[term], { number: day }, f),
    ),
    sutak: {
      ...termWords('sutak', f),
      // Seen from its last day, a range over two days names both.
      value: sutak ? f.timeRange(sutak, from === to ? day : to!) : t.noSutak,
      details: sutak && [t.exempt],
    },
    notes: [
      inSight.start > seen.sparsha && t.rises(body, f.time(inSight.start, day)),
      inSight.end < seen.moksha && t.sets(body, f.time(inSight.end, day)),
      seen.slight && t.slight,
      seen.announced && t.announced,
    ].filter((note) => note !== false),
    warning: world.body === 'sun' ? t.warning : undefined,
  };
}
