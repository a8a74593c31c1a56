import { z } from 'zod';

import { polygonFault } from '@/lib/geometry/polygon';
import { exportRecordSchema, projectSchema } from '@/lib/validations/project';

import { fromFormatOne } from './migrations';
import { StoreError } from './project-store';

const FORMAT_VERSION = 2;

// Android writes a longer row without complaint, and then cannot read it back.
const MOST_RECORD_CHARACTERS = 1_800_000;

const versionSchema = z.object({ formatVersion: z.int().positive() });
const recordSchema = z.object({ project: projectSchema, exports: z.array(exportRecordSchema) });

export type ProjectRecord = z.infer<typeof recordSchema>;
export type Decoded = ProjectRecord | 'corrupt' | 'too-new';

/** Throws on anything that could not be read back. */
export function encodeRecord(record: ProjectRecord): string {
  const text = JSON.stringify({ formatVersion: FORMAT_VERSION, ...recordSchema.parse(record) });
  if (text.length > MOST_RECORD_CHARACTERS) throw new StoreError('too-large');
  return text;
}

/** The Editor closes no such boundary, and its readings would be wrong. As a Draft it can be mended. */
function reopenIfCrossed(record: ProjectRecord): ProjectRecord {
  const { boundary, points } = record.project;
  if (!boundary.closed || !polygonFault(points)) return record;
  return { ...record, project: { ...record.project, boundary: { ...boundary, closed: false } } };
}

export function decodeRecord(id: string, text: string): Decoded {
  try {
    const json: unknown = JSON.parse(text);
    const { formatVersion } = versionSchema.parse(json);
    if (formatVersion > FORMAT_VERSION) return 'too-new';
    const record = recordSchema.parse(formatVersion === 1 ? fromFormatOne(json) : json);
    return record.project.id === id ? reopenIfCrossed(record) : 'corrupt';
  } catch {
    return 'corrupt';
  }
}

/** The name stands near the start, so it outlives most damage. */
export function nameInText(text: string): string | undefined {
  try {
    const [, quoted] = /"name":\s*("(?:[^"\\]|\\.){1,200}")/.exec(text) ?? [];
    return JSON.parse(quoted);
  } catch {
    return undefined;
  }
}
