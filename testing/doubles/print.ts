// jest.mock('expo-print', () => jest.requireActual('@/testing/doubles/print'));
import type { FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';

import { exportLog } from './phone-exports';
import { media, newCacheFile } from './phone-media';

/** The "PDF" holds its page size, which is Letter unless told otherwise, and then the HTML. */
export async function printToFileAsync(options: FilePrintOptions) {
  const { html = '', width = 612, height = 792 } = options;
  if (exportLog.isPrinting) throw new Error('Another print is in progress.');
  exportLog.printed.push(options);
  const file = newCacheFile('Print', '.pdf');
  // Android makes the file first, and leaves it there whatever follows.
  if (Platform.OS === 'android') file.write('');
  exportLog.isPrinting = true;
  try {
    await media.onCall('printToFileAsync');
  } finally {
    exportLog.isPrinting = false;
  }
  file.write(`%PDF-1.4\n/MediaBox [0 0 ${width} ${height}]\n${html}\n%%EOF`);
  return { uri: file.uri, numberOfPages: 1 };
}
