import * as z from 'zod/mini';
import { asInstant, DAY_MS, type Instant, type Interval } from '../../dates/types';
import { cached } from './cached';
import { AWAITED, decodeIntegers, encodeIntegers } from './column';

/** Four years. Blocks count from 1970, so that a pack which moves a new year moves no event. */
const BLOCK_MS = 1461 * DAY_MS;

/** A moment, with some whole numbers that describe it. */
export interface EventRow {
  readonly at: Instant;
  readonly values: readonly number[];
}

export const eventColumnSchema = z.lazy(() =>
  z.object({
    firstBlock: z.int(),
    /** The seconds in which moments are counted. */
    unit: z.int().check(z.positive()),
    /** How many values follow each moment. */
    values: z.int().check(z.positive()),
    /** Parted by spaces. In each, a moment is its gap from the one before, or from the block's start. */
    blocks: z.string(),
  }),
);

export type EventColumn = z.infer<typeof eventColumnSchema>;

const blockOf = (instant: number) => Math.floor(instant / BLOCK_MS);

/** The interval, widened to whole blocks. A builder fills all of it, so that two packs join without a gap. */
export const wholeBlocks = ({ start, end }: Interval): Interval => ({
  start: asInstant(blockOf(start) * BLOCK_MS),
  end: asInstant((blockOf(end - 1) + 1) * BLOCK_MS),
});

/** `rows` are all the events of `span`, in order. */
export function encodeEvents(rows: readonly EventRow[], span: Interval, unit: number): EventColumn {
  const firstBlock = blockOf(span.start);
  const blocks = Array.from({ length: blockOf(span.end - 1) - firstBlock + 1 }, (_, index) => {
    const inBlock = rows.filter(({ at }) => blockOf(at) === firstBlock + index);
    const counts = inBlock.map(({ at }) => Math.round((at - blockOf(at) * BLOCK_MS) / (unit * 1000)));
    return encodeIntegers(
      inBlock.flatMap(({ values }, row) => [counts[row]! - (counts[row - 1] ?? 0), ...values]),
    );
  });
  return { firstBlock, unit, values: rows[0]?.values.length ?? 1, blocks: blocks.join(' ') };
}

function decodeBlock({ unit, values }: EventColumn, text: string, block: number): EventRow[] {
  const numbers = decodeIntegers(text);
  if (numbers.length % (values + 1) > 0) throw new RangeError('A column ends inside an event.');
  const rows: EventRow[] = [];
  for (let index = 0, at = block * BLOCK_MS; index < numbers.length; index += values + 1) {
    at += numbers[index]! * unit * 1000;
    if (numbers[index]! < 0 || at > (block + 1) * BLOCK_MS) throw new RangeError('An event is out of order.');
    rows.push({ at: asInstant(at), values: numbers.slice(index + 1, index + 1 + values) });
  }
  return rows;
}

const textsOf = ({ blocks }: EventColumn) => blocks.split(' ');

export const allEvents = (column: EventColumn) =>
  textsOf(column).flatMap((text, index) => decodeBlock(column, text, column.firstBlock + index));

/** Gives the events of any interval, in order. A block is decoded when it is first asked for. */
export function openEvents(column: EventColumn): (interval: Interval) => EventRow[] {
  let count: number | undefined;
  let rowsOf: ((block: number) => EventRow[]) | undefined;
  return ({ start, end }) => {
    const { firstBlock } = column;
    count ??= textsOf(column).length;
    rowsOf ??= cached((block: number) => decodeBlock(column, textsOf(column)[block - firstBlock]!, block));
    const last = Math.min(blockOf(end), firstBlock + count - 1);
    const found: EventRow[] = [];
    for (let block = Math.max(blockOf(start - 1), firstBlock); block <= last; block++)
      found.push(...rowsOf(block).filter(({ at }) => at >= start && at < end));
    return found;
  };
}

/** The column's `blocks`, with each one awaited unless it touches `kept`. */
export function awaitedBlocks(column: EventColumn, kept?: Interval): string {
  const isKept = (block: number) => kept && block >= blockOf(kept.start) && block <= blockOf(kept.end);
  return textsOf(column)
    .map((text, index) => (isKept(column.firstBlock + index) ? text : AWAITED))
    .join(' ');
}

/** A pack's own blocks, between the bundled ones that lie before and after them. */
export function fillEvents(own: EventColumn, bundled: EventColumn): EventColumn {
  const offset = own.firstBlock - bundled.firstBlock;
  const fits = own.unit === bundled.unit && own.values === bundled.values;
  if (!fits || offset < 0 || offset > textsOf(bundled).length) return own;
  return {
    unit: own.unit,
    values: own.values,
    firstBlock: bundled.firstBlock,
    // Joined when read, since the bundled blocks may still be awaited.
    get blocks() {
      const [mine, blocks] = [textsOf(own), textsOf(bundled)];
      blocks.splice(offset, mine.length, ...mine);
      return blocks.join(' ');
    },
  };
}
