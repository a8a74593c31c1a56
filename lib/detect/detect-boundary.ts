import type { Point } from '@/lib/geometry/point';
import type { Pixels } from '@/types/pixels';

import { findDrawing } from './drawings';
import { trimMargins } from './margins';
import { findMarks } from './marks';
import { outlineOf } from './outline';
import { readTones } from './tones';
import { viewEdgeOf } from './view-edge';

/** Which sides of the pixels are the edge of a zoomed view, rather than the edge of the page. */
export type CutSides = { top: boolean; right: boolean; bottom: boolean; left: boolean };

const WHOLE_PAGE: CutSides = { top: false, right: false, bottom: false, left: false };

/** Runs a stage, turning each of its pauses into progress that creeps from `from` towards `to`. */
function* during<Result>(from: number, to: number, stage: Generator<void, Result>): Generator<number, Result> {
  for (let progress = from; ; progress += (to - progress) / 10) {
    yield progress;
    const step = stage.next();
    if (step.done) return step.value;
  }
}

/** Yields its progress from 0 to 1, then returns the plan's outline in the pixels' coordinates, or null. */
export function* detectBoundary(pixels: Pixels, cut: CutSides = WHOLE_PAGE): Generator<number, Point[] | null> {
  const { tones, light } = yield* during(0, 0.15, readTones(pixels));
  const marks = yield* during(0.15, 0.45, findMarks(tones, light));
  const drawing = yield* during(0.45, 0.7, findDrawing(marks, tones, viewEdgeOf(pixels, cut)));
  if (!drawing) return null;
  const floor = yield* during(0.7, 0.9, trimMargins(drawing, tones, marks));
  return yield* during(0.9, 1, outlineOf(floor, drawing.axis, tones));
}
