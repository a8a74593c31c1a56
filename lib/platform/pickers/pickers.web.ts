import { getDocumentAsync } from 'expo-document-picker';

import { holdBlob } from '@/lib/platform/scratch/scratch-blobs';

import type { PickedFile, Pickers } from './pickers.types';

async function pick(type: string): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ type, base64: false })).assets?.[0];
  return asset?.file ? { uri: holdBlob(asset.file, asset.uri), name: asset.name } : null;
}

// In a browser, expo-image-picker throws on a photo that has no extension.
export const pickers: Pickers = { photos: () => pick('image/*'), files: () => pick('*/*') };
