import { z } from 'zod';

import { LIMITS } from '@/lib/constants/limits';
import { asImageAngle } from '@/lib/geometry/angle';
import { polygonFault } from '@/lib/geometry/polygon';
import { checkMarks, detailSchema, doorSchema, exclusionSchema, pointsSchema } from '@/lib/validations/marks';
import { PADA_METHODS } from '@/lib/validations/project';
import { numberDetails } from '@/lib/vastu/detail';
import type { MarkedPlan } from '@/lib/vastu/marked-plan';

const BOUNDARY_FAULTS = {
  'too-few-points': 'A boundary needs three points',
  'no-area': 'A boundary needs an area',
  'crosses-itself': 'A boundary cannot cross itself',
};

const label = z.string().default('');
const listOf = <Item extends z.ZodType>(item: Item): z.ZodArray<Item> => z.array(item).max(LIMITS.items);

const planSchema = z
  .object({
    northDeg: z.number().transform((degrees) => asImageAngle(degrees % 360)),
    padaMethod: z.enum(PADA_METHODS).default('rectangle'),
    points: pointsSchema.superRefine((points, context) => {
      const fault = polygonFault(points);
      if (fault) context.addIssue(BOUNDARY_FAULTS[fault]);
    }),
    doors: listOf(doorSchema.extend({ label })),
    exclusions: listOf(exclusionSchema.extend({ label })),
    details: listOf(detailSchema.extend({ label }).omit({ number: true })),
  })
  .superRefine(checkMarks);

/** One line of `npm run analyse`. Throws an error that names the first field at fault. */
export function planOnLine(line: string): MarkedPlan {
  const { data: plan, error } = planSchema.safeParse(JSON.parse(line));
  if (error) {
    const [{ path, message }] = error.issues;
    throw new Error(path.length ? `${z.core.toDotPath(path)}: ${message}` : message);
  }
  return { ...plan, details: numberDetails(plan.details) };
}
