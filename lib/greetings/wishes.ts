import type { Festival } from '@/core/almanac/festivals/types';
import type { Bilingual } from '@/core/text/language';
import { isSolemn } from '@/lib/art/festival-motif';
import type { Formatter } from '@/lib/i18n/formatter';

/** `{name}` is the festival's name and `{year}` its BS year. */
interface Wording {
  readonly title: Bilingual;
  readonly wish: Bilingual;
}

const title = (en: string, ne: string) => ({ title: { en, ne } });
const wish = (en: string, ne: string) => ({ wish: { en, ne } });

const USUAL: Wording = {
  ...title('Happy {name}', '{name}को शुभकामना'),
  ...wish('May this day bring you joy, peace and good health.', 'यो पर्वले सुख, शान्ति र सुस्वास्थ्य ल्याओस्।'),
};
const DASHAIN = {
  ...title('Happy Dashain', 'बडादशैंको शुभकामना'),
  ...wish('May {name} {year} bring joy, peace and plenty.', '{name} {year} ले सुख, शान्ति र समृद्धि ल्याओस्।'),
};
const TIHAR = {
  ...title('Happy Tihar', 'तिहारको शुभकामना'),
  ...wish('May the festival of lights bring joy to every home.', 'उज्यालो पर्वले घरघरमा खुसी ल्याओस्।'),
};
const HOLI = {
  ...title('Happy Holi', 'होलीको शुभकामना'),
  ...wish('May your days be full of colour and laughter.', 'रङको पर्वले जीवनमा उमङ्ग र उल्लास भरोस्।'),
};
const EID = {
  ...title('Eid Mubarak', 'ईद मुबारक'),
  ...wish('Peace and blessings to you and your family.', 'यो पर्वले शान्ति, सद्भाव र भाइचारा बढाओस्।'),
};
const NEW_YEAR = wish(
  'May the new year bring health, joy and success.',
  'नयाँ वर्षले सुस्वास्थ्य, खुसी र उन्नति ल्याओस्।',
);
const HARVEST = wish('May your fields be rich and your home be full.', 'अन्नबाली सप्रियोस्, घरमा सधैं सह रहोस्।');

const WORDINGS: Readonly<Record<string, Partial<Wording>>> = {
  'nepali-new-year': { ...NEW_YEAR, ...title('Happy New Year {year}', 'नयाँ वर्ष {year} को शुभकामना') },
  'nepal-sambat-new-year': NEW_YEAR,
  'tamu-lhosar': NEW_YEAR,
  'sonam-lhosar': NEW_YEAR,
  'gyalpo-lhosar': NEW_YEAR,
  'mata-tirtha-aunsi': {
    ...title('Happy Mother’s Day', 'आमालाई शुभकामना'),
    ...wish('With love and thanks on {name}.', '{name}मा सुस्वास्थ्य र दीर्घायुको कामना।'),
  },
  'kushe-aunsi': {
    ...title('Happy Father’s Day', 'बुबालाई शुभकामना'),
    ...wish('With love and respect on {name}.', '{name}मा सुस्वास्थ्य र दीर्घायुको कामना।'),
  },
  'buddha-jayanti': wish('May all beings be happy and at peace.', 'सबैको मनमा शान्ति र करुणा छाओस्।'),
  'guru-purnima': wish('With thanks to all who have taught us.', 'ज्ञानको ज्योति दिने सबै गुरुप्रति नमन।'),
  'janai-purnima': wish('May the sacred thread keep you safe.', 'रक्षासूत्रले सधैं तपाईंको रक्षा गरोस्।'),
  'krishna-janmashtami': wish(
    'May Krishna fill your home with love and joy.',
    'श्रीकृष्णको कृपाले घरमा प्रेम र आनन्द छाओस्।',
  ),
  teej: {
    ...title('Happy Teej', 'तीजको शुभकामना'),
    ...wish('Joy and good fortune to every sister.', 'सबै दिदीबहिनीलाई सुख र सौभाग्यको कामना।'),
  },
  'ganesh-chaturthi': wish(
    'May Ganesh clear every obstacle from your way.',
    'श्रीगणेशको कृपाले सबै विघ्नबाधा हटून्।',
  ),
  jitiya: wish('Long life and good health to every child.', 'सन्तानको दीर्घायु र सुस्वास्थ्यको कामना।'),
  ghatasthapana: DASHAIN,
  phulpati: DASHAIN,
  'maha-ashtami': DASHAIN,
  'maha-navami': DASHAIN,
  'vijaya-dashami': DASHAIN,
  'kag-tihar': TIHAR,
  'kukur-tihar': TIHAR,
  'laxmi-puja': TIHAR,
  'gai-tihar': TIHAR,
  'govardhan-puja': TIHAR,
  'bhai-tika': TIHAR,
  'mha-puja': USUAL,
  chhath: wish('May the Sun and Chhathi Maiya bless your family.', 'सूर्यदेव र छठी माताको कृपा सधैं रहोस्।'),
  ubhauli: HARVEST,
  udhauli: HARVEST,
  'yomari-punhi': HARVEST,
  'maghe-sankranti': wish('Wishing you warm days and sweet company.', 'घिउ-चाकुजस्तै मिठास जीवनभर रहोस्।'),
  maghi: USUAL,
  'basanta-panchami': wish('May Saraswati bless you with learning.', 'सरस्वतीको कृपाले विद्या र बुद्धि बढोस्।'),
  'maha-shivaratri': wish('May Pashupatinath watch over us all.', 'श्री पशुपतिनाथले हामी सबैको कल्याण गरून्।'),
  'holi-hills': HOLI,
  'holi-terai': HOLI,
  'eid-al-fitr': EID,
  'eid-al-adha': EID,
  christmas: title('Merry Christmas', 'क्रिसमसको शुभकामना'),
};

/** Every major festival has a card, and so has each community's own great day. A day of mourning has none. */
export const hasGreeting = ({ id, rank }: Festival) => !isSolemn(id) && (rank === 'major' || id in WORDINGS);

export function wishesFor(festival: Festival, year: number, f: Formatter) {
  const wording = { ...USUAL, ...WORDINGS[festival.id] };
  const filled = (text: Bilingual) =>
    text[f.language].replace('{name}', f.name(festival.name)).replace('{year}', f.number(year));
  return { title: filled(wording.title), wish: filled(wording.wish) };
}
