import { memo, useCallback, useEffect, useMemo, useRef, type ReactElement, type RefObject } from 'react';

import { PlanViewport } from '@/components/plan/PlanViewport';
import { SceneLayer } from '@/components/plan/SceneLayer';
import type { Size } from '@/lib/geometry/box';
import { useLabelWords, useOpenProject } from '@/lib/hooks/use-workspace';
import { buildScene } from '@/lib/scene/build-scene';
import { frameOutline } from '@/lib/scene/framing';
import { pickedAt, type LabelledView } from '@/lib/scene/picked-at';
import type { Highlight, Marks, Presentation, SceneInput } from '@/lib/scene/scene-input';
import type { Analysis } from '@/lib/vastu/analyse';
import type { PlanTouch, SceneView } from '@/types/plan-touch';
import type { Layers } from '@/types/project';

import type { ListProps } from './ReadingList';
import { underRectangleToggle } from './RectangleToggle';
import type { Tab } from './use-analysis-view';

type Props = ListProps & { plan: Marks; analysis: Analysis; tab: Tab; wholeRectangle: boolean };

function forwardOn(tab: Tab, wholeRectangle: boolean): Presentation['forward'] {
  if (tab === 'padas' || tab === 'directions') return [tab];
  // The rectangle is there to show how the padas were cut.
  return [wholeRectangle ? 'padas' : 'directions', 'brahmasthan'];
}

/** What a tap may pick, the likeliest first: the tab's own kind, and those of the layers that are on. */
function pickableOn(tab: Tab, { directions, padas, brahmasthan }: Layers): Highlight['kind'][] {
  const zones = [...(directions ? ['direction' as const] : []), ...(padas ? ['pada' as const] : [])];
  if (tab === 'padas') return ['pada', ...zones];
  if (tab === 'directions') return ['direction', ...zones];
  return ['detail', ...(brahmasthan ? ['brahmasthan' as const] : []), ...zones];
}

type OverlayProps = {
  view: SceneView;
  input: Omit<SceneInput, keyof SceneView>;
  shownRef: RefObject<LabelledView | null>;
};

function Overlay({ view, input, shownRef }: OverlayProps): ReactElement {
  const scene = useMemo(
    () => buildScene({ ...view, ...input, reserved: [...view.reserved, underRectangleToggle(view.viewport)] }),
    [view, input],
  );
  useEffect(() => {
    shownRef.current = { camera: view.camera, labels: scene.labels };
  }, [shownRef, view, scene]);
  return <SceneLayer scene={scene} viewport={view.viewport} overdraw={view.overdraw} />;
}

export const AnalysisPlan = memo(function AnalysisPlan(props: Props): ReactElement {
  const { plan, analysis, readings, tab, highlight, wholeRectangle, onPick } = props;
  const { grid, perimeter } = analysis;
  const words = useLabelWords();
  const layers = useOpenProject(({ project }) => project.layers);
  const shownRef = useRef<LabelledView>(null);
  const framed = wholeRectangle ? grid.rectangle : plan.points;
  const frame = useCallback((viewport: Size) => frameOutline(framed, viewport), [framed]);

  const touch = useMemo(
    (): PlanTouch => ({
      tap: (at) => shownRef.current && onPick(pickedAt(at, shownRef.current, analysis, pickableOn(tab, layers))),
    }),
    [analysis, tab, layers, onPick],
  );

  const input = useMemo(() => {
    const setOut = readings.padas.find(({ code }) => highlight?.kind === 'pada' && highlight.code === code)?.stretches;
    const presentation = { perimeter, forward: forwardOn(tab, wholeRectangle), highlight, setOut, wholeRectangle };
    return { plan, closed: true, grid, layers, words, presentation };
  }, [plan, grid, perimeter, readings, layers, words, tab, highlight, wholeRectangle]);

  return (
    <PlanViewport frame={frame} refitKey={String(wholeRectangle)} touch={touch}>
      {(view) => <Overlay view={view} input={input} shownRef={shownRef} />}
    </PlanViewport>
  );
});
