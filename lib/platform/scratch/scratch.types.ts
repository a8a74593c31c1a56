/** Files that live only while a plan is being imported, read, exported or backed up. */
export type Scratch = {
  sizeOf(uri: string): Promise<number>;
  /** All of the file, or as much of a part as lies inside it. */
  bytesOf(uri: string, part?: { at: number; length: number }): Promise<Uint8Array>;
  /** A new file, written piece by piece. If `fill` rejects, nothing is left. */
  write(fill: (append: (bytes: Uint8Array) => void) => Promise<void>): Promise<string>;
  /** Does nothing if the file is gone already. */
  remove(uri: string): void;
  /** Removes whatever a crash left behind. */
  sweep(): Promise<void>;
};
