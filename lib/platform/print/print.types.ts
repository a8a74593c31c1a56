import type { PageSize } from '@/lib/report/paper';

export type Printer = {
  /** WebKit prints a CSS pixel larger than Chromium does. */
  engine: 'webkit' | 'chromium';
  /** A scratch PDF, which the caller removes. A browser gives none: its print dialog saves the file. */
  print(html: string, size: PageSize): Promise<string | null>;
};
