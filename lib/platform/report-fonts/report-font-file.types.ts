import type { Asset } from 'expo-asset';

/** The bytes of a font that ships with the app, as base64. */
export type ReadFontFile = (font: Asset) => Promise<string>;
