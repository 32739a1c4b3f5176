/** Addresses of the app's typeface, for a page's `@font-face` rules. */
export interface PrintFonts {
  regular: string;
  bold: string;
}

/** An A4 document. */
export interface PrintJob {
  /** The PDF's name, without ".pdf". */
  name: string;
  orientation: 'portrait' | 'landscape';
  html(fonts: PrintFonts): string;
}

export interface Printer {
  /** Opens the system's print dialog. Closing it without printing is no error. */
  print(job: PrintJob): Promise<void>;
  /** Hands a PDF to the share sheet. Missing in a browser, whose print dialog saves PDFs itself. */
  sharePdf?(job: PrintJob): Promise<void>;
}
