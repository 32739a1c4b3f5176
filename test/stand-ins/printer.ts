import { createElement } from 'react';
import type { PreviewProps, Printer, PrintJob } from '@/lib/services/printer';

/** A phone's printer that keeps what it is given. Set `failure` to make it refuse. */
export function createPrinterStandIn() {
  const take = (action: 'print' | 'pdf') => async (job: PrintJob) => {
    if (printer.failure) throw printer.failure;
    printer.jobs.push({ ...job, action });
  };
  const printer = {
    jobs: [] as (PrintJob & { action: 'print' | 'pdf' })[],
    failure: undefined as Error | undefined,
    Preview: (props: PreviewProps) => createElement('View', { testID: 'sheet', ...props }),
    print: take('print'),
    sharePdf: take('pdf'),
  };
  return printer satisfies Printer;
}
