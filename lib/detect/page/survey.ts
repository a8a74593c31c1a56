import type { Steps } from '@/lib/detect/steps';
import type { Box } from '@/lib/geometry/box';
import type { Point } from '@/lib/geometry/point';
import type { Pixels } from '@/types/pixels';

import { findClusters, type Cluster } from './clusters';
import { colourOf, type ColouredFlank } from './colours';
import { findFlanks } from './flanks';
import { isPaperEdge } from './tone-changes';
import { PADDING, readTones, type Tones } from './tones';

/** What is drawn in one region of the page, in the pixels of its `tones`. */
export type Survey = { region: Box; tones: Tones; flanks: ColouredFlank[]; clusters: Cluster[] };

export function* surveyOf(pixels: Pixels, region: Box): Steps<Survey> {
  const tones = yield* readTones(pixels);
  const found = yield* findFlanks(tones);
  yield;
  const flanks = found
    .filter((flank) => !isPaperEdge(flank, tones))
    .map((flank) => ({ ...flank, colour: colourOf(flank, pixels) }));
  return { region, tones, flanks, clusters: yield* findClusters(flanks, tones) };
}

/** How many of the page's pixels one of the survey's spans, across and down. */
export function shrinkageOf({ region, tones }: Survey): Point {
  return { x: region.width / (tones.width - 2 * PADDING), y: region.height / (tones.height - 2 * PADDING) };
}

export function toPage(survey: Survey, { x, y }: Point): Point {
  const shrinkage = shrinkageOf(survey);
  return { x: survey.region.x + (x - PADDING) * shrinkage.x, y: survey.region.y + (y - PADDING) * shrinkage.y };
}

export function fromPage(survey: Survey, { x, y }: Point): Point {
  const shrinkage = shrinkageOf(survey);
  return { x: PADDING + (x - survey.region.x) / shrinkage.x, y: PADDING + (y - survey.region.y) / shrinkage.y };
}
