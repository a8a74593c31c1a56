import { z } from 'zod';

import { LIMITS } from '@/lib/constants/limits';
import { signedArea, type Polygon } from '@/lib/geometry/polygon';

export const DETAIL_CATEGORIES = ['kitchen', 'bedroom', 'toilet', 'stairs', 'water', 'other'] as const;

/** Far beyond any page, and small enough for polygon subtraction to stay exact. */
const FARTHEST_PX = 1_000_000;

const id = z.string().min(1);
const label = z.string().max(LIMITS.labelLength);
const fraction = z.number().min(0).max(1);
const coordinate = z.number().min(-FARTHEST_PX).max(FARTHEST_PX);

export const pointsSchema = z.array(z.object({ x: coordinate, y: coordinate })).max(LIMITS.polygonPoints);
export const doorSchema = z.object({ id, edgeIndex: z.int().min(0), t0: fraction, t1: fraction, label });
export const exclusionSchema = z.object({ id, points: pointsSchema, label });
export const detailSchema = z.object({
  id,
  kind: z.enum(['pin', 'room']),
  points: pointsSchema,
  label,
  category: z.enum(DETAIL_CATEGORIES),
  /** Tells it from others of its category while it has no label: "Toilet 2". */
  number: z.int().positive(),
});

type Marks = {
  points: Polygon;
  doors: Pick<z.infer<typeof doorSchema>, 'edgeIndex' | 't0' | 't1'>[];
  exclusions: { points: Polygon }[];
  details: Pick<z.infer<typeof detailSchema>, 'kind' | 'points'>[];
};

export const hasArea = (polygon: Polygon): boolean => signedArea(polygon) !== 0;

/**
 * Refuses marks that are each well formed but cannot be drawn. It must pass all that the Editor can make: a door may
 * wait on the absent last edge of an open boundary, and have next to no width on a wall that has been stretched.
 */
export function checkMarks({ points, doors, exclusions, details }: Marks, context: z.RefinementCtx): void {
  const refuse = (message: string, ...path: (string | number)[]): void =>
    context.addIssue({ code: 'custom', message, path });
  doors.forEach(({ edgeIndex, t0, t1 }, at) => {
    if (edgeIndex >= points.length) refuse('The boundary has no such edge', 'doors', at, 'edgeIndex');
    if (t0 > t1) refuse('A door cannot end before it starts', 'doors', at, 't1');
  });
  exclusions.forEach((exclusion, at) => {
    if (!hasArea(exclusion.points)) refuse('An exclusion needs an area', 'exclusions', at, 'points');
  });
  details.forEach((detail, at) => {
    if (detail.kind === 'pin' && detail.points.length !== 1) refuse('A pin needs one point', 'details', at, 'points');
    if (detail.kind === 'room' && !hasArea(detail.points)) refuse('A room needs an area', 'details', at, 'points');
  });
}
