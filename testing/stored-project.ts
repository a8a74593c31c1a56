import { decodeRecord, type ProjectRecord } from '@/lib/storage/record-format';
import formatOne from '@/testing/fixtures/stored-format-1.json';

/** The first release's example project, as the store gives it today. */
export const STORED_PROJECT = (decodeRecord(formatOne.project.id, JSON.stringify(formatOne)) as ProjectRecord).project;
