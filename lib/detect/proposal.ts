import { boxContains, type Box } from '@/lib/geometry/box';
import type { Point } from '@/lib/geometry/point';
import { containsPoint } from '@/lib/geometry/polygon';
import { clamp } from '@/lib/geometry/scalar';
import type { Pause, PlanPixels } from '@/types/pixels';

import { findDrawing, type Drawing } from './drawings';
import { withoutSpurs } from './enclose';
import { trimMargins } from './margins';
import { findMarks } from './marks';
import { covers, sizeOf, subtract, union, type Mask } from './mask';
import { grow } from './morphology';
import { outlineOf } from './outline';
import { fillHoles, piecesOf } from './regions';
import { readTones, type Tones } from './tones';
import { viewEdgeOf } from './view-edge';

type Look = { plan: PlanPixels; region: Box; tones: Tones; marks: Mask; drawing: Drawing | null };

/** `outline` is in plan pixels. A proposal never changes, so earlier ones can be kept for Undo. */
export type Proposal = {
  outline: Point[] | null;
  look: Look;
  floor: Mask | null;
  last?: { part: Mask; before: Proposal };
};
export type Correction = { proposal: Proposal; change: 'left-out' | 'taken-in' | 'other-drawing' | 'taken-back' };

async function paced<Result>(steps: Generator<void, Result>, from: number, to: number, pause: Pause): Promise<Result> {
  for (let progress = from; ; progress += (to - progress) / 10) {
    await pause(progress);
    const step = steps.next();
    if (step.done) return step.value;
  }
}

async function outlined(look: Look, floor: Mask, pause: Pause): Promise<Proposal> {
  const { region, tones, drawing, plan } = look;
  const corners = await paced(outlineOf(floor, drawing?.axis ?? 0, tones), 0.9, 1, pause);
  const outline = corners?.map(({ x, y }) => ({
    x: clamp(region.x + (x * region.width) / tones.width, 0, plan.page.width),
    y: clamp(region.y + (y * region.height) / tones.height, 0, plan.page.height),
  }));
  return { outline: outline ?? null, look, floor };
}

/** Looks for a dwelling in `seen`, the whole pixels of the page that are on screen. */
export async function proposeBoundary(plan: PlanPixels, seen: Box, pause: Pause): Promise<Proposal> {
  const pixels = await plan.read(seen);
  const cut = {
    left: seen.x > 0,
    top: seen.y > 0,
    right: seen.x + seen.width < plan.page.width,
    bottom: seen.y + seen.height < plan.page.height,
  };
  const { tones, light } = await paced(readTones(pixels), 0.25, 0.35, pause);
  const marks = await paced(findMarks(tones, light), 0.35, 0.55, pause);
  const drawing = await paced(findDrawing(marks, tones, viewEdgeOf(pixels, cut)), 0.55, 0.75, pause);
  const look = { plan, region: seen, tones, marks: marks.all, drawing };
  if (!drawing) return { outline: null, look, floor: null };
  return outlined(look, await paced(trimMargins(drawing, tones, marks), 0.75, 0.9, pause), pause);
}

/** What a tap makes of a proposal; null when it can do nothing. */
export async function correctProposal(proposal: Proposal, at: Point, pause: Pause): Promise<Correction | null> {
  const { look, floor, outline, last } = proposal;
  const { region, tones, marks, drawing } = look;
  if (!boxContains(region, at)) return null;
  const tap = {
    x: ((at.x - region.x) * tones.width) / region.width,
    y: ((at.y - region.y) * tones.height) / region.height,
  };
  if (last && covers(last.part, tap)) return { proposal: last.before, change: 'taken-back' };

  const solid = fillHoles(drawing ? union(marks, drawing.floor) : marks);
  const cell = piecesOf(subtract(solid, marks))
    .map(fillHoles)
    .findLast((piece) => covers(piece, tap));
  if (!cell) return null;
  const part = grow(cell, 4);
  const isInside = outline !== null && containsPoint(outline, at);
  const changed = floor && withoutSpurs((isInside ? subtract : union)(floor, part), drawing?.axis ?? 0);
  const isElsewhere = !isInside && !(changed && covers(changed, tap));
  const next = isElsewhere
    ? piecesOf(fillHoles(marks)).find((piece) => covers(piece, tap))
    : changed && fillHoles(changed);
  if (!next || (floor && sizeOf(next) === sizeOf(floor))) return null;
  const corrected = await outlined(look, next, pause);
  if (!corrected.outline) return null;
  if (isElsewhere) return { proposal: corrected, change: 'other-drawing' };
  return { proposal: { ...corrected, last: { part, before: proposal } }, change: isInside ? 'left-out' : 'taken-in' };
}
