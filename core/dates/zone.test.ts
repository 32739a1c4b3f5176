import { offsetAt } from './zone';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['2027-01-07T05:05Z', '1/7/2027, 16:05'],
  ['2027-01-08T05:05Z', '1/8/2027, 4:05\u202fPM'],
  ['2027-01-09T01:05Z', '1/9/2027, 12:05 pm'],
  ['2027-01-09T13:05Z', '1/10/2027, 12:05 AM'],
  ['2027-01-10T13:05Z', '1/11/2027, 24:05'],
  ['2027-01-11T13:05Z', '01/12/2027 00:05'],
])('%s is read from a clock that writes it as %s', (utc, text) => {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'format', 'get').mockReturnValue(() => text);
  expect(offsetAt(Date.parse(utc), 'Australia/Sydney')).toBe(660);
});
