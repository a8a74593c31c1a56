import { useMemo } from 'react';
import { useShallow } from 'zustand/shallow';

import { readingsOf, type Readings } from '@/lib/readings/readings';
import { usePreferences } from '@/lib/stores/preferences';
import { analysePlan, type Analysis } from '@/lib/vastu/analyse';
import type { MarkedPlan } from '@/lib/vastu/marked-plan';

import { useLabelWords, useOpenProject } from './use-workspace';

/** The open project's analysis, in words. Typing notes or switching layers does not work it out again. */
export function useReadings(): { plan: MarkedPlan; analysis: Analysis; readings: Readings } {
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
    useShallow(({ project: { northSet, northFacingDeg, scaleMetresPerPx } }) => ({
      northSet,
      northFacingDeg,
      scaleMetresPerPx,
    })),
  );
  const words = useLabelWords();
  const unit = usePreferences((preferences) => preferences.lengthUnit);
  const analysis = useMemo(() => analysePlan(plan), [plan]);
  const readings = useMemo(() => readingsOf({ project, analysis, words, unit }), [project, analysis, words, unit]);
  return { plan, analysis, readings };
}
