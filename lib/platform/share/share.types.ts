import type { ExportFormat } from '@/types/project';

export type SharedFile = { name: string; format: ExportFormat | 'zip' };

/** Hands a file to the user: a phone's share sheet, until it closes, or a browser's download. */
export type ShareFile = (uri: string, file: SharedFile) => Promise<void>;
