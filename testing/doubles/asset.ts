// expo-asset in a release build, for the app's fonts. testing/mock-exports numbers their modules.
import { readFileSync } from 'node:fs';

import { Platform } from 'react-native';

import { File, Paths } from './file-system';
import { disk } from './phone-disk';

const FONT_FILES: Record<number, string> = {
  101: 'inter/400Regular/Inter_400Regular',
  102: 'inter/600SemiBold/Inter_600SemiBold',
  103: 'noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular',
  104: 'noto-sans-devanagari/600SemiBold/NotoSansDevanagari_600SemiBold',
};

export class Asset {
  /** On Android, a resource's name, which no file API can read. */
  readonly uri: string;
  localUri: string | null = null;
  downloaded = false;

  private constructor(private readonly module: number) {
    this.uri = Platform.OS === 'android' ? `font_${module}` : `file:///bundle/font_${module}.ttf`;
  }

  static fromModule(module: number) {
    return new Asset(module);
  }

  /** Android copies the resource to its cache, unless a whole copy is there already. */
  async downloadAsync() {
    const name = FONT_FILES[this.module];
    const bytes = name ? readFileSync(`node_modules/@expo-google-fonts/${name}.ttf`) : Buffer.alloc(0);
    const isAndroid = Platform.OS === 'android';
    const file = isAndroid ? new File(Paths.cache, `ExponentAsset-${this.module}.ttf`) : new File(this.uri);
    if (!isAndroid) disk.files.set(file.path, bytes);
    else if (file.size !== bytes.length) file.write(bytes);
    return Object.assign(this, { localUri: file.uri, downloaded: true });
  }
}
