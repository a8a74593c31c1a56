import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { newScratchFile } from '@/lib/platform/scratch/scratch-folder';

import type { PickedFile, Pickers } from './pickers.types';

// The picker's copy keeps the user's extension, which may be wrong or not ASCII.
async function adopt(uri: string, name: string): Promise<PickedFile> {
  const target = newScratchFile();
  await new File(uri).move(target);
  return { uri: target.uri, name };
}

export const pickers: Pickers = {
  async photos() {
    // The system's picker needs no permission. At quality 1 it hands over the photo's own bytes.
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 });
    return assets && adopt(assets[0].uri, assets[0].fileName ?? '');
  },

  async files() {
    // Any type, or a plan with a missing or wrong extension could not be chosen.
    // iOS has made the app a copy already, which would stay behind if the picker made a second.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: Platform.OS !== 'ios' });
    return assets && adopt(assets[0].uri, assets[0].name);
  },
};
