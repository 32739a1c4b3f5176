import fc from 'fast-check';
import { createSearch } from './search';
import { foldSpelling } from './spelling';

test.each([
  ['Dashain', 'dasain', 'दशैं', 'दसैँ', 'DASHAIN!'],
  ['Bhai Tika', 'bhaitika', 'भाइटीका', 'bhai-teeka', 'vai tika'],
  ['Chhath', 'chhat', 'chath', 'छठ'],
  ['Laxmi Puja', 'lakshmi pooja', 'लक्ष्मीपूजा', 'Lakṣmī pūjā'],
  ['Phulpati', 'fulpati', 'फूलपाती'],
  ['Lhosar', 'losar', 'ल्होसार'],
  ['Aunsi', 'aushi', 'औंसी', 'औँसी'],
  ['Bibaha', 'vivah', 'विवाह', 'बिबाह'],
  ['Sankranti', 'संक्रान्ति', 'सङ्क्रान्ति'],
  ['yagya', 'yajna', 'यज्ञ'],
])('%s has one key in all its spellings', (...spellings) => {
  expect(new Set(spellings.map(foldSpelling)).size).toBe(1);
});

const names = ['Ganesh Chaturthi', 'Chhath', 'महाशिवरात्रि', 'Bhai Tika', 'São Paulo', 'New York', 'Newark'];
const search = createSearch(names, (name) => [name]);

test('a whole word comes before the start of one', () => {
  expect(search('chhat')).toEqual(['Chhath', 'Ganesh Chaturthi']);
  expect(search('new')).toEqual(['New York', 'Newark']);
});

test.each([
  ['shivaratri', 'महाशिवरात्रि'],
  ['tika bhai', 'Bhai Tika'],
  ['भाइ', 'Bhai Tika'],
  ['sao', 'São Paulo'],
  ['ganesj', 'Ganesh Chaturthi'],
  ['bhaitkia', 'Bhai Tika'],
])('%s finds %s', (query, name) => {
  expect(search(query)).toEqual([name]);
});

test('a blank query gives everything, and nonsense nothing', () => {
  expect(search('  ')).toEqual(names);
  expect(search('?!')).toEqual([]);
  expect(search('lorem')).toEqual([]);
});

test('any name finds itself, and no query throws', () => {
  const word = fc.string({ unit: fc.constantFrom(...'abhsyकखषािे्ं'), minLength: 1, maxLength: 12 });
  fc.assert(
    fc.property(word, fc.string({ unit: 'binary' }), (name, noise) => {
      const find = createSearch([...names, name], (each) => [each]);
      expect(find(name)).toContain(name);
      expect(find(noise).length).toBeLessThanOrEqual(names.length + 1);
    }),
    { seed: 2083 },
  );
});

test.each([
  ['होली', 'ह\u093e\u0947ली'],
  ['औंसी', 'अ\u093e\u0948ंसी'],
  ['दशैं', 'दश\u0902\u0948'],
  ['कृष्ण', 'कृष्ण\u094d\u093e'],
  ['तीज', 'त\u0940\u0940ज'],
  ['Vishwakarma', 'Bishwokarma'],
])('%s has the same key however its letters were typed', (usual, typed) => {
  expect(foldSpelling(typed)).toBe(foldSpelling(usual));
});

test('names rank by how many words match', () => {
  expect(search('new york pizza')).toEqual(['New York']);
  expect(search('chhath ganesh chaturthi lorem')[0]).toBe('Ganesh Chaturthi');
  expect(search('new yrok')).toEqual(['New York']);
  expect(search('lorem ipsum')).toEqual([]);
});

test('a name stays first whatever extra words stand round it', () => {
  const extras = fc.array(fc.constantFrom('when', 'is', 'पर्व', 'ko', 'lorem', 'city', '?', '7'), {
    maxLength: 3,
  });
  fc.assert(
    fc.property(fc.constantFrom(...names), extras, extras, (name, before, after) => {
      expect(search([...before, name, ...after].join(' '))[0]).toBe(name);
    }),
    { seed: 2083 },
  );
});
