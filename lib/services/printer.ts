/** The font families that a printout may use. They are the names under which the app loads them. */
export const PRINT_FONTS = { regular: 'NotoSansDevanagari_400Regular', bold: 'NotoSansDevanagari_700Bold' };

/** One A4 sheet or several. */
export interface PrintJob {
  /** The PDF's name, without ".pdf". */
  name: string;
  orientation: 'portrait' | 'landscape';
  /** An HTML fragment that brings its own styles and margins, with an `article` for each sheet. */
  html: string;
  sheets: number;
}

export interface Printer {
  /** Opens the system's print dialog. Closing it without printing is no error. */
  print(job: PrintJob): Promise<void>;
  /** Hands a PDF to the share sheet. Missing in a browser, whose print dialog saves PDFs itself. */
  sharePdf?(job: PrintJob): Promise<void>;
}
