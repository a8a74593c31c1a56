import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValue } from './key-value.types';

export const keyValue: KeyValue = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
  getAllKeys: () => AsyncStorage.getAllKeys(),
  exclusively: (work) => work(),
};
