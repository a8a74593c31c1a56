/** The app's own files. Every path is relative to the app's folder, which iOS moves at each update. */
export type Files = {
  /** A URI to show, read or share. Rejects if the file is missing. */
  uriOf(path: string): Promise<string>;
  /** Neither write is atomic, so give each a new path. Its folders are made as needed. */
  copyIn(sourceUri: string, path: string): Promise<void>;
  write(path: string, content: string | Uint8Array): Promise<void>;
  /** The names of what lies directly in a folder; none if there is no such folder. */
  namesIn(folder: string): Promise<string[]>;
  /** Removes a folder with all that it holds, if it is there. */
  removeFolder(folder: string): Promise<void>;
};
