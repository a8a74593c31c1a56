import type { ExportFormat } from '@/types/project';

/** Hands a stored file to the user: a phone's share sheet, until it closes, or a browser's download. */
export type ShareFile = (uri: string, file: { name: string; format: ExportFormat }) => Promise<void>;
