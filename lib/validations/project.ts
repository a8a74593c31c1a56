import { z } from 'zod';

import { LIMITS } from '@/lib/constants/limits';
import { asBearing, asImageAngle } from '@/lib/geometry/angle';

import { checkMarks, detailSchema, doorSchema, exclusionSchema, hasArea, pointsSchema } from './marks';

export const LABEL_LANGUAGES = ['en', 'hi'] as const;
export const EXPORT_FORMATS = ['png', 'pdf', 'svg', 'json'] as const;
export const PAGE_SIZES = ['a4', 'letter'] as const;
export const PADA_METHODS = ['rectangle', 'equal-angle'] as const;

/** It becomes part of a key, a folder's name and a link. */
const id = z.string().regex(/^[a-z\d]{1,64}$/);
const degrees = z.number().min(0).lt(360);

const projectFields = z.object({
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
  northDeg: degrees.transform(asImageAngle),
  northSet: z.boolean(),
  /** The bearing of the wall from which north was worked out, if it was. */
  northFacingDeg: degrees.transform(asBearing).nullable(),
  padaMethod: z.enum(PADA_METHODS),
  scaleMetresPerPx: z.number().positive().nullable(),
  notes: z.string().max(LIMITS.notesLength),
  labelLang: z.enum(LABEL_LANGUAGES),
  layers: z.object({ directions: z.boolean(), padas: z.boolean(), brahmasthan: z.boolean() }),
  /** Only a valid polygon is ever closed. While open, the edge from the last point to the first is absent. */
  boundary: z.object({ closed: z.boolean(), source: z.enum(['manual', 'auto']) }),
  points: pointsSchema,
  doors: z.array(doorSchema).max(LIMITS.items),
  exclusions: z.array(exclusionSchema).max(LIMITS.items),
  details: z.array(detailSchema).max(LIMITS.items),
  /** The corners of an exclusion and of a room that are not closed yet. They are in no reading. */
  openShapes: z.object({ exclusion: pointsSchema, room: pointsSchema }),
  exportChoices: z.object({
    format: z.enum(EXPORT_FORMATS),
    notes: z.boolean(),
    legend: z.boolean(),
    pageSize: z.enum(PAGE_SIZES),
  }),
});

export const projectSchema = projectFields
  .superRefine(checkMarks)
  .refine(({ boundary, points }) => !boundary.closed || hasArea(points), 'A closed boundary needs an area');

export const exportRecordSchema = z.object({
  id: z.string().min(1),
  projectId: id,
  format: z.enum(EXPORT_FORMATS),
  fileUri: z.string(),
  createdAt: z.iso.datetime(),
});
