import { useMemo } from 'react';
import { useShallow } from 'zustand/shallow';

import { readingsOf, type Readings } from '@/lib/readings/readings';
import { usePreferences } from '@/lib/stores/preferences';
import { analysePlan } from '@/lib/vastu/analyse';
import type { Grid } from '@/lib/vastu/grid';
import type { Plan } from '@/types/project';

import { useLabelWords, useOpenProject } from './use-workspace';

/** The open project's analysis, in words. Typing notes or switching layers does not work it out again. */
export function useReadings(): { plan: Plan; grid: Grid; readings: Readings } {
  const plan = useOpenProject(
    useShallow(({ project: { northDeg, padaMethod, points, doors, exclusions, details } }) => ({
      northDeg,
      padaMethod,
      points,
      doors,
      exclusions,
      details,
    })),
  );
  const project = useOpenProject(
    useShallow(({ project: { northSet, scaleMetresPerPx } }) => ({ northSet, scaleMetresPerPx })),
  );
  const words = useLabelWords();
  const unit = usePreferences((preferences) => preferences.lengthUnit);
  const analysis = useMemo(() => analysePlan(plan), [plan]);
  const readings = useMemo(() => readingsOf({ project, analysis, words, unit }), [project, analysis, words, unit]);
  return { plan, grid: analysis.grid, readings };
}
