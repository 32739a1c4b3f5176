import { readdirSync } from 'node:fs';
import fc from 'fast-check';
import { openPackFile } from '@/almanac/bundled';
import { nextFestivalDays } from '@/core/karmakanda/next-dates';
import { openText } from '@/core/karmakanda/open';
import { toRoman } from '@/core/karmakanda/roman';
import { catalogSchema } from '@/core/karmakanda/schema';
import { NAMED_CEREMONIES } from '@/core/almanac/muhurat/types';
import { CATALOG } from '@/lib/karmakanda/catalog';
import { BUNDLED_FILES } from '@/lib/karmakanda/files';
import { rowsOf } from '@/lib/karmakanda/rows';
import { findTexts } from '@/lib/karmakanda/search';
import { checked } from '../support/checked-texts';

const almanac = openPackFile();
const entryOf = (id) => CATALOG.find((entry) => entry.id === id);
const namesIn = (folder) =>
  readdirSync(`assets/karmakanda/${folder}`)
    .map((file) => file.replace('.json', ''))
    .sort();

let texts, passages;
beforeAll(async () => {
  texts = await Promise.all(CATALOG.map((entry) => openText(entry, checked(BUNDLED_FILES))));
  passages = texts.flatMap(({ body }) => body.flatMap((step) => step.passages));
});

describe('the library', () => {
  test('lists 47 texts, and uses every file', () => {
    expect(catalogSchema.parse(CATALOG)).toHaveLength(47);
    expect(CATALOG.map(({ id }) => id).sort()).toEqual(namesIn('texts'));
    expect([...new Set(passages.map(({ reference }) => reference.split('/')[0]))].sort()).toEqual(
      namesIn('verses'),
    );
  });

  // A sum is a hymn's own verses and those that tell the fruit of reciting it.
  test.each(
    Object.entries({
      'rudri-1': 10,
      'rudri-2': 22,
      'rudri-3': 17,
      'rudri-4': 17,
      'rudri-5': 66,
      'rudri-6': 8,
      'rudri-7': 7,
      'rudri-8': 29,
      shanti: 24,
      svasti: 10,
      'pitri-sukta': 13,
      'shri-sukta': 15,
      ganesha: 8,
      panchakshara: 5 + 1,
      lingashtaka: 8 + 1,
      rudrashtaka: 8 + 1,
      bilvashtaka: 9 + 1,
      mahimna: 32 + 11,
      umamaheshvara: 12 + 1,
      mahalakshmi: 8 + 3,
      navagraha: 9 + 3,
      shashthi: 9 + 6,
      saraswati: 19 + 2,
      'aditya-hridaya': 31,
      'durga-saptashloki': 7,
      'durga-argala': 27,
      'durga-kshamapana': 9,
      'sahasranama-opening': 15,
      sahasranama: 108,
      'sahasranama-fruits': 22,
      'gita-12': 20,
      'gita-15': 20,
      'hanuman-chalisa': 40,
      'aarti-jagadish': 8,
      'aarti-ganesh': 6,
      'aarti-shiva': 8,
      'aarti-durga': 13,
      'aarti-lakshmi': 8,
      'shiva-tandava': 15,
      madhurashtaka: 8,
      achyutashtaka: 8 + 1,
      bhavanyashtaka: 8,
      devyaparadha: 12,
    }),
  )('%s is recited whole, in %i verses', (name, count) => {
    expect(passages.find(({ reference }) => reference === name).verses).toHaveLength(count);
  });

  test('the Rudri has its eight chapters in order, each cited to its verses', () => {
    const chapters = texts
      .find(({ id }) => id === 'rudri')
      .body.flatMap((step) => step.passages)
      .filter(({ reference }) => /^rudri-\d$/.test(reference));
    expect(chapters.map(({ source }) => source.en.replace('Shukla Yajurveda ', ''))).toEqual([
      '23.19, 23.33–34, 34.49, 34.1–6',
      '31.1–22',
      '17.33–49',
      '33.30–33, 7.12, 7.16, 7.42, 33.34–43',
      '16.1–66',
      '3.56–63',
      '39.7–13',
      '18.1–29',
    ]);
  });

  test('every mantra that is said on its own has its meaning', () => {
    const bare = passages.filter(({ verses }) => verses.length === 1 && !verses[0].meaning);
    expect(bare.map(({ reference }) => reference)).toEqual([]);
  });

  test('every rite has materials and one sankalpa', () => {
    for (const { id, materials, body } of texts.filter(
      ({ recitation, id }) => !recitation && id !== 'after-a-death',
    ))
      expect([id, materials.length > 0, body.filter((step) => step.sankalpa).length]).toEqual([id, true, 1]);
  });

  test.each([
    ['pasni', 'The first mouthful', 'हन्त'],
    ['dashain-tika', 'Worship of Aparajita', 'अपराजितायै'],
    ['dashain-tika', 'Farewell and sprinkling', 'गच्छ गच्छ परं स्थानं'],
    ['bibaha', 'Kanyadan', 'कन्यां कनकसम्पन्नां'],
    ['bhai-tika', 'Food and gifts', 'भ्रातस्तवानुजाताहं'],
    ['shraddha', 'Water before the pinda', 'अत्रावनेनिक्ष्व'],
    ['shraddha', 'Asking their blessing', 'दातारो'],
    ['sorha-shraddha', 'Giving the six pindas', 'अस्मद्वृद्धप्रमातामह सपत्नीक'],
    ['tarpan', 'Water for the ancestors', 'अस्मद्वृद्धप्रमातामही'],
  ])('%s has its mantra at "%s"', (id, title, words) => {
    const step = texts.find((text) => text.id === id).body.find((each) => each.title.en === title);
    expect(JSON.stringify(step.passages)).toContain(words);
  });

  test('nothing is elided, and no two rows or materials of a text share a name', () => {
    expect(JSON.stringify(texts)).not.toMatch(/…|\.\.\./);
    for (const text of texts)
      for (const keys of [rowsOf(text).map(({ key }) => key), text.materials.map(({ ne }) => ne)])
        expect([...new Set(keys)]).toEqual(keys);
  });

  test('a text loads only the files that it needs', async () => {
    const asked = [];
    const watched = (loads) =>
      Object.fromEntries(
        Object.entries(loads).map(([name, load]) => [name, () => (asked.push(name), load())]),
      );
    await openText(entryOf('ganesh-stotra'), {
      ...BUNDLED_FILES,
      texts: watched(BUNDLED_FILES.texts),
      verses: watched(BUNDLED_FILES.verses),
    });
    expect(asked).toEqual(['ganesh-stotra', 'puja', 'ganesha']);
  });
});

describe('a slip in a data file is named', () => {
  const edited = (load, edit) => async () => {
    const file = JSON.parse(JSON.stringify((await load()).default));
    edit(file);
    return { default: file };
  };

  test.each([
    [
      'texts',
      'gita',
      (text) => (text.purpose.ne = ''),
      /texts\/gita.json[^]*Nepali is missing[^]*purpose.ne/,
    ],
    ['texts', 'gita', (text) => delete text.steps[1].title, /A step needs a title[^]*steps\[1\]/],
    ['texts', 'gita', (text) => (text.steps[0].recite = ['gita-13']), /no file verses\/gita-13.json/],
    ['texts', 'gita', (text) => (text.steps[0].recite = ['gita-12/21']), /gita-12.json has no verse "21"/],
    ['texts', 'gita', (text) => text.steps.push({ include: 'ending' }), /shared-steps.json has no "ending"/],
    [
      'texts',
      'gita',
      (text) => text.steps.push({ include: 'sankalpa' }),
      /has a sankalpa but no "intention"/,
    ],
    [
      'verses',
      'gita-12',
      (file) => (file.verses[3].lines[1] = 'रता:'),
      /gita-12.json[^]*Devanagari alone[^]*verses\[3\]/,
    ],
    ['verses', 'gita-12', (file) => (file.verses[3].id = '1'), /Two verses share an id/],
  ])('in %s/%s: case %#', async (folder, name, edit, message) => {
    const files = {
      ...BUNDLED_FILES,
      [folder]: { ...BUNDLED_FILES[folder], [name]: edited(BUNDLED_FILES[folder][name], edit) },
    };
    await expect(openText(entryOf('gita'), checked(files))).rejects.toThrow(message);
  });
});

describe('search', () => {
  test.each(
    Object.entries({
      chhaiti: 'chhaiti, chaithi',
      nwaran: 'nwaran, nuwaran, namakaran',
      pasni: 'pasni, annaprashan, bhat khuwai',
      chudakarma: 'chhewar, chewar',
      bratabandha: 'bratabandha, bartaman, ब्रतबन्ध, व्रतबन्ध, Vratbandh',
      bibaha: 'bibaha, bihe, vivah, बिबाह',
      'griha-pravesh': 'grihapravesh, ghar paincho',
      janmotsav: 'janmadin, birthday puja',
      chaurasi: 'chaurasi, 84 puja, ८४',
      shraddha: 'shraddha, sraddha, saraddhe',
      tarpan: 'tarpan',
      rudri: 'rudri, rudrabhishek',
      hom: 'hom, hawan, havan',
      satyanarayan: 'satyanarayan',
      'graha-shanti': 'graha shanti, nawagraha',
      ghatasthapana: 'jamara',
      'dashain-tika': 'dashain, dasain tika',
      'laxmi-puja': 'laxmi, lakshmi, tihar',
      'bhai-tika': 'bhai tika, vai tika',
      'janai-purnima': 'janai, rakshya bandhan',
      teej: 'teej, tij, haritalika',
      'rishi-panchami': 'rishi panchami',
      chhath: 'chhath, chhat',
      'saraswati-puja': 'saraswati, shree panchami',
      sandhya: 'sandhya, gayatri',
      sankalpa: 'sankalpa, संकल्प',
      'swasti-shanti': 'swasti bachan, shanti path',
      mahamrityunjaya: 'maha mrityunjay',
      'ganesh-stotra': 'ganesh, sankatnashan',
      'shiva-stotra': 'shiva, shiv',
      'vishnu-sahasranama': 'bishnu, vishnu sahasranam',
      gita: 'gita, geeta',
      swasthani: 'swasthani, sosthani, स्वस्थानी',
      'hanuman-chalisa': 'hanuman, chalisa, चालिसा',
      'aarti-jagadish': 'aarti, arti, आरती',
      'aarti-lakshmi': 'laxmi aarti',
      'shiva-tandava': 'shiv tandav',
      'sorha-shraddha': 'pitri paksha',
      'after-a-death': 'kiriya, काजकिरिया, barkhi',
    }),
  )('puts %s first for its titles and for: %s', (id, typed) => {
    for (const query of [...typed.split(', '), ...Object.values(entryOf(id).title)])
      expect([query, findTexts(query)[0]?.id]).toEqual([query, id]);
  });
});

describe('links', () => {
  const from = almanac.calendar.dayOfIso('2083-01-01');

  test('every ceremony has a text, and every festival that a text names has a next day', () => {
    expect(CATALOG.map(({ muhurat }) => muhurat)).toEqual(expect.arrayContaining(NAMED_CEREMONIES));
    const ids = CATALOG.flatMap(({ festivals }) => festivals ?? []);
    expect(
      nextFestivalDays(almanac, ids, from)
        .map(({ festival }) => festival.id)
        .sort(),
    ).toEqual(ids.sort());
  });

  test('the next muhurat is the first of its own rite, even in the next year', () => {
    const [first] = almanac.muhurats.published(2083, 'other').filter(({ rite }) => rite === 'griha-pravesh');
    expect(almanac.muhurats.nextPublished('griha-pravesh', from - 1).id).toBe(first.id);
    expect(almanac.muhurats.nextPublished('griha-pravesh', first.day).id).toBe(first.id);
    expect(almanac.muhurats.nextPublished('bibaha', almanac.calendar.lastDay)).toBeUndefined();
  });
});

describe('Roman letters', () => {
  test('spell a mantra as Nepalis would', () => {
    expect(toRoman('ॐ नमः शिवाय')).toBe('om namah shivāya');
    expect(toRoman('धियो यो नः प्रचोदयात्')).toBe('dhiyo yo nah prachodayāt');
    expect(toRoman('मृत्योर्मुक्षीय माऽमृतात्')).toBe("mrityormukshīya mā'mritāt");
  });

  test.each([
    ['जय हनुमान ज्ञान गुन सागर', 'jay hanumān gyān gun sāgar'],
    ['रघुपति कीन्ही बहुत बड़ाई', 'raghupati kīnhī bahut badāī'],
    ['काँधे मूँज जनेऊ साजै', 'kāndhe mūnj janeū sājai'],
    ['अंजनि पुत्र पवनसुत नामा', 'anjani putra pavanasut nāmā'],
    ['संकट तें न सन्त नहिं', 'sankat ten na sant nahin'],
  ])('say Awadhi and Hindi as they are spoken: %s', (words, roman) => {
    expect(toRoman(words, { vernacular: true })).toBe(roman);
  });

  test('cover every verse, in letters that the typeface has', () => {
    const all = passages.flatMap(({ verses, vernacular }) =>
      verses.map(({ lines }) => toRoman(lines.join(' '), { vernacular })),
    );
    expect(all.join(' ').match(/[^a-zāīū' ,|-]/g)).toBeNull();
  });

  test('leave a name typed in Roman letters alone', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[A-Za-z .'-]*$/), (name) => toRoman(`${name}-नामा`) === `${name}-nāmā`),
      { seed: 7 },
    );
  });
});
