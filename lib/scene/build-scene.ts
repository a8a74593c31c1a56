import type { Shape, Scene } from '@/types/scene';

import { placeBrahmasthanLabel } from './brahmasthan';
import { placeDirectionLabels } from './direction-labels';
import { centreShapes, layerShapes, veilShapes } from './grid-shapes';
import { keepMarksClear, placeItemLabels } from './item-labels';
import { keepClear } from './label-layout';
import { northArrowInCorner, northArrowOnRay } from './north-arrow';
import { placeKeyPadaLabels, placeOtherPadaLabels } from './pada-labels';
import { outlineShapes, regionShapes } from './plan-shapes';
import { selectionOf, type Selection } from './selection';
import { gridStageOf, stageOf, type GridStage, type SceneInput } from './stage';
import { MARK_RADIUS } from './styles';

/** Places the grid's labels, the most needed first, and gives the shapes that depend on where they went. */
function labelGrid(stage: GridStage, selection: Selection | null): Shape[] {
  const { layers, layout, centre, moving } = stage;
  const arrowOnRay = northArrowOnRay(stage);
  const leaders = placeKeyPadaLabels(stage);
  const arrow = arrowOnRay ?? northArrowInCorner(stage);
  keepClear(layout, centre, MARK_RADIUS.centre);
  if (layers.padas && !moving) placeOtherPadaLabels(stage);
  keepMarksClear(stage);
  if (layers.directions) placeDirectionLabels(stage, arrowOnRay !== null);
  if (layers.padas) layout.band = stage.band;
  selection?.placeLabels();
  return [...leaders, ...(layers.brahmasthan ? placeBrahmasthanLabel(stage) : []), ...arrow];
}

function shapesWithGrid(stage: GridStage): Shape[] {
  const selection = stage.selected === null ? null : selectionOf(stage, stage.selected);
  return [
    ...veilShapes(stage),
    ...regionShapes(stage),
    ...layerShapes(stage),
    ...(selection?.wedge ?? []),
    ...outlineShapes(stage, selection?.walls ?? []),
    ...(selection?.corners ?? []),
    ...centreShapes(stage),
    ...labelGrid(stage, selection),
  ];
}

/** All that is drawn over the plan image, in screen coordinates. The screens and the reports draw the same scene. */
export function buildScene(input: SceneInput): Scene {
  const stage = stageOf(input);
  if (!input.grid) keepMarksClear(stage);
  const shapes = input.grid
    ? shapesWithGrid(gridStageOf(stage, input.grid))
    : [...regionShapes(stage), ...outlineShapes(stage, [])];
  placeItemLabels(stage);
  return { shapes, labels: stage.layout.labels };
}
