import type { SharedFile } from '@/lib/platform/share/share.types';

/** For what is shared but not stored. A file outlasts its share sheet, since the app that takes it may read it later. */
export type Outbox = {
  /** Shares a text, or a scratch file that it takes over. The file before it is removed. */
  send(content: { text: string } | { scratchUri: string }, file: SharedFile): Promise<void>;
  empty(): void;
};
