import { z } from 'zod';

import { LIMITS } from '@/lib/constants/limits';

export const DETAIL_CATEGORIES = ['kitchen', 'bedroom', 'toilet', 'stairs', 'water', 'other'] as const;
export const LABEL_LANGUAGES = ['en', 'hi'] as const;
export const EXPORT_FORMATS = ['png', 'pdf', 'svg', 'json'] as const;
export const PAGE_SIZES = ['a4', 'letter'] as const;
export const PADA_METHODS = ['rectangle', 'equal-angle'] as const;

const id = z.string().min(1);
const label = z.string().max(LIMITS.labelLength);
const fraction = z.number().min(0).max(1);
const degrees = z.number().min(0).lt(360);
const points = z.array(z.object({ x: z.number(), y: z.number() })).max(LIMITS.polygonPoints);

const door = z.object({ id, edgeIndex: z.int().min(0), t0: fraction, t1: fraction, label });
const exclusion = z.object({ id, points, label });
const detail = z.object({
  id,
  kind: z.enum(['pin', 'room']),
  points,
  label,
  category: z.enum(DETAIL_CATEGORIES),
  /** Tells it from others of its category while it has no label: "Toilet 2". */
  number: z.int().positive(),
});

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
  northDeg: degrees,
  northSet: z.boolean(),
  /** The bearing of the wall from which north was worked out, if it was. */
  northFacingDeg: degrees.nullable(),
  padaMethod: z.enum(PADA_METHODS),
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
  /** The corners of an exclusion and of a room that are not closed yet. They are in no reading. */
  openShapes: z.object({ exclusion: points, room: points }),
  exportChoices: z.object({
    format: z.enum(EXPORT_FORMATS),
    notes: z.boolean(),
    legend: z.boolean(),
    pageSize: z.enum(PAGE_SIZES),
  }),
});

export const exportRecordSchema = z.object({
  id,
  projectId: id,
  format: z.enum(EXPORT_FORMATS),
  fileUri: z.string(),
  createdAt: z.iso.datetime(),
});
