import { boundingBox, type Box, type Size } from '@/lib/geometry/box';
import type { Point } from '@/lib/geometry/point';
import type { PlanPixels } from '@/types/pixels';

import { fitWalls } from './fit-walls';
import { areAllFixed, sightOf, type TappedCorner } from './taps';

/** The whole pixels of the page that the fit will look at. */
function regionAround(corners: TappedCorner[], page: Size): Box {
  const box = boundingBox(corners.map(({ at }) => at));
  const margin = sightOf(corners);
  const x = Math.max(0, Math.floor(box.x - margin));
  const y = Math.max(0, Math.floor(box.y - margin));
  const right = Math.min(page.width, Math.ceil(box.x + box.width + margin));
  const bottom = Math.min(page.height, Math.ceil(box.y + box.height + margin));
  return { x, y, width: right - x, height: bottom - y };
}

/** A tapped boundary with each wall on the outer face of the wall drawn near it, or null when nothing moves. */
export async function settleWalls(plan: PlanPixels, corners: TappedCorner[]): Promise<Point[] | null> {
  if (areAllFixed(corners)) return null;
  const region = regionAround(corners, plan.page);
  const pixels = await plan.read(region);
  const [across, down] = [region.width / pixels.width, region.height / pixels.height];
  const read = corners.map(({ at, zoom }) => ({
    at: { x: (at.x - region.x) / across, y: (at.y - region.y) / down },
    zoom: zoom && zoom * across,
  }));
  const onPage = (point: Point, i: number): Point =>
    point === read[i].at
      ? corners[i].at
      : {
          x: Math.min(plan.page.width, region.x + point.x * across),
          y: Math.min(plan.page.height, region.y + point.y * down),
        };
  return fitWalls(pixels, read)?.map(onPage) ?? null;
}
