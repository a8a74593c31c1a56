// jest.mock('expo-sharing', () => jest.requireActual('@/testing/doubles/sharing'));
import { Platform } from 'react-native';

import { File } from './file-system';
import { exportLog } from './phone-exports';
import { media } from './phone-media';

/** Resolves when the sheet closes. It takes only a file: URI, and Android refuses a second sheet. */
export async function shareAsync(uri: string, { mimeType }: { mimeType?: string } = {}) {
  if (exportLog.isSheetOpen && Platform.OS === 'android') throw new Error('Another share request is being processed.');
  const file = new File(uri);
  exportLog.shared.push({ name: file.name, mimeType, bytes: Buffer.from(file.bytesSync()) });
  exportLog.isSheetOpen = true;
  try {
    await media.onCall('shareAsync');
  } finally {
    exportLog.isSheetOpen = false;
  }
}
