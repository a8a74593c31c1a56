/** Files that live only while a plan is being imported, read or exported. */
export type Scratch = {
  sizeOf(uri: string): Promise<number>;
  bytesOf(uri: string): Promise<Uint8Array>;
  /** Does nothing if the file is gone already. */
  remove(uri: string): void;
  /** Removes whatever a crash left behind. */
  sweep(): Promise<void>;
};
