import { DateError } from '@/core/dates/errors';
import { PackError } from '@/core/almanac/pack/format';
import { build } from './commands/build';
import { chart } from './commands/chart';
import { days } from './commands/days';
import { muhurats } from './commands/muhurats';
import { keygen, sign } from './commands/signing';
import { InputError } from './errors';

const COMMANDS = new Map<string, (args: string[]) => void | Promise<void>>(
  Object.entries({ build, days, muhurats, chart, keygen, sign }),
);

const USAGE = `Usage: npm run -s almanac -- COMMAND

  build [--sources FOLDER] [--out FILE]   Build a pack from the source tables
        [--today DATE]                    and name the holidays still undated by this BS date
  days FROM TO [--pack FILE]              Print each day between two BS dates, as JSON lines
        [--city NAME]                     with that city's festivals, sunrise and sunset
  muhurats YEAR CEREMONY                  Print the days that the rules alone find, as JSON lines
  chart MOMENT --place=NORTH,EAST         Print the lagna and grahas in sidereal degrees, as JSON
        [--modern] [--pack FILE]          with the modern Sun and Moon in place of the patro's
  keygen --out FILE                       Make a key for signing packs
  sign --key FILE [--pack F] [--out F]    Sign a pack for the backend to serve`;

/** The user's mistake, a bad option or a file that cannot be read; anything else is ours, and keeps its stack. */
const isRefusal = (error: unknown): error is Error =>
  [InputError, DateError, PackError].some((kind) => error instanceof kind) ||
  (error instanceof Error &&
    ('syscall' in error || ('code' in error && /^ERR_PARSE_ARGS/.test(String(error.code)))));

async function run([name = '', ...args]: string[]): Promise<void> {
  if (['help', '--help', '-h'].includes(name)) return console.log(USAGE);
  const command = COMMANDS.get(name);
  if (!command) throw new InputError(name ? `There is no command "${name}".\n\n${USAGE}` : USAGE);
  await command(args);
}

// A reader such as `head` may close the pipe before the last line.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

run(process.argv.slice(2)).catch((error: unknown) => {
  console.error(isRefusal(error) ? error.message : error);
  process.exitCode = 1;
});
