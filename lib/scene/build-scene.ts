import { DIRECTIONS } from '@/lib/vastu/names';
import type { Scene, Shape } from '@/types/scene';

import { brahmasthanShapes, placeBrahmasthanLabel } from './brahmasthan';
import { canvasOf, gridCanvasOf, type Canvas, type GridCanvas } from './canvas';
import { ALL_DIRECTIONS, placeDirectionLabels, QUARTERS } from './direction-labels';
import { directionShapes } from './direction-shapes';
import { highlightShapes } from './highlight';
import { keepClear } from './label-layout';
import { leaderShapes } from './leaders';
import { keepMarksClear, markedRegions, placeMarkLabels } from './mark-labels';
import { boundaryShapes, doorAndPinShapes, fadeShapes, regionShapes } from './mark-shapes';
import { compassShapes, northNeedleShapes } from './north-arrow';
import { placeOtherCodes, placeStressedCodes } from './pada-labels';
import { padaMarkShapes, padaRayShapes } from './pada-shapes';
import { discsPath, linesPath } from './paths';
import type { SceneInput } from './scene-input';
import { measureShapes, stretchShapes, wallsSetOut } from './set-out';
import { MARK_RADIUS, shapesOf } from './styles';
import { placeWallNumbers } from './wall-labels';

const isLabelledInFull = ({ moving, wholePage }: Canvas): boolean => !moving && !wholePage;

function gridShapes(canvas: GridCanvas): Shape[] {
  const { layers, presentation, centre, rim, area, wholePage } = canvas;
  const { highlight, setOut = [], wholeRectangle } = presentation ?? {};
  return [
    ...(presentation ? fadeShapes(canvas) : []),
    ...(layers.directions ? directionShapes(canvas) : []),
    ...padaRayShapes(canvas),
    ...regionShapes(canvas),
    ...(layers.brahmasthan ? brahmasthanShapes(canvas) : []),
    ...shapesOf({ rectangle: !!wholeRectangle && linesPath(rim.edges, area) }),
    ...boundaryShapes(canvas),
    ...(layers.padas ? padaMarkShapes(canvas) : []),
    ...(highlight ? highlightShapes(canvas, highlight) : []),
    ...stretchShapes(canvas, setOut),
    ...doorAndPinShapes(canvas),
    ...measureShapes(canvas, setOut),
    ...(wholePage ? northNeedleShapes(canvas) : []),
    ...shapesOf({ centre: discsPath([centre], MARK_RADIUS.centre, area) }),
  ];
}

/** Doors with their padas come first, then the user's rooms, and the rest of the grid last. Gives the compass. */
function labelGrid(canvas: GridCanvas): Shape[] {
  const { layers, forward, presentation, layout, centre } = canvas;
  const { highlight, setOut = [], wallNumbers } = presentation ?? {};
  const regions = markedRegions(canvas);
  keepClear(layout, centre, MARK_RADIUS.centre);
  placeStressedCodes(canvas);
  placeMarkLabels(canvas, regions);
  placeWallNumbers(canvas, wallNumbers ? canvas.perimeter.walls : wallsSetOut(setOut));
  // Where the directions are named, they show north too, and need the corners more.
  const compass = forward.directions ? null : compassShapes(canvas);
  if (forward.padas) placeOtherCodes(canvas);
  const picked = highlight?.kind === 'direction' ? [DIRECTIONS.indexOf(highlight.code)] : [];
  const directions = forward.directions ? ALL_DIRECTIONS : [];
  placeDirectionLabels(canvas, [...new Set([...picked, ...directions])]);
  if (forward.brahmasthan || (layers.brahmasthan && highlight?.kind === 'brahmasthan'))
    placeBrahmasthanLabel(canvas, regions);
  return compass ?? compassShapes(canvas);
}

function drawWithGrid(canvas: GridCanvas): Shape[] {
  const shapes = gridShapes(canvas);
  if (isLabelledInFull(canvas)) return [...shapes, ...labelGrid(canvas)];
  placeStressedCodes(canvas);
  if (canvas.layers.directions && !canvas.wholePage) placeDirectionLabels(canvas, QUARTERS);
  return shapes;
}

function drawMarksAlone(canvas: Canvas): Shape[] {
  if (isLabelledInFull(canvas)) placeMarkLabels(canvas, markedRegions(canvas));
  return [...regionShapes(canvas), ...boundaryShapes(canvas), ...doorAndPinShapes(canvas)];
}

/** All that is drawn over the plan image, in screen coordinates. The screens and the reports draw the same scene. */
export function buildScene(input: SceneInput): Scene {
  const canvas = canvasOf(input);
  const { layout, area } = canvas;
  if (isLabelledInFull(canvas)) keepMarksClear(canvas);
  const shapes = input.grid ? drawWithGrid(gridCanvasOf(canvas, input.grid)) : drawMarksAlone(canvas);
  return { shapes: [...shapes, ...leaderShapes(layout, area)], labels: layout.labels };
}
