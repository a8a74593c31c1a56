import { File } from 'expo-file-system';

import type { ReadFontFile } from './report-font-file.types';

// In a release build this uses no network: Android copies the font from its resources, and iOS has it as a file.
export const readFontFile: ReadFontFile = async (font) => {
  const { localUri } = await font.downloadAsync();
  if (!localUri) throw new Error('The font is not on the device.');
  return new File(localUri).base64();
};
