import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import type { RateTable } from '@/core/api/forex';
import { asInstant } from '@/core/dates/types';
import { formatPrice } from '@/core/forex/amount';
import { readSettings } from '../settings';
import { readBankJson } from './bank-json';
import { openHistory } from './history';
import { nepalDate } from './nepal-date';
import { RatesError } from './rate-fields';
import { lostCurrencies, mergeSameDay, wildRates } from './review';
import { readSpreadsheet } from './spreadsheet';
import { loadRates, saveRates } from './store';

const MAX_FILE_MB = 5;

const USAGE = `Usage: npm run forex -- FILE [OPTIONS]

Imports exchange rates into DATA_DIR from Nepal Rastra Bank's JSON, or from a CSV
with the columns date, currency, unit, buy and sell. Rates for the stored day
correct the currencies that they list, and keep the rest. Earlier days fill in
the history.

  --date YYYY-MM-DD              the AD day of a CSV that has no date column
  --order day-first|month-first  how to read a CSV's dates such as 01/04/2026
  --older                        replace the stored table even though its day is later
  --confirm                      take rates that were refused as unlikely
  --drop-missing                 remove the stored currencies that the file leaves out`;

/** The table that will be served in place of `stored`. Throws if it needs an option that was not given. */
function reviewed(stored: RateTable | undefined, table: RateTable, { confirm = false, dropMissing = false }) {
  const merged = dropMissing ? table : mergeSameDay(stored, table);
  const wild = wildRates(stored, merged);
  if (wild.length > 0 && !confirm)
    throw new RatesError(`${wild.join('\n')}\nIf that is right, add --confirm.`);
  const lost = lostCurrencies(stored, merged);
  if (lost && !dropMissing) throw new RatesError(`${lost} List them, or add --drop-missing to remove them.`);
  return merged;
}

function printRates(table: RateTable, served: RateTable) {
  const price = (value: number) => formatPrice(value).padStart(10);
  for (const { currency, unit, buy, sell } of table.rates) {
    console.log(`${currency} ${String(unit).padStart(5)} ${price(buy)} ${price(sell)}`);
  }
  console.log(`Imported these rates for ${table.publishedOn}.`);
  const kept = served.rates.length - table.rates.length;
  if (kept > 0) console.log(`Kept the other ${kept} of that day.`);
}

async function main() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      date: { type: 'string' },
      order: { type: 'string' },
      older: { type: 'boolean' },
      confirm: { type: 'boolean' },
      'drop-missing': { type: 'boolean' },
      help: { type: 'boolean' },
    },
  });
  const { date, order, older, confirm, 'drop-missing': dropMissing, help } = values;
  const [file, ...others] = positionals;
  if (help) return console.log(USAGE);
  if (!file || others.length > 0) throw new RatesError(`Name one file.\n\n${USAGE}`);
  if (order !== undefined && order !== 'day-first' && order !== 'month-first') {
    throw new RatesError('--order must be day-first or month-first.');
  }
  const { DATA_DIR } = readSettings(process.env);

  if ((await stat(file)).size > MAX_FILE_MB * 2 ** 20)
    throw new RatesError(`${file} is over ${MAX_FILE_MB} MB.`);
  const text = new TextDecoder().decode(await readFile(file));
  const today = nepalDate(asInstant(Date.now()));
  const isJson = /\.json$/i.test(file) || /^\s*[{[]/.test(text);
  if (isJson && date) throw new RatesError('The file has its own dates. Leave out --date.');
  const { table, earlier, passedOver } = isJson
    ? readBankJson(text, today)
    : readSpreadsheet(text, today, { date, order });

  const stored = await loadRates(DATA_DIR);
  const isPast = !!stored && stored.publishedOn > table.publishedOn;
  const served = isPast && !older ? undefined : reviewed(stored, table, { confirm, dropMissing });
  const past = served ? earlier : [table, ...earlier];

  const history = await openHistory(DATA_DIR, stored);
  if (isPast && older) history.remove(stored);
  if (served) history.put(served);
  const doubts = history
    .fill(past, { confirmed: confirm })
    .map((doubt) => `${doubt} If that is right, add --confirm.`);
  const filled = past.length - doubts.length;
  if (!served && filled === 0) throw new RatesError(doubts.join('\n'));
  await history.save();
  if (served) await saveRates(DATA_DIR, served);

  for (const cause of [...passedOver, ...doubts]) console.warn(`Passed over. ${cause}`);
  if (served) printRates(table, served);
  else console.log(`The rates for ${stored?.publishedOn} are still served. To go back, add --older.`);
  if (filled > 0) console.log(`Put ${filled} earlier ${filled === 1 ? 'day' : 'days'} in the history.`);
}

main().catch((error: Error) => {
  console.error(`Nothing was imported. ${error.message}`);
  process.exitCode = 1;
});
