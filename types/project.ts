import type { z } from 'zod';

import type { exportRecordSchema, projectSchema } from '@/lib/validations/project';

export type Project = z.infer<typeof projectSchema>;
export type Door = Project['doors'][number];
export type Exclusion = Project['exclusions'][number];
export type Detail = Project['details'][number];
export type DetailCategory = Detail['category'];
export type Layers = Project['layers'];
export type LabelLanguage = Project['labelLang'];
export type PadaMethod = Project['padaMethod'];
export type ExportChoices = Project['exportChoices'];
export type ProjectStatus = 'draft' | 'ready';

export type ExportRecord = z.infer<typeof exportRecordSchema>;
export type ExportFormat = ExportRecord['format'];

export type LengthUnit = 'feet' | 'metres';

/** All that a Vastu reading depends on. */
export type Plan = Pick<Project, 'northDeg' | 'points' | 'doors' | 'exclusions' | 'details'>;

/** All that the Editor changes, and so all that undo restores. */
export type Drawing = Plan &
  Pick<Project, 'boundary' | 'northSet' | 'northFacingDeg' | 'scaleMetresPerPx' | 'openShapes'>;
