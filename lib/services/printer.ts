import type { ComponentType } from 'react';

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

/** A4 in CSS pixels. */
export const SHEET_PIXELS = {
  portrait: { width: 794, height: 1123 },
  landscape: { width: 1123, height: 794 },
};

export interface PreviewProps extends Pick<PrintJob, 'orientation' | 'html'> {
  /** The size on screen, as a share of `SHEET_PIXELS`. */
  scale: number;
}

export interface Printer {
  /** Draws a sheet as the printer will. It may suspend while its code loads. */
  Preview: ComponentType<PreviewProps>;
  /** Opens the system's print dialog. Closing it without printing is no error. */
  print(job: PrintJob): Promise<void>;
  /** Hands a PDF to the share sheet. Missing in a browser, whose print dialog saves PDFs itself. */
  sharePdf?(job: PrintJob): Promise<void>;
}
