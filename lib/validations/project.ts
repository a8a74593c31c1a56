import { z } from 'zod';

import { LIMITS } from '@/lib/constants/limits';

export const DETAIL_CATEGORIES = ['kitchen', 'bedroom', 'toilet', 'stairs', 'water', 'other'] as const;
export const LABEL_LANGUAGES = ['en', 'hi'] as const;
export const EXPORT_FORMATS = ['png', 'pdf', 'svg', 'json'] as const;

const id = z.string().min(1);
const label = z.string().max(LIMITS.labelLength);
const fraction = z.number().min(0).max(1);
const points = z.array(z.object({ x: z.number(), y: z.number() })).max(LIMITS.polygonPoints);

const door = z.object({ id, edgeIndex: z.int().min(0), t0: fraction, t1: fraction, label });
const exclusion = z.object({ id, points, label });
const detail = z.object({ id, kind: z.enum(['pin', 'room']), points, label, category: z.enum(DETAIL_CATEGORIES) });

export const projectSchema = z.object({
  id,
  name: z.string().min(1).max(LIMITS.nameLength),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  /** Relative to the app's folder, which iOS moves at each update. */
  planFileUri: z.string(),
  thumbnailUri: z.string(),
  planWidthPx: z.int().positive(),
  planHeightPx: z.int().positive(),
  sourceType: z.enum(['image', 'pdf']),
  /** Counted from 1. */
  pdfPage: z.int().positive().nullable(),
  northDeg: z.number().min(0).lt(360),
  northSet: z.boolean(),
  scaleMetresPerPx: z.number().positive().nullable(),
  notes: z.string().max(LIMITS.notesLength),
  labelLang: z.enum(LABEL_LANGUAGES),
  layers: z.object({ directions: z.boolean(), padas: z.boolean(), brahmasthan: z.boolean() }),
  /** Only a valid polygon is ever closed. While open, the edge from the last point to the first is absent. */
  boundary: z.object({ closed: z.boolean(), source: z.enum(['manual', 'auto']) }),
  points,
  doors: z.array(door).max(LIMITS.items),
  exclusions: z.array(exclusion).max(LIMITS.items),
  details: z.array(detail).max(LIMITS.items),
});

export const exportRecordSchema = z.object({
  id,
  projectId: id,
  format: z.enum(EXPORT_FORMATS),
  fileUri: z.string(),
  createdAt: z.iso.datetime(),
});
