import { cornersOf, type Size } from '@/lib/geometry/box';
import { edgesOf } from '@/lib/geometry/polygon';
import type { Words } from '@/lib/i18n';
import { SIDES } from '@/lib/vastu/names';
import type { Layers, Plan } from '@/types/project';
import type { Shape } from '@/types/scene';

import { brahmasthanShapes } from './brahmasthan';
import { discsPath, fillsPath, hatchPath, linesPath, type Area } from './paths';
import { MARK_RADIUS, shapesOf, SIDE_TINTS } from './styles';

/** `shapes` fill a box of SWATCH_SIZE from its top left, and need a white ground. */
export type LegendEntry = { key: string; text: string; shapes: Shape[] };

export const SWATCH_SIZE: Size = { width: 28, height: 20 };

const SWATCH: Area = { x: 0, y: 0, ...SWATCH_SIZE };
const MIDDLE = { x: 14, y: 10 };
const PATCH = cornersOf<'screen'>({ x: 2, y: 2, width: 24, height: 16 });
const PATCH_FILL = fillsPath([PATCH], SWATCH);
const PATCH_OUTLINE = linesPath(edgesOf(PATCH), SWATCH);
const WALL = 'M2 10H26';

const SWATCHES = {
  boundary: shapesOf({ boundary: WALL }),
  centre: shapesOf({ centre: discsPath([MIDDLE], MARK_RADIUS.centre, SWATCH) }),
  directions: shapesOf({ direction: 'M26 4L2 10L26 16' }),
  padas: [
    ...SIDES.map((side, i) => ({ key: side, d: `M${2 + 6 * i} 2h6v8h-6Z`, fill: SIDE_TINTS[side][1] })),
    ...shapesOf({ padaRay: 'M2 10L8 19M8 10L11 19M14 10V19M20 10L17 19M26 10L20 19', rectangle: WALL }),
  ],
  brahmasthan: brahmasthanShapes(PATCH, 4, SWATCH),
  door: shapesOf({ boundary: WALL, door: 'M7 10H21' }),
  exclusion: shapesOf({ exclusionHatch: hatchPath([PATCH], MIDDLE, SWATCH), exclusion: PATCH_OUTLINE }),
  room: shapesOf({ roomWash: PATCH_FILL, room: PATCH_OUTLINE }),
  pin: shapesOf({ pin: discsPath([MIDDLE], MARK_RADIUS.pin, SWATCH) }),
};

/** An entry for each kind of thing that the scene shows of this plan. */
export function legendOf({ plan, layers, words }: { plan: Plan; layers: Layers; words: Words }): LegendEntry[] {
  const shown: Record<keyof typeof SWATCHES, boolean> = {
    ...layers,
    boundary: true,
    centre: true,
    door: plan.doors.length > 0,
    exclusion: plan.exclusions.length > 0,
    room: plan.details.some(({ kind }) => kind === 'room'),
    pin: plan.details.some(({ kind }) => kind === 'pin'),
  };
  return (Object.keys(SWATCHES) as (keyof typeof SWATCHES)[])
    .filter((key) => shown[key])
    .map((key) => ({ key, text: words(`legendEntry.${key}`), shapes: SWATCHES[key] }));
}
