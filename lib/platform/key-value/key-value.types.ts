export type KeyValue = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  /** Runs `work` while no other browser tab runs any. */
  exclusively<Result>(work: () => Promise<Result>): Promise<Result>;
};
