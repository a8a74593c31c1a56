import { shareAsync } from 'expo-sharing';

import type { SharedFile, ShareFile } from './share.types';

// Android picks the apps that it offers by this; iOS goes by the file's extension.
const MIME_TYPES: Record<SharedFile['format'], string> = {
  png: 'image/png',
  pdf: 'application/pdf',
  svg: 'image/svg+xml',
  json: 'application/json',
  zip: 'application/zip',
};

export const shareFile: ShareFile = (uri, { name, format }) =>
  shareAsync(uri, { mimeType: MIME_TYPES[format], dialogTitle: name });
