import { openPackFile } from '@/almanac/bundled';
import { isoDate } from '../../dates/iso';
import { createFestivalSearch } from './search';

const almanac = openPackFile();
const { calendar } = almanac;
const search = createFestivalSearch(almanac, calendar.dayOfIso('2083-09-23'));
const ids = (query) => search(query).map(({ festival }) => festival.id);
const dates = (query) => search(query).map(({ next }) => next && isoDate(calendar.toBs(next.day)));

test.each([
  ['vijaya-dashami', ['dashain', 'dasain', 'Dashai', 'dasai', 'दशैं', 'दसैँ', 'दशै', 'bijaya dasami']],
  ['bhai-tika', ['bhaitika', 'bhai teeka', 'भाइटीका', 'भाई टिका', 'vaitika', 'kija puja']],
  ['chhath', ['chhath', 'chhat', 'chath', 'छठ', 'chhath puja']],
  ['teej', ['teej', 'tij', 'तीज', 'तिज']],
  ['maha-shivaratri', ['shivaratri', 'sivaratri', 'shivratri', 'शिवरात्री']],
  ['krishna-janmashtami', ['janmastami', 'krishna astami', 'कृष्णाष्टमी']],
  ['janai-purnima', ['rakshya bandhan', 'rakhi', 'janai poornima']],
  ['laxmi-puja', ['lakshmi pooja', 'dipawali', 'diwali']],
  ['holi-hills', ['holi', 'होली', 'phagu purnima']],
  ['mata-tirtha-aunsi', ['mothers day', 'matatirtha ausi']],
  ['eid-al-fitr', ['eid', 'ईद', 'id ul fitr']],
])('%s is the first result for its usual spellings', (id, queries) => {
  expect(queries.map((query) => [query, ids(query)[0]])).toEqual(queries.map((query) => [query, id]));
});

test('each festival is found by both its names', () => {
  const lost = almanac.festivals
    .all()
    .filter(
      ({ id, name, vaishnavaOf }) =>
        !vaishnavaOf && !(ids(name.en).includes(id) && ids(name.ne).includes(id)),
    );
  expect(lost).toEqual([]);
});

test('a name is not found across the gap between two other words', () => {
  expect(ids('dashain')).not.toContain('guru-gobind-singh-jayanti');
  expect(ids('bodhiniekadashi')).toContain('haribodhini-ekadashi');
});

test('equal fits come soonest first', () => {
  expect(ids('lhosar')).toEqual(['tol-lhosar', 'sonam-lhosar', 'gyalpo-lhosar', 'tamu-lhosar']);
  expect(ids('tihar')).toEqual(
    expect.arrayContaining(['kag-tihar', 'laxmi-puja', 'govardhan-puja', 'bhai-tika']),
  );
  expect(ids('ekadashi').slice(0, 3)).toEqual([
    'poush-putrada-ekadashi',
    'poush-putrada-ekadashi-vaishnava',
    'shattila-ekadashi',
  ]);
});

test('a year in the query is BS or AD, whichever is nearer', () => {
  expect(dates('bhai tika २०८१')).toEqual(['2081-07-18']);
  expect(dates('2025 bhai tika')).toEqual(['2082-07-06']);
  expect(dates('ram navami 2083')).toEqual([]);
  expect(dates('teej 2500')).toEqual([]);
});

test('an Eid that is not announced has no date', () => {
  expect(search('eid al fitr')[0]).toEqual({
    festival: almanac.festivals.byId('eid-al-fitr'),
    next: undefined,
  });
});

test('a clock outside the pack still gets an answer', () => {
  expect(createFestivalSearch(almanac, calendar.lastDay + 500)('teej')[0].next).toBeUndefined();
  expect(calendar.toBs(createFestivalSearch(almanac, -50_000)('teej')[0].next.day).year).toBe(1970);
});

test.each([
  ['vijaya-dashami', ['दशैंको टीका', 'dashainko tika', 'when is dashain', 'दशैं कहिले हो', '२०८४ सालको दशैं']],
  ['teej', ['तीज पर्व', 'teej 84', 'teej puja', 'teej 208']],
  ['chhath', ['chhath 2084', 'छठको मिति', 'छठ २०८४']],
  ['kag-tihar', ['tihar parva', 'tihar in nepal']],
  ['poush-putrada-ekadashi', ['ekadashi vrat', 'next ekadashi']],
  ['indra-jatra', ['indra jatra kathmandu']],
])('%s stays first among extra words', (id, queries) => {
  expect(queries.map((query) => [query, ids(query)[0]])).toEqual(queries.map((query) => [query, id]));
});

test.each(['छठको', 'chhathko'])('“%s” finds Chhath, and then the day that is named after it', (query) => {
  expect(ids(query).slice(0, 2)).toEqual(['chhath', 'chhath-kharna']);
});

test('no extra word or year takes first place from a major festival', () => {
  const queries = almanac.festivals
    .all()
    .filter(({ rank }) => rank === 'major')
    .flatMap(({ id, name }) =>
      [`when is ${name.en}`, `${name.en} 2084`, `${name.ne} कहिले हो`, `${name.ne} ०८४`].map((query) => ({
        id,
        query,
      })),
    );
  expect(queries.filter(({ id, query }) => ids(query)[0] !== id)).toEqual([]);
});

test('a year may be short or name its era, and a number in a name is no year', () => {
  for (const year of ['81', '०८१', '24', '2081 BS', 'सन् २०२४', '2081/82'])
    expect([year, dates(`bhai tika ${year}`)[0]]).toEqual([year, '2081-07-18']);
  expect(dates('bhai tika 2030 BS')[0]).toMatch(/^2030/);
  expect(dates('bhai tika 2500 BS')).toEqual([]);
  expect(dates('asar 15')).toEqual(['2084-03-15']);
  expect(dates('asar 15 2080')).toEqual(['2080-03-15']);
  expect(ids('festivals of 2084')).toEqual(ids('2084'));
});
