import { Directory, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { scratch } from '@/lib/platform/scratch/scratch';
import { withinTime } from '@/lib/platform/timing';
import { ENGINES, PAGE_MARGIN, PAPER } from '@/lib/report/paper';
import { oneAtATime } from '@/lib/utils/one-at-a-time';

import type { Printer } from './print.types';

/** A web view that dies while printing never answers. */
const PRINT_TIMEOUT_MS = 60_000;
const MARGINS = { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN };

const engine = Platform.OS === 'ios' ? 'webkit' : 'chromium';

const queue = oneAtATime();

/** A failed print leaves its part of a file behind, and does not say where. */
function removeUnfinished(): void {
  const folder = new Directory(Paths.cache, 'Print');
  if (folder.exists) folder.list().forEach(({ uri }) => scratch.remove(uri));
}

const printNow: Printer['print'] = async (html, size) => {
  const options = {
    html,
    ...PAPER[size],
    textZoom: 100,
    ...(ENGINES[engine].marginsInCss ? {} : { margins: MARGINS }),
  };
  try {
    return (await withinTime(printToFileAsync(options), PRINT_TIMEOUT_MS)).uri;
  } catch (error) {
    removeUnfinished();
    throw error;
  }
};

export const printer: Printer = {
  engine,

  // One at a time: the screen that began the last one may have been left.
  print: (html, size) => queue(() => printNow(html, size)),
};
