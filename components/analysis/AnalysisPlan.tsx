import { memo, useCallback, useMemo, type ReactElement } from 'react';

import { PlanViewport } from '@/components/plan/PlanViewport';
import { SceneLayer } from '@/components/plan/SceneLayer';
import type { Size } from '@/lib/geometry/box';
import { useLabelWords, useOpenProject } from '@/lib/hooks/use-workspace';
import { buildScene } from '@/lib/scene/build-scene';
import { frameGrid } from '@/lib/scene/framing';
import type { PadaReading } from '@/lib/readings/readings';
import { padaAt, type Grid } from '@/lib/vastu/grid';
import type { PadaCode } from '@/lib/vastu/names';
import type { PlanTouch } from '@/types/plan-touch';
import type { Plan } from '@/types/project';

type Props = { plan: Plan; grid: Grid; selected: PadaReading | undefined; onSelect: (pada: PadaCode) => void };

export const AnalysisPlan = memo(function AnalysisPlan({ plan, grid, selected, onSelect }: Props): ReactElement {
  const words = useLabelWords();
  const layers = useOpenProject(({ project }) => project.layers);
  const frame = useCallback((viewport: Size) => frameGrid(grid, viewport), [grid]);
  const touch = useMemo(
    (): PlanTouch => ({ tap: (at) => layers.padas && onSelect(padaAt(grid, at)) }),
    [grid, layers.padas, onSelect],
  );
  const selection = {
    selectedPada: selected?.code,
    selectedWalls: selected?.stretches.map(({ wallNumber }) => wallNumber),
  };
  return (
    <PlanViewport frame={frame} touch={touch}>
      {(view) => (
        <SceneLayer
          scene={buildScene({ ...view, plan, closed: true, grid, layers, words, ...selection })}
          viewport={view.viewport}
          overdraw={view.overdraw}
        />
      )}
    </PlanViewport>
  );
});
