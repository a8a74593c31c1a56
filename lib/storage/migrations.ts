import { z } from 'zod';

import { numberDetails } from '@/lib/vastu/detail';

/** Only what the migration reads. The result is checked whole, as any record is. */
const formatOne = z.looseObject({
  project: z.looseObject({ details: z.array(z.looseObject({ category: z.string() })) }),
});

/** The values are written out, so that a later change to a new project's defaults changes no stored one. */
export function fromFormatOne(json: unknown): unknown {
  const record = formatOne.parse(json);
  const project = {
    ...record.project,
    details: numberDetails(record.project.details),
    northFacingDeg: null,
    padaMethod: 'rectangle',
    openShapes: { exclusion: [], room: [] },
    exportChoices: { format: 'pdf', notes: true, legend: true, pageSize: 'a4' },
  };
  return { ...record, project };
}
