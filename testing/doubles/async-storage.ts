// AsyncStorage 2.2 as its native code behaves:
// jest.mock('@react-native-async-storage/async-storage', () => jest.requireActual('@/testing/doubles/async-storage'));
import { Platform } from 'react-native';

import { assertRunning, disk, writeToDisk } from './phone-disk';

const IOS_INLINE_CHARACTERS = 1024;
const ANDROID_ROW_BYTES = 2 * 1024 * 1024;

function memory() {
  assertRunning();
  return (disk.memory ??= { keys: new Map(disk.keys), longValues: new Map() });
}

function writeKeyList() {
  writeToDisk('write the list of keys', { whole: () => (disk.keys = new Map(memory().keys)) });
}

function dropLongValue(key: string) {
  memory().longValues.delete(key);
  disk.longValues.delete(key);
}

// Memory changes first, and stays changed when the disk then refuses.
const ios = {
  async getAllKeys() {
    return [...memory().keys.keys()];
  },
  async getItem(key: string) {
    const { keys, longValues } = memory();
    return keys.has(key) ? (keys.get(key) ?? longValues.get(key) ?? disk.longValues.get(key) ?? null) : null;
  },
  async setItem(key: string, value: string) {
    const { keys, longValues } = memory();
    if (value.length <= IOS_INLINE_CHARACTERS) {
      dropLongValue(key);
      keys.set(key, value);
      return writeKeyList();
    }
    longValues.set(key, value);
    writeToDisk(`set ${key}`, { whole: () => disk.longValues.set(key, value) });
    if (keys.get(key) === null) return;
    keys.set(key, null);
    writeKeyList();
  },
  async removeItem(key: string) {
    dropLongValue(key);
    if (memory().keys.delete(key)) writeKeyList();
  },
};

const android = {
  async getAllKeys() {
    assertRunning();
    return [...disk.keys.keys()];
  },
  async getItem(key: string) {
    assertRunning();
    const value = disk.keys.get(key) ?? null;
    if (value && Buffer.byteLength(value) > ANDROID_ROW_BYTES) throw new Error('Row too big to fit into CursorWindow');
    return value;
  },
  async setItem(key: string, value: string) {
    writeToDisk(`set ${key}`, { whole: () => disk.keys.set(key, value) });
  },
  async removeItem(key: string) {
    writeToDisk(`remove ${key}`, { whole: () => disk.keys.delete(key), needsRoom: false });
  },
};

export default Platform.OS === 'ios' ? ios : android;
