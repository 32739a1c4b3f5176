import * as z from 'zod/mini';
import { rateTableSchema, type Rate, type RateTable } from '@/core/api/forex';
import { addRate, at, checkYear, RatesError } from './rate-fields';

/** Anything but a string or a number counts as missing. */
const field = z.catch(
  z.pipe(
    z.union([z.string(), z.number()]),
    z.transform((value) => String(value).trim()),
  ),
  '',
);

const replySchema = z.object({
  status: z.optional(z.object({ code: field })),
  data: z.object({ payload: z.nullable(z.array(z.unknown())) }),
});

const daySchema = z.object({
  date: z.pipe(field, rateTableSchema.shape.publishedOn),
  rates: z.optional(z.unknown()),
});

const ratesSchema = z.array(
  z.object({ currency: z.object({ iso3: field, ISO3: field, unit: field }), buy: field, sell: field }),
);

export interface ReadRates {
  /** The newest day. */
  table: RateTable;
  /** The days before it, newest first. */
  earlier: RateTable[];
  /** Why each other day was not taken. */
  passedOver: string[];
}

function readDays(text: string) {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    throw new RatesError(`This is not JSON: ${(error as Error).message}`);
  }
  const { data: reply } = replySchema.safeParse(json);
  if (!reply) throw new RatesError('This is not in the bank\'s format: it has no "data.payload" list.');
  if (reply.status && reply.status.code !== '200') {
    throw new RatesError(`The bank's answer has status ${reply.status.code}.`);
  }
  return (reply.data.payload ?? []).map((day) => daySchema.safeParse(day).data);
}

function readRates(listed: unknown): Rate[] {
  const { data: rows } = ratesSchema.safeParse(listed);
  if (!rows?.length) throw new RatesError('it has no list of rates.');
  const rates: Rate[] = [];
  for (const { currency, buy, sell } of rows) {
    const code = currency.iso3 || currency.ISO3;
    at(code || 'a row', () => addRate(rates, { currency: code, unit: currency.unit, buy, sell }));
  }
  return rates;
}

/**
 * The sound days up to `today` in Nepal Rastra Bank's JSON, newest first. Its days have come out of
 * order, empty, misdated and with zero rates; one bad rate casts doubt on its whole day.
 */
export function readBankDays(text: string, today: string) {
  const days = readDays(text);
  const dated = days.filter((day) => day !== undefined).sort((a, b) => b.date.localeCompare(a.date));
  const passedOver = dated.length < days.length ? ['A day has no date in the form YYYY-MM-DD.'] : [];

  const tables: RateTable[] = [];
  for (const { date, rates } of dated) {
    try {
      if (date > today) throw new RatesError('it has not begun in Nepal.');
      checkYear(Number(date.slice(0, 4)));
      if (tables.at(-1)?.publishedOn !== date) tables.push({ publishedOn: date, rates: readRates(rates) });
    } catch (error) {
      if (!(error instanceof RatesError)) throw error;
      passedOver.push(`${date}: ${error.message}`);
    }
  }
  return { tables, passedOver };
}

/** As `readBankDays`, but there must be a sound day. */
export function readBankJson(text: string, today: string): ReadRates {
  const { tables, passedOver } = readBankDays(text, today);
  const [table, ...earlier] = tables;
  if (table) return { table, earlier, passedOver };
  throw new RatesError(['No day has usable rates.', ...passedOver.slice(0, 3)].join(' '));
}
