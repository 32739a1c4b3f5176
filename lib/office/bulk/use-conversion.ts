import { useEffect, useState } from 'react';
import { convertSheet, type BulkResult } from '@/core/office/bulk/convert';
import type { BulkChoices } from '@/core/office/bulk/reading';
import type { Sheet } from '@/core/office/bulk/sheet';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useFormat } from '@/lib/i18n/use-i18n';
import { runInSlices } from '@/lib/runtime/run-in-slices';
import { bulkWords } from './words';

/** Converts afresh whenever the sheet or a choice changes. Gives the share done, then the result. */
export function useConversion(sheet: Sheet, { column, era, order }: BulkChoices) {
  const almanac = useAlmanac();
  const f = useFormat();
  const [step, setStep] = useState<IteratorResult<number, BulkResult>>();
  useEffect(
    () => runInSlices(convertSheet(almanac, sheet, { column, era, order }, bulkWords(f, era)), setStep),
    [almanac, sheet, column, era, order, f],
  );
  return step;
}
