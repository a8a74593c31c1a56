import { boundingBox, boxContains, centreOf, cornersOf, growBox, type Box } from '@/lib/geometry/box';
import { clipPolygon } from '@/lib/geometry/clip';
import { intoFrame, outOfFrame, type Frame } from '@/lib/geometry/frame';
import type { Point } from '@/lib/geometry/point';
import { signedArea, type Polygon } from '@/lib/geometry/polygon';
import type { PlanPixels } from '@/types/pixels';

import { dwellingOf, type Dwelling } from './dwelling';
import { sizeOf, type Cluster } from './page/clusters';
import { fromPage, shrinkageOf, surveyOf, toPage, type Survey } from './page/survey';
import { firstLook, secondLook, type Sighting } from './sighting';
import type { RunSteps } from './steps';

/** A drawing under this many pixels in size is read again on its own, if that makes it this many times as large. */
const SMALL_DRAWING = 380;
const WORTH_READING = 1.4;
/** The margin of that closer look, as a share of the drawing's size. */
const DRAWING_MARGIN = 0.2;
/** When the best drawing encloses nothing, the next are tried. */
const MOST_TRIED = 3;
/** One with less than this share of the best merit is only a symbol or a caption. */
const LEAST_MERIT = 0.5;

export async function surveyRegion(plan: PlanPixels, region: Box, run: RunSteps): Promise<Survey> {
  return run(surveyOf(await plan.read(region), region));
}

/** The drawings whose box holds a point of the page, the most like a plan first. */
export function clustersAt(survey: Survey, at: Point): Cluster[] {
  return survey.clusters.filter(({ frame }) => boxContains(frame.box, intoFrame(frame, fromPage(survey, at))));
}

/** The share of a polygon that lies in a box. */
export function shareIn(polygon: Polygon, box: Box): number {
  return signedArea(clipPolygon(polygon, box)) / signedArea(polygon);
}

function cornersOnPage(survey: Survey, frame: Frame, margin = 0): Point[] {
  return cornersOf(growBox(frame.box, margin)).map((corner) => toPage(survey, outOfFrame(frame, corner)));
}

/** The drawings that a box of the page shows, each with only as much merit as lies in it. */
export function clustersIn(survey: Survey, box: Box): Cluster[] {
  return survey.clusters
    .map((cluster) => ({ ...cluster, merit: cluster.merit * shareIn(cornersOnPage(survey, cluster.frame), box) }))
    .sort((a, b) => b.merit - a.merit);
}

/** A survey of a drawing on its own, where it is small and was shrunk; else null. */
async function closerSurvey(
  plan: PlanPixels,
  survey: Survey,
  { frame }: Cluster,
  run: RunSteps,
): Promise<Survey | null> {
  const size = sizeOf(frame.box);
  if (size > SMALL_DRAWING || shrinkageOf(survey).x < WORTH_READING) return null;
  const box = boundingBox(cornersOnPage(survey, frame, DRAWING_MARGIN * size));
  const [x, y] = [Math.max(0, Math.floor(box.x)), Math.max(0, Math.floor(box.y))];
  const right = Math.min(plan.page.width, Math.ceil(box.x + box.width));
  const region = { x, y, width: right - x, height: Math.min(plan.page.height, Math.ceil(box.y + box.height)) - y };
  return sizeOf(survey.region) > WORTH_READING * sizeOf(region) ? surveyRegion(plan, region, run) : null;
}

async function sightClosely(
  plan: PlanPixels,
  survey: Survey,
  cluster: Cluster,
  run: RunSteps,
  near?: Point,
): Promise<Sighting | null> {
  const { frame } = cluster;
  const closer = await closerSurvey(plan, survey, cluster, run);
  const [same] = closer ? clustersAt(closer, toPage(survey, outOfFrame(frame, centreOf(frame.box)))) : [];
  return (closer && same && (await run(firstLook(closer, same, near)))) ?? run(firstLook(survey, cluster, near));
}

/** The dwelling in the best of these drawings; in one that holds several, the one at `near`. */
export async function findDwelling(
  plan: PlanPixels,
  survey: Survey,
  clusters: Cluster[],
  run: RunSteps,
  near?: Point,
): Promise<Dwelling | null> {
  for (const cluster of clusters.slice(0, MOST_TRIED).filter(({ merit }) => merit > LEAST_MERIT * clusters[0].merit)) {
    const sighting = await sightClosely(plan, survey, cluster, run, near);
    if (sighting) return run(dwellingOf(await run(secondLook(sighting, near))));
  }
  return null;
}
