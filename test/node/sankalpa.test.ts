import fc from 'fast-check';
import { openPackFile } from '@/almanac/bundled';
import wording from '@/assets/karmakanda/sankalpa.json';
import { packInstant } from '@/core/dates/zone';
import { composeSankalpa } from '@/core/karmakanda/sankalpa';
import { samvatsaraOf } from '@/core/almanac/panchanga/samvatsara';
import { yearInWords } from '@/core/karmakanda/years';

const almanac = openPackFile();
const { calendar, panchanga, festivals } = almanac;
const NOBODY = { gotra: '', name: '', place: '', speaker: 'man', land: 'nepal' };

function sankalpa(day, hour, performer = {}) {
  const moment = { day, instant: packInstant(day, hour * 60), sunrise: panchanga.sunrise(day) };
  return composeSankalpa({ wording, intention: 'पूजनं' }, almanac, moment, { ...NOBODY, ...performer })
    .map((phrases) => phrases.map(({ text }) => text).join(''))
    .join(' ');
}

const poush23 = calendar.dayOfIso('2083-09-23');
const dayOf = (festival) => festivals.next(festival, calendar.dayOfIso('2083-01-01')).day;

test('names every element of 23 Poush 2083', () => {
  expect(sankalpa(poush23, 10)).toContain(
    'त्र्यशीत्युत्तरद्विसहस्रतमे वैक्रमाब्दे रौद्रनाम्नि संवत्सरे श्रीसूर्ये दक्षिणायने हेमन्तर्तौ पौषमासे कृष्णपक्षे ' +
      'गुरुवासरान्वितायां अमावास्यायां पुण्यतिथौ पूर्वाषाढानक्षत्रे ध्रुवयोगे चतुष्पदकरणे ' +
      'धनूराशिस्थिते श्रीसूर्ये धनूराशिस्थिते चन्द्रमसि सिंहराशिस्थिते देवगुरौ',
  );
});

test('follows the hour, and keeps the vara until sunrise', () => {
  expect(sankalpa(poush23, 16)).toContain('व्याघातयोगे नागकरणे');
  expect(sankalpa(poush23 + 1, 2)).toContain('शुक्लपक्षे गुरुवासरान्वितायां प्रतिपदि');
  expect(sankalpa(poush23 + 1, 8)).toContain('शुक्लपक्षे शुक्रवासरान्वितायां प्रतिपदि');
});

test('names the month as a patro does', () => {
  expect(sankalpa(dayOf('laxmi-puja'), 19)).toMatch(/कार्तिकमासे कृष्णपक्षे \S+ अमावास्यायां/);
  expect(sankalpa(calendar.dayOfIso('2083-02-25'), 9)).toContain('उत्तरायणे ग्रीष्मर्तौ अधिके ज्येष्ठमासे कृष्णपक्षे');
});

test('the samvatsara skips Ananda, and turns at Chaitra Shukla Pratipada', () => {
  const nameOf = (lunarYear) => wording.samvatsaras[samvatsaraOf({ lunarYear, number: 1 }) - 1];
  expect([2077, 2078, 2082, 2083].map(nameOf)).toEqual([
    'प्रमादिनाम्नि',
    'राक्षसनाम्नि',
    'सिद्धार्थिनाम्नि',
    'रौद्रनाम्नि',
  ]);
  expect(sankalpa(calendar.dayOfIso('2082-12-04'), 12)).toMatch(/सिद्धार्थिनाम्नि.*चैत्रमासे कृष्णपक्षे/);
  expect(sankalpa(calendar.dayOfIso('2082-12-05'), 12)).toMatch(/रौद्रनाम्नि.*चैत्रमासे शुक्लपक्षे/);
});

test.each([
  [1999, 'नवनवत्युत्तरैकोनविंशतिशततमे'],
  [2000, 'द्विसहस्रतमे'],
  [2001, 'एकोत्तरद्विसहस्रतमे'],
  [2004, 'चतुरुत्तरद्विसहस्रतमे'],
  [2006, 'षडुत्तरद्विसहस्रतमे'],
  [2050, 'पञ्चाशदुत्तरद्विसहस्रतमे'],
  [2084, 'चतुरशीत्युत्तरद्विसहस्रतमे'],
  [2100, 'एकविंशतिशततमे'],
])('the year %i is %s', (year, words) => expect(yearInWords(year, wording.numbers)).toBe(words));

test('declines the names for whoever speaks, and keeps what they typed as text', () => {
  expect(sankalpa(poush23, 10)).toMatch(/नेपालदेशे अस्मिन् पुण्यस्थाने .* अमुकगोत्रः अमुकनामा अहं पूजनं करिष्ये/);
  const sita = { gotra: ' काश्यप गोत्र ', name: 'सीता', place: 'Sydney', speaker: 'woman', land: 'abroad' };
  expect(sankalpa(poush23, 10, sita)).toMatch(/कलिप्रथमचरणे भूलोके Sydney-नाम्नि स्थाने .* काश्यपगोत्रा सीतानाम्नी अहं/);
  expect(sankalpa(poush23, 10, { name: '{tithi} $&' })).toContain('{tithi} $&-नामा');
});

test('leaves no blank on any day of the pack', () => {
  const { firstDay, lastDay } = calendar;
  fc.assert(
    fc.property(fc.integer({ min: firstDay, max: lastDay }), fc.nat(23), (day, hour) => {
      expect(sankalpa(day, hour)).toMatch(/^[\u0900-\u0965 ]+$/);
    }),
    {
      seed: 7,
      numRuns: 300,
      examples: [
        [firstDay, 0],
        [lastDay, 23],
      ],
    },
  );
});
