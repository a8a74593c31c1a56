import { turn, type Point } from '@/lib/geometry/point';
import { polygonFault, signedArea } from '@/lib/geometry/polygon';

import { detourOf, heightsOver, lengthOf, type Detour } from './detours';
import { drawnShare } from './drawn-share';
import type { Tones } from './tones';

const MOST_CORNERS = 7;
// Shares of the plan's size and area.
const JOG = 0.01;
const NECK = 0.09;
const DOOR = 0.115;
const WIDE_DOOR = 0.16;
const GATE = 0.27;
const REVEAL_DEPTH = 0.06;
const CAPTION_DEPTH = 0.08;
const SYMBOL_AREA = 0.02;
const SWINGS_AREA = 0.03;
const APPENDAGE_AREA = 0.08;

type Measures = { width: number; depth: number; area: number };

/** A swing, arrow or label is too narrow for a room; a caption is less straight than the wall behind it. */
function isStrayBump({ path, shortcut }: Detour, { width, depth, area }: Measures, tones: Tones): boolean {
  if ((width < NECK && area < APPENDAGE_AREA) || (width < DOOR && area < SYMBOL_AREA)) return true;
  if (depth > CAPTION_DEPTH && area > SYMBOL_AREA) return false;
  return drawnShare(shortcut, tones) > drawnShare(path, tones) + 0.04;
}

/** A reveal is shallow, and doors that swing in leave no straight sides. A recess stays, as does a cut or round corner. */
function isStrayDent({ path, shortcut }: Detour, { width, depth, area }: Measures, tones: Tones): boolean {
  if (!path.slice(2).some((point, i) => turn(path[i], path[i + 1], point) < -1)) return false;
  if (width < DOOR && depth < REVEAL_DEPTH) return true;
  const isQuarterCircle = Math.abs(depth - width) < 0.35 * width && area < 0.85 * width * depth;
  if (width < WIDE_DOOR && shortcut.length === 2 && isQuarterCircle) return true;
  return width < GATE && area < SWINGS_AREA && drawnShare(path, tones) < 0.75;
}

function isStray(detour: Detour, size: number, jog: number, tones: Tones): boolean {
  const { path, shortcut } = detour;
  const heights = [...heightsOver(shortcut, path), ...heightsOver(path, shortcut).map((height) => -height)];
  const [rise, dip] = [Math.max(...heights), -Math.min(...heights)];
  if (rise < jog === dip < jog) return rise < jog;
  const measures = {
    width: lengthOf(shortcut) / size,
    depth: Math.max(rise, dip) / size,
    area: Math.abs(signedArea([...path, ...[...shortcut].reverse()])) / size ** 2,
  };
  return (rise > dip ? isStrayBump : isStrayDent)(detour, measures, tones);
}

/** A clockwise outline without the jogs, bumps and dents that are no part of the building, the simplest first. */
export function* tidyOutline(outline: Point[], size: number, tones: Tones): Generator<void, Point[]> {
  const jog = Math.max(3, JOG * size);
  for (let corners = 1; corners <= MOST_CORNERS && outline.length > Math.max(4, corners + 2); corners++) {
    yield;
    for (let first = 1; first <= outline.length; first++) {
      const detour = detourOf([...outline.slice(first), ...outline.slice(0, first)], corners, jog);
      if (detour && isStray(detour, size, jog, tones) && !polygonFault(detour.outline)) {
        return yield* tidyOutline(detour.outline, size, tones);
      }
    }
  }
  return outline;
}
