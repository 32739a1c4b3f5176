import fc from 'fast-check';
import { toDevanagariDigits } from '../text/digits';
import { formatAmount, parseAmount } from './amount';
import { convert } from './convert';

const seeded = { seed: 2083, numRuns: 500 };
const rupeesOf = (paisa: bigint) => `${paisa / 100n}.${String(paisa % 100n).padStart(2, '0')}`;

describe('parseAmount', () => {
  test.each([
    ['१,५००.५०', '1500.5'],
    ['१५००।५०', '1500.5'],
    ['Rs. 1,50,000/-', '150000'],
    ['रु. २५,०००।-', '25000'],
    ['५०० रुपैयाँ', '500'],
    ['$1,234,567.89', '1234567.89'],
    ['1,500', '1500'],
    ['1.500', '1.5'],
    ['0,500', '0.5'],
    ['12,5', '12.5'],
    ['1.234.567,89', '1234567.89'],
    ['1\u202f500,50', '1500.5'],
    ["1'500.50", '1500.5'],
    ['１５００', '1500'],
    [' 007 ', '7'],
    ['.5', '0.5'],
    ['5.', '5'],
    ['0', '0'],
  ])('reads %s as %s', (text, value) => expect(parseAmount(text)).toEqual({ kind: 'amount', value }));

  test.each([
    ['', 'empty'],
    ['.', 'empty'],
    ['Rs.', 'empty'],
    ['-5', 'negative'],
    ['1e5', 'unreadable'],
    ['5 lakh', 'unreadable'],
    ['1.2.3', 'separators'],
    ['1,5,00', 'separators'],
    ['1500,000', 'separators'],
    ['10 20', 'separators'],
    ['9'.repeat(14), 'too-long'],
    ['1,'.repeat(50_000), 'too-long'],
  ])('refuses case %#', (text, kind) => expect(parseAmount(text)).toEqual({ kind }));

  test.each([
    ['1,5000', 2, { kind: 'separators' }],
    ['१०,००००', 3, { kind: 'separators' }],
    ['1.500,0000', 2, { kind: 'separators' }],
    ['50.000', 0, { kind: 'no-decimals' }],
    ['50,00', 0, { kind: 'no-decimals' }],
    ['50,000.00', 0, { value: '50000' }],
    ['1.500.000', 0, { value: '1500000' }],
    ['50.125', 3, { value: '50.125' }],
    ['151,4425', undefined, { value: '151.4425' }],
  ])('%s with %s decimals gives %j', (text, decimals, parsed) =>
    expect(parseAmount(text, decimals)).toMatchObject(parsed),
  );

  test('reads back any sum as Intl writes it, in either script', () => {
    const formats = ['en-IN', 'en-US', 'de-DE', 'fr-FR', 'de-CH', 'ne-NP'].map(
      (locale) => new Intl.NumberFormat(locale, { minimumFractionDigits: 2 }),
    );
    const sums = fc.bigInt(0n, 10n ** 15n - 1n).map(rupeesOf);
    fc.assert(
      fc.property(sums, fc.constantFrom(...formats), (sum, format) => {
        const expected = { kind: 'amount', value: sum.replace(/\.?0{0,2}$/, '') };
        expect(parseAmount(format.format(sum))).toEqual(expected);
        expect(parseAmount(toDevanagariDigits(formatAmount(sum)))).toEqual(expected);
        expect(formatAmount(sum)).toBe(formats[0].format(sum));
      }),
      seeded,
    );
  });

  test('never throws, and never drops or invents a digit', () => {
    const typed = fc.string({ unit: fc.constantFrom(..."0159,,.. '।-x") });
    const significant = (text: string) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
    fc.assert(
      fc.property(typed, (text) => {
        const parsed = parseAmount(text);
        return parsed.kind !== 'amount' || significant(parsed.value) === significant(text);
      }),
      { ...seeded, numRuns: 5000 },
    );
  });
});

describe('convert', () => {
  const INR = { currency: 'INR', unit: 100, buy: 160, sell: 160.15 };
  const JPY = { currency: 'JPY', unit: 10, buy: 9.49, sell: 9.53 };
  const KWD = { currency: 'KWD', unit: 1, buy: 493.37, sell: 495.32 };

  test('buys foreign money at the buying rate, for its unit', () => {
    expect(convert('1000', INR, 'to-rupees')).toBe('1600.00');
    expect(convert('10000', JPY, 'to-rupees')).toBe('9490.00');
  });

  test('sells it at the selling rate, to its smallest coin', () => {
    expect(convert('1601.5', INR, 'from-rupees')).toBe('1000.00');
    expect(convert('1000', JPY, 'from-rupees')).toBe('1049');
    expect(convert('1000', KWD, 'from-rupees')).toBe('2.019');
  });

  test('rounds half a paisa up, where binary fractions round it down', () => {
    expect(convert('0.5', { ...KWD, buy: 2.01 }, 'to-rupees')).toBe('1.01');
  });

  test('agrees with whole-number arithmetic in paisa', () => {
    const halfUp = (top: bigint, bottom: bigint) => rupeesOf((2n * top + bottom) / (2n * bottom));
    const units = fc.constantFrom(1n, 10n, 100n);
    fc.assert(
      fc.property(fc.bigInt(0n, 10n ** 15n), fc.bigInt(1n, 99_999n), units, (sum, price, unit) => {
        const buy = Number(rupeesOf(price));
        const rate = { currency: 'USD', unit: Number(unit), buy, sell: buy };
        expect(convert(rupeesOf(sum), rate, 'to-rupees')).toBe(halfUp(sum * price, 100n * unit));
        expect(convert(rupeesOf(sum), rate, 'from-rupees')).toBe(halfUp(100n * sum * unit, price));
      }),
      seeded,
    );
  });
});
