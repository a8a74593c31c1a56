import AsyncStorage from '@react-native-async-storage/async-storage';

export type KeyValue = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
};

export const keyValue: KeyValue = AsyncStorage;
