import type { PageSize } from '@/lib/report/paper';

export type Printer = {
  /** WebKit prints a CSS pixel larger than Chromium does. */
  engine: 'webkit' | 'chromium';
  /** Whether the HTML must set the page's margins. If not, it must leave them alone. */
  marginsInCss: boolean;
  /** A scratch PDF, which the caller removes. A browser gives none: its print dialog saves the file. */
  print(html: string, size: PageSize): Promise<string | null>;
};
